// Plays what the real server said to the app's real store and hooks, over a link that misbehaves.
import {setImmediate} from 'node:timers/promises';
import {NO_FILTER} from '@local-plans/core/planFilter';
import {SECOND} from '@local-plans/core/time';
import AsyncStorage from '@react-native-async-storage/async-storage';
import {act} from '@testing-library/react-native';
import fc from 'fast-check';
import {useEffect} from 'react';
import {fakeSocket} from '../../testing/fakeSocket';
import {network} from '../../testing/network';
import {startServer} from '../../testing/realServer';
import {recordHistory} from '../../testing/recordHistory';
import {quitApp, renderScreen} from '../../testing/render';
import {useFresh} from '../hooks/useFresh';
import {useListedPlans, usePlan} from '../hooks/usePlans';
import {BackgroundSync} from '../navigation/BackgroundSync';
import {useCalendar} from '../screens/calendar/useCalendar';
import {useMapPlans} from '../screens/map/useMapPlans';
import {plansApi, useCommunityPlansInfiniteQuery} from './plansApi';

const SEEDED = {seed: 1, numRuns: 60, endOnFailure: true};
const TIME_LIMIT = 300 * SECOND;

let server;
let history;

beforeAll(async () => {
  server = await startServer();
  history = await recordHistory(server);
}, TIME_LIMIT);

beforeEach(() => jest.useFakeTimers({doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask']}));
afterEach(() => jest.useRealTimers());

const pass = duration =>
  act(async () => {
    await jest.advanceTimersByTimeAsync(duration);
    await setImmediate();
  });

function Screens({onDraw}) {
  const {club, plan} = history;
  const {plansByDay} = useCalendar();
  const shown = {
    map: useMapPlans(NO_FILTER).plans,
    calendar: [...new Set(Object.values(plansByDay ?? {}).flat())],
    community: useListedPlans(
      useFresh(useCommunityPlansInfiniteQuery(club.id)),
      ({communityId, status}) => communityId === club.id && status === 'published',
    ),
    plan: usePlan({id: plan.id}).currentData,
  };
  useEffect(() => void onDraw(shown));
  return <BackgroundSync />;
}

/** Opens the app at one step of the history. Its moves take a number, which picks what they act on. */
async function openAt(first, last) {
  const {user, club, plan, steps} = history;
  const [events, replies] = [[], []];
  const take = (list, pick) => list.splice(pick % list.length, 1)[0];
  const deliver = event => event && fakeSocket.deliver(...event);
  let at = first;
  let shown;

  network.intercept(route => {
    const {status, body} = steps[at].replies[route];
    return new Promise((resolve, reject) =>
      replies.push({arrive: () => resolve(Response.json(body, {status})), fail: reject}),
    );
  });
  const store = await renderScreen(<Screens onDraw={drawn => (shown = drawn)} />, {server, user});

  const moves = {
    serverActs() {
      if (at === last) return;
      const {ownWrite, events: caused} = steps[++at];
      events.push(...caused);
      if (ownWrite) store.dispatch(plansApi.endpoints[ownWrite].initiate(plan));
    },
    eventArrives: pick => deliver(take(events, pick)),
    eventRepeats: pick => deliver(events[pick % events.length]),
    eventIsLost: pick => take(events, pick),
    replyArrives: pick => take(replies, pick)?.arrive(),
    replyIsLost: pick => take(replies, pick)?.fail(new TypeError('Network request failed')),
    userRefreshes: () => store.dispatch(plansApi.util.invalidateTags(['Plans', 'Plan'])),
    socketConnects() {
      events.length = 0;
      const {latestSeq, readSeq} = steps[at].replies['GET /me/notices'].body;
      fakeSocket.deliver('ready', {
        epoch: 'first',
        account: store.getState().session.user,
        notices: {latestSeq, readSeq},
        chats: [],
      });
    },
  };

  async function play(move, pick = 0) {
    await act(async () => void moves[move](pick));
    await pass(SECOND / 10);
  }

  /** Lets all that is on its way arrive, the newest first, until the app asks for no more. */
  async function settle() {
    for (let quiet = 0, turns = 0; quiet < 2; turns++) {
      expect(turns).toBeLessThan(200);
      quiet = events.length || replies.length ? 0 : quiet + 1;
      if (quiet) await pass(45 * SECOND);
      else await play(events.length ? 'eventArrives' : 'replyArrives', -1);
    }
  }

  async function expectToEqualServer() {
    await settle();
    const read = url => steps[at].replies[`GET ${url}`];
    const {status, body} = read(`/plans/${plan.id}`);
    // An event for everyone leaves out `myRsvp`, which a reply gives as null.
    const comparable = ({version, myRsvp = null, ...fields}) => ({...fields, myRsvp});
    function compare(plans, expected) {
      expect(plans?.length).toBe(expected?.length);
      plans?.forEach((one, index) =>
        expect(comparable(one)).toMatchObject(comparable(expected[index])),
      );
    }
    compare(shown.map, read('/plans').body.items);
    compare(shown.calendar, read('/me/calendar').body.items);
    compare(shown.community, read(`/communities/${club.id}/plans`).body.items);
    compare(shown.plan && [shown.plan], status === 200 ? [body] : undefined);
  }

  await play('socketConnects');
  await settle();
  return {play, expectToEqualServer};
}

/** Starts anywhere before step `last`, makes moves of these kinds at random, and then `ending`. */
const holdsFor = ({kinds, last, ending = [], examples}) =>
  fc.assert(
    fc
      .asyncProperty(
        fc.noBias(fc.nat(last - 1)),
        fc.array(fc.tuple(fc.noBias(fc.constantFrom(...kinds)), fc.nat(9)), {
          minLength: 5,
          maxLength: 30,
          size: 'max',
        }),
        async (first, moves) => {
          const app = await openAt(first, last);
          for (const move of [...moves, ...ending]) await app.play(...move);
          await app.expectToEqualServer();
        },
      )
      .afterEach(() => quitApp().then(() => AsyncStorage.clear())),
    {...SEEDED, examples},
  );

const stepWith = event =>
  history.steps.findIndex(({events}) => events.some(([name]) => name === event));

const WITH_EVERY_EVENT = [
  ...Array(3).fill('serverActs'),
  ...['eventArrives', 'eventRepeats', 'replyArrives', 'replyIsLost', 'userRefreshes'],
];

test(
  "a plan's events, in any order and however often, keep every screen equal to the server",
  () => holdsFor({kinds: WITH_EVERY_EVENT, last: stepWith('community:changed') - 1}),
  TIME_LIMIT,
);

test(
  'whatever is lost, late or repeated, every screen equals the server once the link is back',
  () =>
    holdsFor({
      kinds: [...WITH_EVERY_EVENT, 'eventIsLost', 'socketConnects'],
      last: history.steps.length - 1,
      ending: [['socketConnects']],
      // Join's reply comes last of all, after its user has left the community on another device.
      examples: [[stepWith('membership:changed') - 2, [['serverActs'], ['serverActs']]]],
    }),
  TIME_LIMIT,
);
