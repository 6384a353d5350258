import {act, fireEvent, screen} from '@testing-library/react-native';
import {renderScreen} from '../../testing/render';
import {Button} from '../components/Button';
import {useConfirm} from '../components/ConfirmHost';

/** A finger's tap through React Native's own responder, with the fields that a phone sends. */
function tap({props}, pageX, timestamp) {
  const event = {
    persist() {},
    currentTarget: {measure() {}},
    nativeEvent: {pageX, pageY: 300, timestamp},
  };
  act(() => props.onResponderGrant(event));
  act(() => props.onResponderRelease(event));
}

const button = name => screen.getByRole('button', {name});

test('a second tap counts only if it is later or elsewhere, and a screen reader always does', async () => {
  const onPress = jest.fn();
  await renderScreen(<Button label="Approve" onPress={onPress} />);
  const counts = [
    [100, 1000],
    [108, 1300],
    [100, 1600],
    [200, 1700],
  ].map(([x, time]) => {
    tap(button('Approve'), x, time);
    return onPress.mock.calls.length;
  });
  expect(counts).toEqual([1, 1, 2, 3]);

  fireEvent(button('Approve'), 'click', {nativeEvent: {}});
  fireEvent(button('Approve'), 'click', {nativeEvent: {}});
  expect(onPress).toHaveBeenCalledTimes(5);
});

test("a second tap that lands on a dialog's backdrop leaves it open", async () => {
  await renderScreen(function Asker() {
    const confirm = useConfirm();
    return <Button label="Sign out" onPress={() => confirm({title: 'Sure?', action: 'Yes'})} />;
  });
  const backdrop = () => screen.getByTestId('modal-backdrop', {includeHiddenElements: true});

  tap(button('Sign out'), 100, 5000);
  tap(backdrop(), 100, 5250);
  expect(screen.getByText('Sure?')).toBeTruthy();
  tap(backdrop(), 100, 6000);
  expect(screen.queryByText('Sure?')).toBeNull();
});
