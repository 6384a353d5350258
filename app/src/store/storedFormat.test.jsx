// The samples are entries as format 1 wrote them. Later releases must open them whole.
import AsyncStorage from '@react-native-async-storage/async-storage';
import {fireEvent, screen} from '@testing-library/react-native';
import {Linking} from 'react-native';
import {network} from '../../testing/network';
import {launchStore, quitApp, renderApp} from '../../testing/render';
import withPlans from '../../testing/samples/format-1-plans.json';
import withDraft from '../../testing/samples/format-1.json';
import {vault} from '../services/vault';

const KEY = 'persist:local-plans';

const slicesOf = entry =>
  Object.fromEntries(Object.entries(entry).map(([name, text]) => [name, JSON.parse(text)]));

const press = async (role, name) => fireEvent.press(await screen.findByRole(role, {name}));

/** Puts the sample on a device that is offline, at the time when it was written. */
async function install(sample) {
  const {api, session, _persist} = slicesOf(sample);
  expect(_persist.version).toBe(1);
  jest.spyOn(Date, 'now').mockReturnValue(api['mapPlans(undefined)'].fulfilledTimeStamp);
  network.cutOff();
  await vault.save({userId: session.user.id, accessToken: 'access', refreshToken: 'refresh'});
  await AsyncStorage.setItem(KEY, JSON.stringify(sample));
}

afterEach(() => Date.now.mockRestore());

test.each([
  ['an unsent message', withDraft],
  ['a calendar', withPlans],
])('an entry with %s loses nothing in being rewritten as format 2', async (_, sample) => {
  const {api, device, unsent, _persist, ...slices} = slicesOf(sample);
  await install(sample);
  await launchStore();
  await quitApp();
  const written = slicesOf(JSON.parse(await AsyncStorage.getItem(KEY)));
  expect(written._persist).toEqual({..._persist, version: 2});

  const state = (await launchStore()).getState();
  expect(state).toMatchObject({...slices, device: {language: device.language}});
  expect(state.unsent).toEqual(unsent.map(draft => ({...draft, failure: expect.any(String)})));
  const {ids} = state.api.queries['mapPlans(undefined)'].data.pages[0];
  expect(ids.map(id => state.plans.entities[id])).toMatchObject(
    api['mapPlans(undefined)'].data.items,
  );
});

test('offline, it shows the plan opened by its link, the map, both months and the communities', async () => {
  await install(withPlans);
  Linking.getInitialURL.mockResolvedValueOnce('https://plans.test/p/gzn5dgdwnp');
  await renderApp();
  await screen.findByText('Traé camiseta');
  await press('button', 'Back');

  await press('button', 'Show as a list');
  await screen.findByText('2 plans');

  await press('tab', 'Calendar');
  await screen.findByRole('button', {name: /June, 1 plan$/, selected: true});
  await press('button', 'Next month');
  await press('button', 'Saturday 10 July, 1 plan');
  await screen.findByText('Torneo de julio');

  await press('tab', 'Communities');
  await screen.findByText('Fútbol Martes');
});
