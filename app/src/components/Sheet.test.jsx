import {act, fireEvent, screen, waitFor, within} from '@testing-library/react-native';
import {useState} from 'react';
import {renderScreen} from '../../testing/render';
import {toast} from '../services/toasts';
import {Button} from './Button';
import {OptionsSheet} from './OptionsSheet';

function Menu({onChoose}) {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Button label="Open" onPress={() => setOpen(true)} />
      <OptionsSheet
        visible={isOpen}
        title="Menu"
        options={[{label: 'Choose', icon: 'checkmark', onPress: onChoose}]}
        onClose={() => setOpen(false)}
      />
    </>
  );
}

const press = name => fireEvent.press(screen.getByRole('button', {name}));
const sheet = () => screen.queryByTestId('modal');

test('a toast moves into a sheet that opens, and back out as it closes', async () => {
  await renderScreen(<Menu />);
  // No time passes, however slow the machine.
  jest.useFakeTimers();
  act(() => toast('success', 'Published'));
  press('Open');
  expect(within(sheet()).getByText('Published')).toBeTruthy();

  act(() => toast('success', 'Copied'));
  press('Published');
  press('Close');
  expect(within(sheet()).queryByText('Copied')).toBeNull();
  expect(screen.getByText('Copied')).toBeTruthy();
  jest.useRealTimers();
});

test('an option runs only once the sheet has gone, so it may open another', async () => {
  const sheetsUp = [];
  await renderScreen(<Menu onChoose={() => sheetsUp.push(Boolean(sheet()))} />);
  press('Open');
  press('Choose');
  await waitFor(() => expect(sheetsUp).toEqual([false]));
});
