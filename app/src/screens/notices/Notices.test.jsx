import {EventType} from '@notifee/react-native';
import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {DeviceEventEmitter} from 'react-native';
import {phone} from '../../../testing/fakePhone';
import {startServer} from '../../../testing/realServer';
import {caughtUp, quitApp, renderApp} from '../../../testing/render';
import '../../../testing/systemEvents';

jest.mock('socket.io-client', () => require('../../../testing/realSocket'));

const button = name => screen.findByRole('button', {name});

async function openApp() {
  const server = await startServer();
  const [oscar, user] = [await server.signUp('Óscar'), await server.signUp('Ana')];
  const plan = await server.makePlan(oscar, await server.makeCommunity(oscar, [user]), {}, [user]);
  await caughtUp(await renderApp({server, user}));
  return {server, oscar, user, plan};
}

test('reopened after 20 edits and a cancellation, it raises one notification', async () => {
  const {server, oscar, user, plan} = await openApp();
  await quitApp();
  for (let edit = 1; edit <= 20; edit++) {
    await server.call(oscar, 'put', `/plans/${plan.id}`, {pricePyg: edit * 1000});
  }
  await server.call(oscar, 'post', `/plans/${plan.id}/cancel`);
  await caughtUp(await renderApp());
  fireEvent.press(await button('Notices, 1 new'));
  await screen.findByText('This plan was cancelled.');
  await waitFor(async () => {
    const {readSeq, latestSeq} = await server.call(user, 'get', '/me/notices?before=');
    expect(readSeq).toBe(latestSeq);
  });
  expect(phone.notifications).toMatchObject([
    {title: 'Fútbol 5', body: 'This plan was cancelled.'},
  ]);
});

test("the organizer's message marks the Calendar tab, and its notification opens the chat", async () => {
  const {server, oscar, plan} = await openApp();
  await server.say(oscar, plan, 'Cancha 2');
  await screen.findByRole('tab', {name: 'Calendar, New messages'});
  await waitFor(() => expect(phone.notifications).toHaveLength(1));

  const press = {type: EventType.PRESS, detail: {notification: phone.notifications[0]}};
  await act(async () => DeviceEventEmitter.emit('app.notifee.notification-event', press));
  await screen.findByText('Cancha 2');
  fireEvent.press(await button('Back'));
  await button('Notices');
  expect(screen.queryByRole('tab', {name: 'Calendar, New messages'})).toBeNull();
});
