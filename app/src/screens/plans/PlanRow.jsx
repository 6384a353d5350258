import {isPlanOver, seatsLeft} from '@local-plans/core/planRules';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Card} from '../../components/Card';
import {CategoryTile} from '../../components/CategoryTile';
import {Icon} from '../../components/Icon';
import {Tap} from '../../components/Tap';
import {Text} from '../../components/Text';
import {categoryLooks, space} from '../../theme';
import {wordPrice, wordSpan} from '../../utils/wording';
import {wordGoing, wordTitle} from './signUpState';
import {StateBadges} from './StateBadges';
import {usePhase} from './usePhase';

/** A list's row, which opens the plan. */
export function PlanRow({plan}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {now, phase} = usePhase(plan);
  const isFull = !isPlanOver(plan, now) && !seatsLeft(plan);

  return (
    <Tap onPress={() => navigation.navigate('Plan', {id: plan.id})}>
      <Card style={styles.row}>
        <CategoryTile category={plan.category} size={52} />
        <View style={styles.words}>
          <Text variant="tiny" color={categoryLooks[plan.category].color} numberOfLines={1}>
            {plan.communityName}
          </Text>
          <Text variant="strong" numberOfLines={2} style={phase === 'cancelled' && styles.struck}>
            {wordTitle(plan)}
          </Text>
          <Text variant="chip">{wordSpan(plan, now)}</Text>
          {plan.placeName !== '' && (
            <Text variant="caption" color="muted" numberOfLines={1}>
              {plan.placeName}
            </Text>
          )}
          <Text variant="caption" color="muted">
            {[wordPrice(plan.pricePyg), wordGoing(plan, phase), isFull && t('plans.full')]
              .filter(Boolean)
              .join(' · ')}
          </Text>
          <StateBadges plan={plan} phase={phase} style={styles.badges} />
        </View>
        <Icon name="chevron-forward" size={18} color="muted" />
      </Card>
    </Tap>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: space.ms, padding: space.ms},
  words: {flex: 1, gap: 2},
  struck: {textDecorationLine: 'line-through'},
  badges: {gap: space.xs, marginTop: space.xs},
});
