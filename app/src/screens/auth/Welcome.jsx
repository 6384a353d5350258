import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useSelector} from 'react-redux';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {PatternedView} from '../../components/PatternedView';
import {Text} from '../../components/Text';
import {selectWaitingLink} from '../../store/device';
import {colors, radius, space} from '../../theme';
import {Brand} from './Brand';
import {PageLinks} from './PageLinks';

// Below this width the headline's two lines would break into three.
const ROOMY = 370;

export function Welcome({navigation}) {
  const {t} = useTranslation();
  const {top, bottom} = useSafeAreaInsets();
  const {width} = useWindowDimensions();
  const link = useSelector(selectWaitingLink);
  const open = name => () => navigation.navigate(name);

  return (
    <PatternedView style={styles.page}>
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <View style={[styles.pitch, {marginTop: top}]}>
          <Brand />
          <Text
            role="heading"
            variant={width < ROOMY ? 'title' : 'display'}
            color="white"
            align="center"
            style={styles.headline}>
            {t('auth.welcome.headline')}
          </Text>
          <Text color="mutedOnNavy" align="center">
            {t('auth.welcome.pitch')}
          </Text>
        </View>
        <View style={[styles.panel, {paddingBottom: bottom + space.sm}]}>
          {link && (
            <Banner
              tone="info"
              icon="link"
              text={t('auth.welcome.linkWaits', {context: link.name})}
            />
          )}
          <Button icon="mail-outline" label={t('auth.withCode')} onPress={open('CodeSignIn')} />
          <View>
            <Text variant="caption" color="muted" align="center">
              {t('auth.welcome.withPassword')}
            </Text>
            <View style={styles.links}>
              <Button kind="text" label={t('auth.createAccount')} onPress={open('SignUp')} />
              <Button kind="text" label={t('auth.signIn.action')} onPress={open('SignIn')} />
            </View>
            <PageLinks />
          </View>
        </View>
      </ScrollView>
    </PatternedView>
  );
}

const styles = StyleSheet.create({
  page: {flex: 1},
  content: {flexGrow: 1},
  pitch: {flexGrow: 1, justifyContent: 'center', gap: space.md, padding: space.lg},
  links: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: space.md},
  headline: {marginTop: space.md},
  panel: {
    gap: space.ms,
    padding: space.lg,
    paddingTop: 28,
    borderTopLeftRadius: radius.panel,
    borderTopRightRadius: radius.panel,
    backgroundColor: colors.white,
  },
});
