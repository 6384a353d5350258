// The sample is the entry as format 1 wrote it. Later releases must restore it as it is.
import AsyncStorage from '@react-native-async-storage/async-storage';
import sample from '../../testing/samples/format-1.json';
import {serverApi} from './api';
import {createAppStore} from './createAppStore';
import {languageChosen} from './device';
import './mapApi';

const KEY = 'persist:local-plans';

const slicesOf = entry =>
  Object.fromEntries(Object.entries(entry).map(([name, text]) => [name, JSON.parse(text)]));

async function launchOnSample() {
  await AsyncStorage.setItem(KEY, JSON.stringify(sample));
  const {store, persistor, restored} = createAppStore();
  await restored;
  return {store, persistor};
}

// The cache's timers would otherwise outlive the test.
beforeEach(() => jest.useFakeTimers({advanceTimers: true}));
afterEach(() => jest.useRealTimers());

test('an entry of format 1 is restored whole', async () => {
  const {api, _persist, ...slices} = slicesOf(sample);
  expect(_persist.version).toBe(1);

  const state = (await launchOnSample()).store.getState();
  expect(state).toMatchObject(slices);
  expect(state.session.user.displayName).toBe('Ana Núñez');
  expect(state.unsent).toMatchObject([{text: '¿Quién lleva la pelota? ⚽'}]);

  const {data} = serverApi.endpoints.mapPlans.select()(state);
  expect(data).toEqual(api['mapPlans(undefined)'].data);
  expect(data.items).toMatchObject([{title: 'Fútbol 5'}]);
});

test('the first write after restoring it loses nothing', async () => {
  const {store, persistor} = await launchOnSample();
  store.dispatch(languageChosen('en'));
  await persistor.flush();

  const {api, session, unsent} = slicesOf(sample);
  const written = slicesOf(JSON.parse(await AsyncStorage.getItem(KEY)));
  expect(written).toMatchObject({api, session, unsent, device: {language: 'en'}});
});
