import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {RoundButton} from '../../components/RoundButton';
import {Text} from '../../components/Text';
import {categoryLooks, shadows, sizes, space} from '../../theme';
import {JoinButton} from '../plans/JoinButton';
import {PlanFacts} from '../plans/PlanFacts';

/** What a pin opens: enough to decide on a plan, and to join it. */
export function PlanCard({plan, onClose}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {color, icon} = categoryLooks[plan.category];

  return (
    <Card style={styles.card}>
      <View style={styles.words}>
        <View style={styles.community}>
          <Icon name={icon} size={14} color={color} />
          <Text variant="tag" color={color} numberOfLines={1} style={styles.name}>
            {plan.communityName}
          </Text>
        </View>
        <Text role="heading" variant="heading" numberOfLines={2}>
          {plan.title}
        </Text>
      </View>
      <PlanFacts plan={plan} />
      <View style={styles.actions}>
        <Button
          kind="outline"
          label={t('map.viewPlan')}
          onPress={() => navigation.navigate('Plan', {id: plan.id})}
          style={styles.action}
        />
        <JoinButton key={plan.id} plan={plan} style={[styles.action, styles.join]} />
      </View>
      <RoundButton
        kind="plain"
        icon="close"
        label={t('common.close')}
        onPress={onClose}
        style={styles.close}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: space.ms, boxShadow: shadows.floating},
  words: {paddingRight: space.xl},
  community: {flexDirection: 'row', alignItems: 'center', gap: 6},
  name: {flexShrink: 1},
  actions: {flexDirection: 'row', gap: space.sm},
  action: {flexGrow: 1, minWidth: 96, minHeight: sizes.control, paddingHorizontal: space.sm},
  join: {flexShrink: 1, minWidth: '49%'},
  close: {position: 'absolute', top: space.xs, right: space.xs},
});
