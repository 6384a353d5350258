import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {fakeSocket} from '../../../testing/fakeSocket';
import {network} from '../../../testing/network';
import {startServer} from '../../../testing/realServer';
import {renderApp} from '../../../testing/render';

const reads = path => network.log.filter(({route}) => route === `GET ${path}`).length;
const openTab = async name => fireEvent.press(await screen.findByRole('tab', {name}));

/** Ana has joined one of Óscar's two plans. */
async function openApp() {
  const server = await startServer();
  const [oscar, user] = [await server.signUp('Óscar'), await server.signUp('Ana')];
  const community = await server.makeCommunity(oscar, [user]);
  const mine = await server.makePlan(oscar, community, {title: 'Vóley'}, [user]);
  const other = await server.makePlan(oscar, community, {title: 'Asado'});
  const store = await renderApp({server, user});

  const entries = name =>
    Object.values(store.getState().api.queries).filter(entry => entry.endpointName === name);
  const atRest = () =>
    waitFor(() =>
      expect([...entries('mapPlans'), ...entries('calendar')].map(({status}) => status)).toEqual(
        Array(3).fill('fulfilled'),
      ),
    );
  await atRest();
  return {mine, other, atRest};
}

test('a change to a plan renews the calendar only if the plan is mine', async () => {
  const {mine, other, atRest} = await openApp();
  async function calendarReadsAfterChangeTo({id: planId}) {
    network.log = [];
    fakeSocket.deliver('plan:changed', {planId});
    await waitFor(() => expect(reads('/plans')).toBe(1));
    await atRest();
    return reads('/me/calendar');
  }

  expect(await calendarReadsAfterChangeTo(other)).toBe(0);
  expect(await calendarReadsAfterChangeTo(mine)).toBe(2);
});

test('coming back to the calendar reads it again, for what was joined on another device', async () => {
  const {atRest} = await openApp();
  await openTab('Calendar');
  await screen.findByLabelText('Next month');
  await atRest();
  await openTab('Map');

  network.log = [];
  await openTab('Calendar');
  await waitFor(() => expect(reads('/me/calendar')).toBe(1));
});
