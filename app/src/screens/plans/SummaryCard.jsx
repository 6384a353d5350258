import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Banner} from '../../components/Banner';
import {Card} from '../../components/Card';
import {FactLine} from '../../components/FactLine';
import {Icon} from '../../components/Icon';
import {Tap} from '../../components/Tap';
import {Text} from '../../components/Text';
import {categoryLooks, sizes} from '../../theme';
import {isInOtherZone, wordName, wordPrice, wordSpan, wordStartAtPlace} from '../../utils/wording';
import {wordTitle} from './signUpState';
import {StateBadges} from './StateBadges';

/** What a plan is, when, for how much and by whom, and how things stand with it. */
export function SummaryCard({plan, phase, now}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {color, icon} = categoryLooks[plan.category];
  const price = wordPrice(plan.pricePyg);
  const isStruck = phase === 'cancelled' && !plan.removedByModerator;

  return (
    <Card style={styles.card}>
      <Tap
        aria-label={t('plans.openCommunity', {name: plan.communityName})}
        onPress={() => navigation.navigate('Community', {id: plan.communityId})}
        style={styles.community}>
        <Icon name={icon} size={16} color={color} />
        <Text variant="tag" color={color} numberOfLines={1} style={styles.communityName}>
          {plan.communityName}
        </Text>
        <Icon name="chevron-forward" size={14} color={color} />
      </Tap>
      <Text role="heading" variant="heading" style={[styles.title, isStruck && styles.struck]}>
        {wordTitle(plan)}
      </Text>
      <FactLine icon="time-outline" text={wordSpan(plan, now)} />
      {isInOtherZone(plan) && (
        <FactLine
          icon="earth-outline"
          text={t('plans.localStart', {start: wordStartAtPlace(plan)})}
        />
      )}
      {!plan.restricted && (
        <FactLine
          icon="cash-outline"
          text={plan.pricePyg ? t('plans.perPerson', {price}) : price}
        />
      )}
      {plan.organizer !== undefined && (
        <FactLine
          icon="person-outline"
          text={t('plans.organizedBy', {name: wordName(plan.organizer)})}
        />
      )}
      <StateBadges plan={plan} phase={phase} style={styles.badges} />
      {plan.myRsvp?.state === 'removed' && (
        <Banner icon="information-circle-outline" text={t('refusals.removed_from_plan')} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: 10, paddingTop: 6, paddingHorizontal: 20, paddingBottom: 20},
  community: {
    minHeight: sizes.touch,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: 6,
  },
  communityName: {flexShrink: 1},
  // Takes up the slack of the community's touch target, and lets presses through to it.
  title: {marginTop: -20, pointerEvents: 'none'},
  struck: {textDecorationLine: 'line-through'},
  badges: {marginTop: 2},
});
