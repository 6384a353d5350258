import {SECOND} from '@local-plans/core/time';
import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {fakeSocket} from '../../../testing/fakeSocket';
import {startServer} from '../../../testing/realServer';
import {renderScreen} from '../../../testing/render';
import {selectUnsent} from '../../store/unsent';
import {SafetyHost} from '../moderation/SafetyHost';
import {Chat} from './Chat';

const FAILED = 'Not sent';

const press = name => fireEvent.press(screen.getByRole('button', {name}));
const pass = duration => act(() => jest.advanceTimersByTimeAsync(duration));

/** Gets each `message:send`, and gives its acknowledgement. By default none ever comes. */
const onSend = jest.fn();

beforeEach(() => {
  onSend.mockReset().mockReturnValue(new Promise(() => {}));
  fakeSocket.emitWithAck.mockImplementation(async (event, payload) =>
    event === 'message:send' ? onSend(payload) : {ok: true, blockedIds: []},
  );
  fakeSocket.connect();
});

async function startChat() {
  const server = await startServer();
  const user = await server.signUp('Ana');
  const plan = await server.makePlan(user, await server.makeCommunity(user));
  const chat = (
    <SafetyHost>
      <Chat planId={plan.id} />
    </SafetyHost>
  );
  const store = await renderScreen(chat, {server, user});
  await screen.findByText('No messages yet');

  const stored = {id: 'm1', seq: 1, revision: 1, status: 'visible', createdAt: plan.startsAt};
  return {
    store,
    restart: () => renderScreen(chat),
    messageOf: draft => ({...draft, ...stored, authorId: user.id, author: user}),
  };
}

async function write(text) {
  await act(async () => fireEvent.changeText(screen.getByLabelText('Message'), text));
  await act(async () => press('Send'));
}

async function onFakeClock(steps) {
  jest.useFakeTimers();
  await steps().finally(jest.useRealTimers);
}

test('with no acknowledgement in 10 s a message fails, and Retry sends it under the same id', async () => {
  const {store, messageOf} = await startChat();
  await onFakeClock(async () => {
    await write('Voy');
    await pass(10 * SECOND - 1);
    expect(screen.getByText('Sending…')).toBeVisible();
    await pass(1);
    expect(screen.getByText(FAILED)).toBeVisible();
  });

  onSend.mockImplementation(draft => ({ok: true, message: messageOf(draft)}));
  press('Retry');
  await screen.findByRole('button', {name: /^You: Voy/});
  const [[first], [second]] = onSend.mock.calls;
  expect(second).toEqual({...first, expiresAt: expect.any(String)});
  expect(screen.getAllByText('Voy')).toHaveLength(1);
  expect(selectUnsent(store.getState())).toEqual([]);
});

test('with no connection a message fails at once, and Discard drops it unsent', async () => {
  const {store} = await startChat();
  fakeSocket.disconnect();
  await write('Voy');
  await screen.findByText(FAILED);

  await act(async () => fakeSocket.connect().deliver('ready'));
  press('Discard');
  await waitFor(() => expect(screen.queryByText('Voy')).not.toBeOnTheScreen());
  expect(selectUnsent(store.getState())).toEqual([]);
  expect(onSend).not.toHaveBeenCalled();
});

test('a refused message says why, and keeps its text', async () => {
  await startChat();
  onSend.mockReturnValue({ok: false, code: 'cannot_message'});
  await write('Voy');
  await screen.findByText("Not sent · This message couldn't be sent.");
  expect(screen.getByText('Voy')).toBeVisible();
});

test('a message that was on its way when the app closed waits, until it turns up as sent', async () => {
  const {restart, messageOf} = await startChat();
  let acknowledge;
  onSend.mockReturnValue(new Promise(resolve => (acknowledge = resolve)));
  await write('Voy');
  await waitFor(() => expect(onSend).toHaveBeenCalled());

  fakeSocket.emitWithAck.mockClear();
  const store = await restart();
  await screen.findByText(FAILED);
  await waitFor(() =>
    expect(fakeSocket.emitWithAck).toHaveBeenCalledWith('join:plan', expect.anything()),
  );
  await act(async () => fakeSocket.deliver('message:new', messageOf(onSend.mock.lastCall[0])));
  await screen.findByRole('button', {name: /^You: Voy/});
  expect(selectUnsent(store.getState())).toEqual([]);
  expect(onSend).toHaveBeenCalledTimes(1);
  // Ends the first launch's wait, which would outlive the test.
  acknowledge({ok: false, code: 'abandoned'});
});
