import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Tap} from '../../components/Tap';
import {Text} from '../../components/Text';
import {colors, radius, sizes} from '../../theme';
import {wordDate} from '../../utils/wording';

const MOST_DOTS = 3;

/** `plans` is absent while they are unknown. A cancelled one has a hollow dot. */
export function DayCell({day, plans, isToday, isChosen, onPress}) {
  const {t} = useTranslation();
  const label = [
    wordDate(day, t('calendar.dayPattern')),
    isToday && t('calendar.today'),
    plans && t('calendar.planCount', {count: plans.length}),
  ];

  return (
    <Tap
      aria-label={label.filter(Boolean).join(', ')}
      on={isChosen}
      onPress={onPress}
      style={[styles.cell, isToday && styles.today, isChosen && styles.chosen]}>
      <Text
        variant={isToday || isChosen ? 'link' : 'body'}
        color={isChosen ? 'white' : 'text'}
        maxFontSizeMultiplier={1.4}>
        {Number(day.slice(-2))}
      </Text>
      <View style={styles.dots}>
        {plans?.slice(0, MOST_DOTS).map(({id, status}) => (
          <View
            key={id}
            testID={status === 'cancelled' ? 'hollow dot' : 'dot'}
            style={[
              styles.dot,
              isChosen && styles.chosenDot,
              status === 'cancelled' && styles.hollow,
            ]}
          />
        ))}
      </View>
    </Tap>
  );
}

const styles = StyleSheet.create({
  cell: {
    flex: 1,
    minHeight: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
  },
  today: {backgroundColor: colors.tint},
  chosen: {backgroundColor: colors.primary},
  dots: {height: 6, flexDirection: 'row', gap: 2},
  dot: {
    width: 6,
    borderWidth: 1,
    borderColor: colors.info,
    borderRadius: radius.round,
    backgroundColor: colors.info,
  },
  chosenDot: {borderColor: colors.accent, backgroundColor: colors.accent},
  hollow: {backgroundColor: colors.clear},
});
