import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Page} from '../../components/Page';
import {PatternedView} from '../../components/PatternedView';
import {colors, radius, sizes, space} from '../../theme';
import {Brand} from './Brand';

/** A white panel under the brand. `corner` is a button beside that. */
export function BrandedPage({corner, children}) {
  const {top} = useSafeAreaInsets();
  return (
    <Page ground="white">
      <PatternedView style={[styles.top, {paddingTop: top + space.lg}]}>
        <View style={styles.corner}>{corner}</View>
        <Brand />
        <View style={styles.corner} />
      </PatternedView>
      <View style={styles.panel}>{children}</View>
    </Page>
  );
}

const styles = StyleSheet.create({
  top: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: space.md,
    paddingBottom: space.lg + radius.panel,
  },
  corner: {width: sizes.touch, height: sizes.touch},
  panel: {
    flex: 1,
    marginTop: -radius.panel,
    overflow: 'hidden',
    borderTopLeftRadius: radius.panel,
    borderTopRightRadius: radius.panel,
    backgroundColor: colors.white,
  },
});
