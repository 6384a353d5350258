import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {fireEvent, screen} from '@testing-library/react-native';
import {Platform} from 'react-native';
import {renderScreen} from '../../testing/render';
import {DayPicker} from './DayPicker';
import {TimePicker} from './TimePicker';

afterEach(() => jest.restoreAllMocks());

const nativePicker = () => screen.UNSAFE_getByType('RNDateTimePicker').props;

test("iOS's own picker gives a day in UTC, whatever zone data the phone has", async () => {
  const onChange = jest.fn();
  await renderScreen(
    <DayPicker label="Day" value="2027-06-15" min="2027-06-14" onChange={onChange} />,
  );

  expect(nativePicker()).toMatchObject({
    mode: 'date',
    timeZoneName: 'UTC',
    date: Date.parse('2027-06-15T12:00Z'),
    minimumDate: Date.parse('2027-06-14T12:00Z'),
  });
  nativePicker().onChange({nativeEvent: {timestamp: Date.parse('2027-06-20T12:00Z')}});
  expect(onChange).toHaveBeenCalledWith('2027-06-20');
});

test("Android opens the system's dialog on the 24-hour clock", async () => {
  const open = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation(() => {});
  const onChange = jest.fn();
  jest.replaceProperty(Platform, 'OS', 'android');
  await renderScreen(<TimePicker label="Start" value="18:30" onChange={onChange} />);

  fireEvent.press(screen.getByRole('button', {name: 'Start', value: {text: '18:30'}}));
  const [dialog] = open.mock.lastCall;
  expect(dialog).toMatchObject({mode: 'time', is24Hour: true, timeZoneName: 'UTC'});
  expect(dialog.value.toISOString()).toContain('T18:30');
  dialog.onValueChange({}, new Date('2000-01-01T20:00Z'));
  expect(onChange).toHaveBeenCalledWith('20:00');
});
