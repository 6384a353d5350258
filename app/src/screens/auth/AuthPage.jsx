import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {BackButton} from '../../components/BackButton';
import {Navy} from '../../components/Navy';
import {Page} from '../../components/Page';
import {Scroll} from '../../components/Scroll';
import {Text} from '../../components/Text';
import {colors, radius, sizes, space} from '../../theme';
import {Brand} from './Brand';

/** A white panel under the brand. `aside` stands beside the title, and `footer` at the very end. */
export function AuthPage({title, hint, aside, footer, corner = <BackButton />, scroll, children}) {
  const {top} = useSafeAreaInsets();
  return (
    <Page ground="white">
      <Navy style={[styles.top, {paddingTop: top + space.lg}]}>
        {corner}
        <Brand />
        <View style={styles.balance} />
      </Navy>
      <View style={styles.panel}>
        <Scroll contentStyle={styles.content} {...scroll}>
          <View style={styles.lead}>
            <View style={styles.words}>
              <Text role="heading" variant="title">
                {title}
              </Text>
              {hint && <Text color="muted">{hint}</Text>}
            </View>
            {aside}
          </View>
          {children}
          <View style={styles.footer}>{footer}</View>
        </Scroll>
      </View>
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
  balance: {width: sizes.touch},
  panel: {
    flex: 1,
    marginTop: -radius.panel,
    overflow: 'hidden',
    borderTopLeftRadius: radius.panel,
    borderTopRightRadius: radius.panel,
    backgroundColor: colors.white,
  },
  content: {paddingHorizontal: space.lg, paddingTop: 28},
  lead: {flexDirection: 'row', alignItems: 'center', gap: space.md},
  words: {flex: 1, gap: space.sm},
  footer: {marginTop: 'auto'},
});
