import {setImmediate as settle} from 'node:timers/promises';
import {AndroidImportance, EventType} from '@notifee/react-native';
import {AppRegistry, DeviceEventEmitter, NativeModules, Platform} from 'react-native';
import {phone} from '../../testing/fakePhone';
import {testOn} from '../../testing/testOn';
import '../i18n';
import {PushService} from './PushService';
import {clearToasts, currentToast} from './toasts';

const EVENT = 'app.notifee.notification-event';

/** How Notifee's native half reports an event, by where the app is. */
const REPORTS = {
  foreground: event => DeviceEventEmitter.emit(EVENT, event),
  background: Platform.select({
    android: event => AppRegistry.startHeadlessTask(1, EVENT, event),
    ios: event => DeviceEventEmitter.emit(`${EVENT}-background`, event),
  }),
};

const handler = jest.fn();
let stop;
let message;
let count = 0;

const listen = () => (stop = PushService.onMessage(handler));
const eventOf = (type, notification) => ({type, detail: {notification}});

async function show() {
  await PushService.deliver(message);
  return phone.notifications.at(-1);
}

beforeEach(() => {
  jest.clearAllMocks();
  message = {id: `notice-${++count}`, title: 'A & B &lt;', body: '<b>Hoy', data: {planId: 'p1'}};
});

afterEach(() => {
  stop?.();
  jest.useRealTimers();
});

test('registering asks for permission, and unregistering takes away what is showing', async () => {
  phone.notificationPermission = 'undecided';
  await PushService.register();
  expect(await show()).toMatchObject({id: message.id});

  await PushService.unregister();
  expect(phone.notifications).toEqual([]);
});

test('the token lasts until unregistering', async () => {
  const token = await PushService.register();
  expect(await PushService.register()).toBe(token);
  await PushService.unregister();
  expect(await PushService.register()).not.toBe(token);
});

test('a message is reported and shown, with its words as text', async () => {
  const asHtml = {title: 'A &amp; B &amp;lt;', body: '&lt;b>Hoy'};
  listen();
  await show();
  expect(handler.mock.calls).toEqual([[message, {isOpened: false}]]);
  expect(phone.notifications).toMatchObject([{...message, ...Platform.select({android: asHtml})}]);
});

testOn('android', 'it pops up in a channel that exists, and a press opens the app', async () => {
  const {android} = await show();
  expect(NativeModules.NotifeeApiModule.createChannel.mock.calls).toMatchObject([
    [{id: android.channelId, importance: AndroidImportance.HIGH}],
  ]);
  expect(android).toMatchObject({
    smallIcon: 'ic_notification',
    pressAction: {launchActivity: 'default'},
  });
});

test.each([
  ['an id that is a number', {id: 7}, /notification\.id/],
  ['a null in its data', {data: {planId: null}}, /notification\.data.*planId/],
])('Notifee refuses a message with %s', async (_, change, reason) => {
  await expect(PushService.deliver({...message, ...change})).rejects.toThrow(reason);
});

test.each(['denied', 'undecided'])(
  'with permission %s a message is a toast, which opens it when pressed',
  async permission => {
    jest.useFakeTimers();
    clearToasts();
    phone.notificationPermission = permission;
    listen();
    await PushService.deliver(message);
    expect(phone.notifications).toEqual([]);

    const {text, onPress} = currentToast();
    expect(text).toBe('A & B &lt;: <b>Hoy');
    onPress();
    expect(handler).toHaveBeenLastCalledWith(message, {isOpened: true});
  },
);

test.each(Object.keys(REPORTS))(
  'in the %s a press opens a message, and a dismissal does not',
  async state => {
    const notification = await show();
    listen();
    REPORTS[state](eventOf(EventType.DISMISSED, notification));
    expect(handler).not.toHaveBeenCalled();
    REPORTS[state](eventOf(EventType.PRESS, notification));
    expect(handler.mock.calls).toEqual([[message, {isOpened: true}]]);
  },
);

test.each([
  ['as the launch alone', false],
  ['as an earlier event too', true],
])('the press that launched the app is heard once when it comes %s', async (_, isAlsoEvent) => {
  phone.launchedBy = await show();
  if (isAlsoEvent) REPORTS.background(eventOf(EventType.PRESS, phone.launchedBy));
  listen();
  await settle();
  expect(handler.mock.calls).toEqual([[message, {isOpened: true}]]);
});

test('a press that nobody has heard does not outlast unregistering', async () => {
  REPORTS.background(eventOf(EventType.PRESS, await show()));
  await PushService.unregister();
  listen();
  expect(handler).not.toHaveBeenCalled();
});

test('a stopped handler hears nothing more', async () => {
  listen();
  stop();
  await show();
  expect(handler).not.toHaveBeenCalled();
});
