import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Card} from '../../components/Card';
import {RoundButton} from '../../components/RoundButton';
import {Text} from '../../components/Text';
import {sizes, space} from '../../theme';
import {monthOf, nextMonth, previousMonth, weeksOf} from '../../utils/months';
import {wordDate} from '../../utils/wording';
import {DayCell} from './DayCell';

const EDGE = 2;

export function MonthGrid({calendar: {today, day: chosen, plansByDay, choose, openMonth}}) {
  const {t} = useTranslation();
  const month = monthOf(chosen);
  const weeks = weeksOf(month);

  const cellOf = day =>
    monthOf(day) === month ? (
      <DayCell
        key={day}
        day={day}
        plans={plansByDay && (plansByDay[day] ?? [])}
        isToday={day === today}
        isChosen={day === chosen}
        onPress={() => choose(day)}
      />
    ) : (
      <View key={day} style={styles.fill} />
    );

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <RoundButton
          repeats
          kind="plain"
          icon="chevron-back"
          label={t('calendar.previous')}
          onPress={() => openMonth(previousMonth(month))}
        />
        <Text role="heading" aria-live="polite" variant="strong" align="center" style={styles.fill}>
          {wordDate(chosen, 'LLLL y')}
        </Text>
        <RoundButton
          repeats
          kind="plain"
          icon="chevron-forward"
          label={t('calendar.next')}
          onPress={() => openMonth(nextMonth(month))}
        />
      </View>
      <View aria-hidden style={styles.row}>
        {weeks[0].map(day => (
          <Text key={day} variant="tiny" color="muted" align="center" style={styles.fill}>
            {wordDate(day, 'EEEEEE')}
          </Text>
        ))}
      </View>
      {weeks.map(week => (
        <View key={week[0]} style={styles.row}>
          {week.map(cellOf)}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  // On the narrowest phones it spreads into the page's margins, so that each day is a full target.
  card: {
    width: '100%',
    minWidth: 7 * sizes.touch + 2 * EDGE,
    alignSelf: 'center',
    gap: space.xs,
    paddingHorizontal: EDGE,
    paddingVertical: space.sm,
  },
  row: {flexDirection: 'row', alignItems: 'center'},
  fill: {flex: 1},
});
