import {MINUTE} from '@local-plans/core/time';
import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import {waitFor} from '@testing-library/react-native';
import {getGenericPassword, setGenericPassword} from 'react-native-keychain';
import {network} from '../../testing/network';
import {startServer} from '../../testing/realServer';
import {launchStore, quitApp} from '../../testing/render';
import {request} from '../services/http';
import {serverApi} from './api';
import './communitiesApi';
import {selectStage} from './launch';
import {enterSession, settleSignOut, signInAt, signOut} from './sessionFlow';

const ME = {url: '/me'};
const REFRESH = 'POST /auth/refresh';

const stageOf = store => selectStage(store.getState());
const keychain = () => getGenericPassword({service: 'app.localplans.session'});
const count = wanted => network.log.filter(({route}) => route === wanted).length;

async function signedIn() {
  const server = await startServer();
  const user = await server.signUp('Ana');
  return {server, user, store: await launchStore({server, user})};
}

test('tokens are in the keychain and nowhere else, and a restart finds them', async () => {
  const {user} = await signedIn();
  const store = await launchStore();
  const {accessToken, refreshToken} = JSON.parse((await keychain()).password);
  const stored = JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));

  expect(stored).toContain(user.id);
  expect(stored).not.toContain(accessToken);
  expect(stored).not.toContain(refreshToken);
  expect(stageOf(store)).toBe('member');
  expect(await request(ME)).toEqual(user);
});

test('three 401s together share one refresh, and each is retried', async () => {
  const {server, user} = await signedIn();
  await server.advance(16 * MINUTE);

  expect(await Promise.all([ME, ME, ME].map(request))).toEqual([user, user, user]);
  expect([count(REFRESH), count('GET /me')]).toEqual([1, 6]);
});

test('a refresh whose reply is lost is repeated, and the session survives', async () => {
  const {server, user, store} = await signedIn();
  await server.advance(16 * MINUTE);
  network.intercept(async (route, forward) => {
    const reply = await forward();
    if (route === REFRESH) throw new TypeError('Network request failed');
    return reply;
  });
  await expect(request(ME)).rejects.toEqual({code: 'offline'});

  network.intercept();
  await server.advance(5 * MINUTE);
  expect(await request(ME)).toEqual(user);
  expect(stageOf(store)).toBe('member');
});

test("nothing of the last account's is shown or sent after the next signs in", async () => {
  const {server, user: ana, store} = await signedIn();
  await server.makeCommunity(ana, [], {name: 'Club de Ana'});
  const {myCommunities} = serverApi.endpoints;
  await store.dispatch(myCommunities.initiate());
  expect(JSON.stringify(store.getState())).toContain('Club de Ana');

  // The write is answered with a 401 only after the switch, which is when a retry would be Beto's.
  let release;
  const released = new Promise(resolve => (release = resolve));
  network.intercept((route, forward) =>
    route === 'PUT /me/language'
      ? released.then(() => Response.json({code: 'unauthenticated'}, {status: 401}))
      : forward(),
  );
  const write = request({method: 'PUT', url: '/me/language', data: {language: 'es'}}).catch(
    error => error,
  );
  await waitFor(() => expect(count('PUT /me/language')).toBe(1));

  await store.dispatch(signOut());
  const beto = await server.signUp('Beto');
  await store.dispatch(enterSession({user: beto, ...(await server.openSession(beto))}));
  release();

  expect(await write).toEqual({code: 'abandoned'});
  expect(count('PUT /me/language')).toBe(1);
  expect(JSON.stringify(store.getState())).not.toMatch(/Ana/);
  expect(JSON.stringify((await launchStore()).getState())).not.toMatch(/Ana/);
});

test('signing out offline wipes the tokens, and tells the server on reconnecting', async () => {
  const {server, store} = await signedIn();
  const {refreshToken} = JSON.parse((await keychain()).password);
  network.cutOff();
  await store.dispatch(signOut());
  expect([stageOf(store), await keychain()]).toEqual(['guest', false]);

  network.intercept();
  await settleSignOut();
  await expect(server.call(null, 'post', '/auth/refresh', {refreshToken})).rejects.toThrow('401');
});

test('a sign-out made offline reaches the server after a restart too', async () => {
  const {server, user, store} = await signedIn();
  const countSessions = async () => (await server.call(user, 'get', '/me/sessions')).items.length;
  const before = await countSessions();
  network.cutOff();
  await store.dispatch(signOut());
  await quitApp();

  network.intercept();
  // The real library reports the connection at once, and its mock never does.
  NetInfo.addEventListener.mockImplementationOnce(report => {
    report({isConnected: true});
    return () => {};
  });
  await launchStore();
  await waitFor(async () => expect(await countSessions()).toBe(before - 1));
});

test('a sign-out that the server missed is reported at the next sign-in', async () => {
  const {server, user, store} = await signedIn();
  const {email} = user;
  network.cutOff();
  await store.dispatch(signOut());

  network.intercept();
  const {attemptId} = await server.call(null, 'post', '/auth/code/request', {email});
  const code = await server.nextCode(email);
  await store.dispatch(signInAt('/auth/code/verify', {attemptId, code}));
  await waitFor(() => expect([stageOf(store), count('POST /auth/signout')]).toEqual(['member', 2]));
});

test('tokens that outlived an uninstall are wiped', async () => {
  await signedIn();
  await quitApp();
  await AsyncStorage.clear();

  expect(stageOf(await launchStore())).toBe('guest');
  expect(await keychain()).toBe(false);
});

test('a keychain read that fails is retried, and one that keeps failing wipes nothing', async () => {
  await signedIn();
  const failReads = times => {
    for (let time = 0; time < times; time++)
      getGenericPassword.mockRejectedValueOnce(new Error('Locked'));
  };

  failReads(2);
  expect(stageOf(await launchStore())).toBe('member');
  failReads(3);
  expect(stageOf(await launchStore())).toBe('guest');
  await expect(request(ME)).rejects.toEqual({code: 'abandoned'});
  expect(stageOf(await launchStore())).toBe('member');
});

test("a failed keychain write lasts one run, and never revives another's tokens", async () => {
  const {server, store} = await signedIn();
  const beto = await server.signUp('Beto');
  setGenericPassword.mockRejectedValueOnce(new Error('Keystore unavailable'));
  await store.dispatch(enterSession({user: beto, ...(await server.openSession(beto))}));

  expect(await request(ME)).toEqual(beto);
  expect(stageOf(await launchStore())).toBe('guest');
});
