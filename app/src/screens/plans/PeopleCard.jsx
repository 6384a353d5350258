import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Card} from '../../components/Card';
import {Text} from '../../components/Text';
import {colors, radius, space} from '../../theme';
import {Faces} from './Faces';
import {isOutsider, wordGoing} from './signUpState';

/** How full a plan is and, for members, who is going. */
export function PeopleCard({plan, phase}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {id, goingCount, waitingCount, capacity, attendees = []} = plan;

  const isOn = !['ended', 'cancelled'].includes(phase);
  return (
    <Card style={styles.card}>
      <View style={styles.counts}>
        <Text variant="strong">{wordGoing(plan, phase)}</Text>
        {isOn && waitingCount > 0 && (
          <Text variant="tag" color="warning">
            {t('plans.waiting', {count: waitingCount})}
          </Text>
        )}
      </View>
      {isOn && capacity !== null && (
        <View aria-hidden style={styles.track}>
          <View style={[styles.filled, {width: `${(100 * goingCount) / capacity}%`}]} />
        </View>
      )}
      {isOutsider(plan) ? (
        <Text variant="caption" color="muted">
          {t('plans.membersSeePeople')}
        </Text>
      ) : (
        <Faces
          people={attendees}
          total={goingCount}
          label={t('plans.seePeople', {context: isOn ? undefined : 'over'})}
          onPress={() => navigation.navigate('Attendees', {id})}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: 10, paddingTop: 20, paddingHorizontal: 20},
  counts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
  },
  track: {
    height: 6,
    overflow: 'hidden',
    borderRadius: radius.round,
    backgroundColor: colors.divider,
  },
  filled: {height: '100%', borderRadius: radius.round, backgroundColor: colors.primary},
});
