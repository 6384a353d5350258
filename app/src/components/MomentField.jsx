import {toIso} from '@local-plans/core/time';
import DateTimePicker, {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {useTranslation} from 'react-i18next';
import {Platform, StyleSheet, View} from 'react-native';
import {deviceClock, now} from '../services/time';
import {colors} from '../theme';
import {FieldFrame} from './FieldFrame';
import {PickerFace} from './PickerFace';
import {Tap} from './Tap';

// The system's picker runs in UTC, so that the phone's zone data never shifts what was picked.
const MODES = {
  date: {
    toDate: day => new Date(`${day}T12:00:00Z`),
    toValue: date => toIso(date).slice(0, 10),
    current: deviceClock.dayOf,
  },
  time: {
    toDate: time => new Date(`2000-01-01T${time}:00Z`),
    toValue: date => toIso(date).slice(11, 16),
    current: deviceClock.timeOf,
  },
};

// iOS takes the 24-hour clock and Monday weeks only from a locale that has them.
const IOS_LOCALES = {en: 'en_GB', es: 'es_ES'};
const MONDAY = 1;

/** The system's picker as a labelled field, over a `YYYY-MM-DD` or an `HH:mm`. */
export function MomentField({mode, icon, value, wording, min, disabled, onChange, ...frame}) {
  const {i18n} = useTranslation();
  const {toDate, toValue, current} = MODES[mode];
  const picker = {
    mode,
    timeZoneName: 'UTC',
    value: toDate(value || current(now())),
    minimumDate: min ? toDate(min) : undefined,
    onValueChange: (event, date) => onChange(toValue(date)),
  };

  return (
    <FieldFrame {...frame}>
      {Platform.OS === 'ios' ? (
        <View style={styles.compact}>
          <DateTimePicker
            {...picker}
            accessibilityLabel={frame.label}
            display="compact"
            disabled={disabled}
            locale={IOS_LOCALES[i18n.language]}
            themeVariant="light"
            accentColor={colors.primary}
          />
        </View>
      ) : (
        <Tap
          aria-label={frame.label}
          aria-valuetext={wording}
          disabled={disabled}
          onPress={() =>
            DateTimePickerAndroid.open({...picker, is24Hour: true, firstDayOfWeek: MONDAY})
          }>
          <PickerFace icon={icon} wording={wording} isWrong={Boolean(frame.error)} />
        </Tap>
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  compact: {alignItems: 'flex-start'},
});
