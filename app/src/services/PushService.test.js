import notifee, {AuthorizationStatus, EventType} from '@notifee/react-native';
import {Platform} from 'react-native';
import Toast from 'react-native-toast-message';
import '../i18n';
import {PushService} from './PushService';

const [[onForeground]] = notifee.onForegroundEvent.mock.calls;
const [[onBackground]] = notifee.onBackgroundEvent.mock.calls;

const handler = jest.fn();
let stop;
let message;
let count = 0;

const listen = () => (stop = PushService.onMessage(handler));
const permit = authorizationStatus =>
  notifee.getNotificationSettings.mockResolvedValue({authorizationStatus});
const eventOf = type => ({type, detail: {notification: {...message, android: {}}}});

beforeEach(() => {
  jest.clearAllMocks();
  notifee.getInitialNotification.mockResolvedValue(null);
  permit(AuthorizationStatus.AUTHORIZED);
  message = {id: `notice-${++count}`, title: 'A & B', body: '<b>Hoy', data: {planId: 'p1'}};
});

afterEach(() => {
  stop?.();
  jest.useRealTimers();
});

test('registering asks for permission, and the token lasts until unregistering', async () => {
  const token = await PushService.register();
  expect(notifee.requestPermission).toHaveBeenCalledTimes(1);
  expect(await PushService.register()).toBe(token);

  await PushService.unregister();
  expect(notifee.cancelAllNotifications).toHaveBeenCalledTimes(1);
  expect(await PushService.register()).not.toBe(token);
});

test.each([
  ['ios', {title: 'A & B', body: '<b>Hoy'}],
  ['android', {title: 'A &amp; B', body: '&lt;b>Hoy'}],
])('a message is reported and shown on %s, with its words as text', async (system, words) => {
  jest.replaceProperty(Platform, 'OS', system);
  listen();
  await PushService.deliver(message);
  expect(handler.mock.calls).toEqual([[message, {isOpened: false}]]);
  expect(notifee.displayNotification.mock.calls).toMatchObject([
    [{...message, ...words, android: {channelId: 'notices', pressAction: {id: 'default'}}}],
  ]);
});

test('without permission a message is a toast, which opens it when pressed', async () => {
  jest.useFakeTimers();
  const show = jest.spyOn(Toast, 'show').mockImplementation(() => {});
  permit(AuthorizationStatus.DENIED);
  listen();
  await Promise.all([PushService.deliver(message), jest.runAllTimersAsync()]);
  expect(notifee.displayNotification).not.toHaveBeenCalled();

  const [{text1, onPress}] = show.mock.lastCall;
  expect(text1).toBe('A & B: <b>Hoy');
  onPress();
  expect(handler).toHaveBeenLastCalledWith(message, {isOpened: true});
});

test('a press opens a message, and a dismissal does not', async () => {
  listen();
  await onForeground(eventOf(EventType.DISMISSED));
  expect(handler).not.toHaveBeenCalled();
  await onForeground(eventOf(EventType.PRESS));
  expect(handler.mock.calls).toEqual([[message, {isOpened: true}]]);
});

test.each([
  ['as the launch alone', false],
  ['as an earlier event too', true],
])('the press that launched the app is heard once when it comes %s', async (_, isAlsoEvent) => {
  const launch = Promise.resolve({notification: message});
  notifee.getInitialNotification.mockReturnValue(launch);
  if (isAlsoEvent) await onBackground(eventOf(EventType.PRESS));
  listen();
  await launch;
  expect(handler.mock.calls).toEqual([[message, {isOpened: true}]]);
});

test('a press that nobody has heard does not outlast unregistering', async () => {
  await onBackground(eventOf(EventType.PRESS));
  await PushService.unregister();
  listen();
  expect(handler).not.toHaveBeenCalled();
});

test('a stopped handler hears nothing more', async () => {
  listen();
  stop();
  await PushService.deliver(message);
  expect(handler).not.toHaveBeenCalled();
});
