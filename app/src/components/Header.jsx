import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {sizes, space} from '../theme';
import {BackButton} from './BackButton';
import {PatternedView} from './PatternedView';
import {Text} from './Text';

/** The navy top of a screen. `actions` end the title's row, and `children` go below it. */
export function Header({title, subtitle, back = true, actions, children}) {
  const {top} = useSafeAreaInsets();
  return (
    <PatternedView style={[styles.header, {paddingTop: top + space.md}]}>
      <View style={styles.row}>
        {back && <BackButton />}
        <View style={[styles.titles, !back && styles.indented]}>
          {title && (
            <Text
              role="heading"
              variant={back ? 'heading' : 'header'}
              color="white"
              numberOfLines={2}>
              {title}
            </Text>
          )}
          {subtitle && (
            <Text variant="caption" color="mutedOnNavy" numberOfLines={1}>
              {subtitle}
            </Text>
          )}
        </View>
        {actions}
      </View>
      {children}
    </PatternedView>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: space.md,
    paddingHorizontal: space.md,
    paddingBottom: 20,
    borderBottomLeftRadius: 35,
    borderBottomRightRadius: 35,
  },
  row: {minHeight: sizes.touch, flexDirection: 'row', alignItems: 'center', gap: space.ms},
  titles: {flex: 1},
  indented: {paddingLeft: space.xs},
});
