import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {NativeModules} from 'react-native';
import {renderScreen} from '../../testing/render';
import {testOn} from '../../testing/testOn';
import {DayPicker} from './DayPicker';
import {MomentField} from './MomentField';

const nativePicker = () => screen.UNSAFE_getByType('RNDateTimePicker').props;

testOn('ios', 'the picker gives a day in UTC, whatever zone data the phone has', async () => {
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

testOn('android', "the system's dialog gives a time in UTC, on the 24-hour clock", async () => {
  const {open} = NativeModules.RNCTimePicker;
  open.mockResolvedValue({action: 'timeSetAction', timestamp: Date.parse('2000-01-01T20:00Z')});
  const onChange = jest.fn();
  await renderScreen(
    <MomentField mode="time" label="Start" value="18:30" wording="18:30" onChange={onChange} />,
  );

  fireEvent.press(screen.getByRole('button', {name: 'Start', value: {text: '18:30'}}));
  await waitFor(() => expect(onChange).toHaveBeenCalledWith('20:00'));
  expect(open.mock.calls).toMatchObject([
    [{value: Date.parse('2000-01-01T18:30Z'), is24Hour: true, timeZoneName: 'UTC'}],
  ]);
});
