import {act, fireEvent, render, screen, waitFor} from '@testing-library/react-native';
import {reloadAppAsync} from 'expo';
import {Platform, TextInput} from 'react-native';
import {network} from '../../testing/network';
import {startServer} from '../../testing/realServer';
import '../../testing/render';
import {describeCrash} from '../services/crashes';
import {CrashGuard} from './CrashGuard';

jest.mock('expo', () => ({reloadAppAsync: jest.fn()}));

const closeApp = jest.fn();
let accepted;
let throwUncaught;
let rejections;

// A release build on Hermes, where React Native's own handler closes the app.
beforeEach(async () => {
  jest.replaceProperty(global, '__DEV__', false);
  global.ErrorUtils = {
    getGlobalHandler: () => closeApp,
    setGlobalHandler: handler => (throwUncaught = handler),
  };
  global.HermesInternal = {enablePromiseRejectionTracker: options => (rejections = options)};

  await startServer();
  accepted = [];
  const send = global.fetch;
  jest.spyOn(global, 'fetch').mockImplementation(async (...args) => {
    const asked = new Request(...args);
    const [body, reply] = [await asked.clone().json(), await send(asked)];
    if (reply.status === 204) accepted.push(body);
    return reply;
  });
});

afterEach(() => global.fetch.mockRestore());

test('an error in drawing offers a restart, and the server is told where but not what', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  function Broken() {
    throw new RangeError('ana@example.com\n    at casa (secreto.js:1:2)');
  }
  render(
    <CrashGuard>
      <Broken />
    </CrashGuard>,
  );
  await waitFor(() => expect(accepted).toHaveLength(1));
  expect(accepted[0]).toMatchObject({platform: Platform.OS, name: 'RangeError'});
  expect(accepted[0].frames[0]).toMatch(/^Broken@CrashGuard\.test\.jsx:\d+:\d+$/);
  expect(JSON.stringify(accepted)).not.toMatch(/example|secreto/);

  expect(screen.queryByText('Not now')).toBeNull();
  fireEvent.press(screen.getByRole('button', {name: 'Restart the app'}));
  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});

test.each([
  ['thrown', error => throwUncaught(error, true)],
  ['rejected', error => rejections.onUnhandled(1, error)],
])('an error %s outside drawing is raised once, and the screen stays', async (how, raise) => {
  render(
    <CrashGuard>
      <TextInput testID="draft" />
    </CrashGuard>,
  );
  const draft = screen.getByTestId('draft');
  act(() => raise({code: 'offline'}));
  expect(screen.queryByText('Restart the app')).toBeNull();

  const error = new TypeError('No such thing');
  act(() => raise(error));
  fireEvent.press(screen.getByRole('button', {name: 'Not now'}));
  act(() => raise(error));
  expect(screen.queryByText('Restart the app')).toBeNull();
  expect(screen.getByTestId('draft')).toBe(draft);
  await waitFor(() => expect(accepted).toHaveLength(1));
  expect(network.log).toEqual([
    expect.objectContaining({route: 'POST /crashes', token: undefined}),
  ]);
  expect(closeApp).not.toHaveBeenCalled();
});

test.each([
  ['    at join (address at index.android.bundle:1:88)', 'join@index.android.bundle:1:88'],
  [
    '    at anonymous (address at /var/Local Plans.app/main.jsbundle:1:9)',
    'anonymous@main.jsbundle:1:9',
  ],
  [
    '    at async Object.save (https://plans.test/js/index-c2.js:7:31)',
    'Object.save@index-c2.js:7:31',
  ],
  ['    at https://plans.test/js/index-c2.js?token=abc:7:31', '@index-c2.js:7:31'],
  ['save/<@https://plans.test/js/index-c2.js:7:31', 'save@index-c2.js:7:31'],
  ['    at https://plans.test/p/x7k2q9abcd:1:1', undefined],
  ['    at map (native)', undefined],
])("each engine's line of a stack is read: %s", (stack, frame) => {
  expect(describeCrash({name: 'Error', message: '', stack}).frames[0]).toBe(frame);
});
