import {StyleSheet, View} from 'react-native';
import {BackButton} from '../../components/BackButton';
import {Scroll} from '../../components/Scroll';
import {Text} from '../../components/Text';
import {space} from '../../theme';
import {BrandedPage} from './BrandedPage';
import {WaitingPlan} from './WaitingPlan';

/** A step of registration. `aside` stands beside the title, and `footer` at the very end. */
export function AuthPage({title, hint, aside, footer, corner = <BackButton />, scroll, children}) {
  return (
    <BrandedPage corner={corner}>
      <Scroll contentStyle={styles.content} {...scroll}>
        <WaitingPlan />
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
    </BrandedPage>
  );
}

const styles = StyleSheet.create({
  content: {paddingHorizontal: space.lg, paddingTop: 28},
  lead: {flexDirection: 'row', alignItems: 'center', gap: space.md},
  words: {flex: 1, gap: space.sm},
  footer: {marginTop: 'auto'},
});
