// What a browser cannot show, with the whole app, the real socket client and the real server.
import Clipboard from '@react-native-clipboard/clipboard';
import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {DeviceEventEmitter, KeyboardAvoidingView, Linking, Platform} from 'react-native';
import {phone} from '../../../testing/fakePhone';
import {startServer} from '../../../testing/realServer';
import {realSocket} from '../../../testing/realSocket';
import {caughtUp, renderApp} from '../../../testing/render';
import {moveAppTo, switchNetwork} from '../../../testing/systemEvents';

jest.mock('socket.io-client', () => require('../../../testing/realSocket'));

const button = name => screen.findByRole('button', {name});
const press = async name => fireEvent.press(await button(name));

/** Ana has the chat of Óscar's plan open, and has read his first message. */
async function openChat() {
  const server = await startServer();
  const [oscar, user] = [await server.signUp('Óscar'), await server.signUp('Ana')];
  const plan = await server.makePlan(oscar, await server.makeCommunity(oscar, [user]), {}, [user]);
  Linking.getInitialURL.mockResolvedValueOnce(`https://plans.test/app/plans/${plan.id}/chat`);
  const store = await renderApp({server, user});
  await caughtUp(store);
  const say = text => server.say(oscar, plan, text);
  await say('Es en https://example.com/cancha');
  await button(/^Óscar: Es en/);
  await waitFor(async () => expect(await server.unreadChats(user)).toEqual([]));
  return {server, user, say};
}

test('the chat gives way to the keyboard, and a message sent with it open arrives', async () => {
  await openChat();
  const [page] = screen.UNSAFE_getAllByType(KeyboardAvoidingView).at(-1).findAllByType('View');
  const layout = {x: 0, y: 0, width: 390, height: 844};
  await act(async () => fireEvent(page, 'layout', {persist() {}, nativeEvent: {layout}}));
  await act(async () =>
    DeviceEventEmitter.emit(Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow', {
      endCoordinates: {screenX: 0, screenY: 544, width: 390, height: 300},
    }),
  );
  expect(page).toHaveStyle({paddingBottom: 300});
  expect(page).toContainElement(screen.getByLabelText('Message'));

  await act(async () => fireEvent.changeText(screen.getByLabelText('Message'), 'Voy'));
  await press('Send');
  await button(/^You: Voy/);
});

test('a long press copies a message, or opens its link', async () => {
  Linking.openURL.mockResolvedValue();
  await openChat();
  fireEvent(await button(/^Óscar: Es en/), 'longPress');
  await press('Copy');
  await screen.findByText('Message copied');
  expect(Clipboard.setString).toHaveBeenCalledWith('Es en https://example.com/cancha');

  fireEvent(await button(/^Óscar: Es en/), 'longPress');
  await button('Copy');
  fireEvent.press(screen.getAllByRole('button', {name: 'https://example.com/cancha'}).at(-1));
  await waitFor(() => expect(Linking.openURL).toHaveBeenCalledWith('https://example.com/cancha'));
});

test("in the background, the organizer's message is a notification and stays unread", async () => {
  const {server, user, say} = await openChat();
  expect(phone.notifications).toEqual([]);
  await moveAppTo('background');
  await say('Cancha 2');
  await waitFor(() =>
    expect(phone.notifications).toMatchObject([{body: 'The organizer wrote in the chat.'}]),
  );
  expect(await server.unreadChats(user)).toHaveLength(1);

  await moveAppTo('active');
  await waitFor(async () => expect(await server.unreadChats(user)).toEqual([]));
});

test('back from the background, where its socket was closed, it shows what it missed', async () => {
  const {say} = await openChat();
  await moveAppTo('background');
  // A suspended app's timers do not run, so it makes no attempt of its own.
  realSocket.io.reconnection(false).engine.close();
  await waitFor(() => expect(realSocket.connected).toBe(false));
  realSocket.io.reconnection(true);
  await say('Cancha 2');

  await moveAppTo('active');
  await screen.findByText('Cancha 2');
});

test('a move from Wi-Fi to mobile data replaces a connection that has gone silent', async () => {
  const {say} = await openChat();
  realSocket.io.engine.transport.onData = () => {};
  await say('Cancha 2');

  await switchNetwork('cellular');
  await screen.findByText('Cancha 2');
  await say('Traigan agua');
  await screen.findByText('Traigan agua');
});
