import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {DayPicker} from '../../../components/DayPicker';
import {FieldFrame} from '../../../components/FieldFrame';
import {MomentField} from '../../../components/MomentField';
import {Text} from '../../../components/Text';
import {useNow} from '../../../hooks/useNow';
import {deviceClock} from '../../../services/time';
import {space} from '../../../theme';
import {wordMoment} from '../../../utils/wording';
import {moveEnd, moveStart, onClock} from './planTimes';

const timeField = time => ({mode: 'time', icon: 'time-outline', value: time, wording: time});

export function TimeFields({form, saved}) {
  const {t} = useTranslation();
  const savedStart = saved && Date.parse(saved.startsAt);
  const now = useNow({wakeAt: savedStart});
  const {values, merge, errorOf} = form;
  const [start, end] = [values.startsAt, values.endsAt].map(onClock);
  // If it started after another time was picked, the pickers stay so that it can be put back.
  const isStartFixed = savedStart <= now && values.startsAt === saved.startsAt;

  return (
    <>
      {isStartFixed ? (
        <FieldFrame label={t('planForm.startDay')}>
          <Text>{wordMoment(values.startsAt, now)}</Text>
          <Text variant="caption" color="muted">
            {t('fields.already_started')}
          </Text>
        </FieldFrame>
      ) : (
        <FieldFrame error={errorOf('startsAt')}>
          <View style={styles.row}>
            <DayPicker
              label={t('planForm.startDay')}
              value={start.day}
              min={deviceClock.dayOf(now)}
              onChange={day => merge(moveStart(values, {day}))}
              style={styles.day}
            />
            <MomentField
              label={t('planForm.startTime')}
              {...timeField(start.time)}
              onChange={time => merge(moveStart(values, {time}))}
              style={styles.time}
            />
          </View>
        </FieldFrame>
      )}
      <FieldFrame error={errorOf('endsAt')}>
        <View style={styles.row}>
          <DayPicker
            label={t('planForm.endDay')}
            value={end.day}
            min={start.day}
            onChange={day => merge(moveEnd(values, {day}))}
            style={styles.day}
          />
          <MomentField
            label={t('planForm.endTime')}
            {...timeField(end.time)}
            onChange={time => merge(moveEnd(values, {time}))}
            style={styles.time}
          />
        </View>
      </FieldFrame>
    </>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'flex-end', gap: space.ms},
  day: {flex: 5},
  time: {flex: 3},
});
