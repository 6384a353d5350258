import {DAY, MINUTE} from '@local-plans/core/time';
import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {Linking} from 'react-native';
import {network} from '../../../testing/network';
import {startServer} from '../../../testing/realServer';
import {launchStore, renderApp} from '../../../testing/render';

import {request} from '../../services/http';
import {serverApi} from '../../store/api';
import {selectUser} from '../../store/session';

const ADDRESS = 'socia.uno@example.com';
const PASSWORD = 'tereré con yuyos';

// A button comes after any title with the same words.
const press = async words => fireEvent.press((await screen.findAllByText(words)).at(-1));
const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);

async function startSignUp(email, password) {
  await press('Create account');
  await type('Email', email);
  await type('Password', password);
  await press('Continue');
  await screen.findByText('Check your email');
}

async function finishWith(code, store) {
  if (code) await type('6-digit code', code);
  await screen.findByText('Your profile');
  return selectUser(store.getState());
}

async function signOut() {
  fireEvent.press(screen.getByLabelText('Sign out'));
  await screen.findByText('Sign out?');
  await press('Sign out');
}

test('an address is one account however it is typed, across a restart too', async () => {
  const server = await startServer();
  await renderApp();
  await startSignUp('Socia.Uno@Example.com ', PASSWORD);
  const store = await renderApp();
  const {id} = await finishWith(await server.nextCode(ADDRESS), store);
  await signOut();

  await press('Continue with email');
  await type('Email', ADDRESS);
  await press('Email me a code');
  expect((await finishWith(await server.nextCode(ADDRESS), store)).id).toBe(id);
  await signOut();

  await press('Sign in');
  await type('Email', ` ${ADDRESS}`);
  await type('Password', PASSWORD);
  await press('Sign in');
  expect((await finishWith(null, store)).id).toBe(id);
});

test("another device's unconfirmed password never works", async () => {
  const server = await startServer();
  const intruder = {email: ADDRESS, password: 'correct horse battery'};
  await server.call(null, 'post', '/auth/signup', intruder);
  await server.nextCode(ADDRESS);

  const store = await renderApp();
  await startSignUp(ADDRESS, PASSWORD);
  await finishWith(await server.nextCode(ADDRESS), store);
  await expect(server.call(null, 'post', '/auth/signin', intruder)).rejects.toThrow(
    'wrong_credentials',
  );
});

test('five wrong codes count down, and then a new one is offered', async () => {
  const server = await startServer();
  await renderApp();
  await startSignUp(ADDRESS, PASSWORD);
  const code = await server.nextCode(ADDRESS);
  const typeWrong = offset =>
    type('6-digit code', ((Number(code[0]) + offset) % 10) + code.slice(1));

  for (const left of [4, 3, 2, 1]) {
    await typeWrong(left);
    await screen.findByText(new RegExp(`Wrong code. ${left} tr`));
  }
  await typeWrong(5);
  await press('Get a new code');
  expect(await screen.findByDisplayValue(PASSWORD)).toBeTruthy();
});

test('a late reply does not pull someone who went back on to the code screen', async () => {
  await startServer();
  const store = await renderApp();
  let release;
  const released = new Promise(resolve => (release = resolve));
  network.intercept((route, forward) => released.then(forward));
  await press('Sign in');
  await type('Email', ADDRESS);
  await press('Email me a code');
  const [sending] = store.dispatch(serverApi.util.getRunningMutationsThunk());
  fireEvent.press(screen.getByLabelText('Back'));

  release();
  await act(() => sending);
  expect(screen.queryByText('Check your email')).toBeNull();
});

test('the code input offers Paste, and its own digits stay unseen on Android', async () => {
  await startServer();
  await renderApp();
  await startSignUp(ADDRESS, PASSWORD);
  const input = screen.getByLabelText('6-digit code');

  expect(input.props.caretHidden).toBeFalsy();
  expect(input).toHaveStyle({opacity: 0.02});
});

test('a question is withdrawn when its session ends', async () => {
  const server = await startServer();
  await renderApp({server, user: await server.signUp('Ana')});
  await press('Profile');
  fireEvent.press(await screen.findByText('Sign out'));
  await screen.findByText('Sign out?');

  await server.advance(61 * DAY);
  await expect(request({url: '/me'})).rejects.toBeDefined();
  await screen.findByLabelText('Password');
  expect(screen.queryByText('Sign out?')).toBeNull();
});

test('a link that is opened on an ended session still opens after signing in', async () => {
  const server = await startServer();
  const user = await server.signUp('Ana');
  const plan = await server.makePlan(user, await server.makeCommunity(user), {title: 'Asado'});
  await launchStore({server, user});
  await server.advance(61 * DAY);

  Linking.getInitialURL.mockResolvedValueOnce(`https://plans.test/p/${plan.shareSlug}`);
  await renderApp();
  await press('Email me a code');
  await type('6-digit code', await server.nextCode(user.email));
  await screen.findByText('Ended');
  expect(screen.getByText('Asado')).toBeTruthy();
});

test.each(['.', '/'])(
  'a link ending in "%s" shows its plan, and registering joins it',
  async end => {
    const server = await startServer();
    const oscar = await server.signUp('Óscar');
    const plan = await server.makePlan(oscar, await server.makeCommunity(oscar), {capacity: 14});
    Linking.getInitialURL.mockResolvedValueOnce(`https://plans.test/p/${plan.shareSlug}${end}`);
    await renderApp();
    await screen.findByText('13 seats left');
    await press('Join');
    await type('Email', `Socia <${ADDRESS}>`);
    await press('Email me a code');
    await screen.findByText('Check your email');

    const store = await renderApp();
    await screen.findByText(plan.title);
    await finishWith(await server.nextCode(ADDRESS), store);
    await type('Name', 'Noemí');
    await press('Save and join the plan');
    await screen.findByText('Going');
    expect(selectUser(store.getState())).toMatchObject({
      interests: ['sports'],
      termsAcceptedAt: expect.any(String),
    });
  },
);

/** The next request to `wanted` reaches the server, and its reply is dropped. */
const loseReply = wanted =>
  network.intercept(async (route, forward) => {
    const reply = await forward();
    if (route !== wanted) return reply;
    network.intercept();
    throw new TypeError('Network request failed');
  });

test("a code whose reply is lost works again, and a code-only account takes the sign-up's password", async () => {
  const server = await startServer();
  await server.signUp('Ana', {email: ADDRESS});
  await renderApp();
  await startSignUp(ADDRESS, PASSWORD);
  loseReply('POST /auth/code/verify');
  await type('6-digit code', await server.nextCode(ADDRESS));
  await screen.findByText("You're offline");
  await press('Confirm');

  await press('Set this password');
  await screen.findByText(/^Password saved/);
  await server.call(null, 'post', '/auth/signin', {email: ADDRESS, password: PASSWORD});
});

test('a change of address outlasts a restart, and a deletion a lost reply', async () => {
  const server = await startServer();
  const user = await server.signUp('Ana');
  await renderApp({server, user});
  await press('Profile');
  await press('Change email');
  await type('New email', ADDRESS);
  await press('Email me a code');
  await type('6-digit code', await server.nextCode(user.email));
  await screen.findByText(ADDRESS);

  await renderApp();
  await press('Profile');
  await press('Change email');
  await type('6-digit code', await server.nextCode(ADDRESS));
  await screen.findByText(`Your address is now ${ADDRESS}.`);

  await press('Delete account');
  await press('Email me a code');
  await type('6-digit code', await server.nextCode(ADDRESS));
  loseReply('DELETE /me');
  await press('Delete for good');
  await screen.findByText("You're offline");
  await press('Delete account');
  expect(await screen.findByText('Your account was deleted')).toBeTruthy();
});

const OUTAGES = {
  offline: () => network.cutOff(),
  'with refresh giving 503': () =>
    network.intercept((route, forward) =>
      route === 'POST /auth/refresh'
        ? Response.json({code: 'unavailable'}, {status: 503})
        : forward(),
    ),
};

test.each(Object.keys(OUTAGES))('opened %s on an expired token, the calendar shows', async name => {
  const server = await startServer();
  const user = await server.signUp('Ana');
  const [startsAt, endsAt] = [1, 48 * 60].map(minutes =>
    new Date(Date.now() + minutes * MINUTE).toISOString(),
  );
  await server.makePlan(user, await server.makeCommunity(user), {
    title: 'Campamento',
    startsAt,
    endsAt,
  });
  async function seeCalendar() {
    await press('Calendar');
    await screen.findAllByText('Campamento');
  }
  await renderApp({server, user});
  await seeCalendar();

  await server.advance(16 * MINUTE);
  OUTAGES[name]();
  const store = await renderApp();
  await expect(request({url: '/me'})).rejects.toBeDefined();
  await seeCalendar();
  expect(selectUser(store.getState())).toEqual(user);
});

test('the stored user is refreshed at launch, with a language chosen on another device', async () => {
  const server = await startServer();
  const user = await server.signUp('Ana');
  await renderApp({server, user});
  await server.call(user, 'put', '/me', {...user, displayName: 'Anita', language: 'es'});

  const store = await renderApp();
  await waitFor(() =>
    expect(selectUser(store.getState())).toMatchObject({displayName: 'Anita', language: 'es'}),
  );
  expect(await screen.findByText('Calendario')).toBeTruthy();
});
