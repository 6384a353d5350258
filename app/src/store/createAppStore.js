import AsyncStorage from '@react-native-async-storage/async-storage';
import {combineSlices, configureStore} from '@reduxjs/toolkit';
import {persistReducer, persistStore} from 'redux-persist';
import {serverApi} from './api';
import {deviceSlice} from './device';
import {launchSlice} from './launch';
import {noticesSlice} from './notices';
import {forgetDenied, keepOfflineReplies, offlineCacheTransform} from './offlineCache';
import {spreadPlanAnswers} from './planCopies';
import {registrationSlice} from './registration';
import {planHabitsSlice} from './planHabits';
import {accountChanged, sessionSlice} from './session';
import {unsentSlice} from './unsent';

/** Raise this, and add a `migrate`, whenever what is stored changes shape. */
const STORAGE_VERSION = 1;

const combined = combineSlices(
  serverApi,
  deviceSlice,
  launchSlice,
  noticesSlice,
  registrationSlice,
  planHabitsSlice,
  sessionSlice,
  unsentSlice,
);

function rootReducer(state, action) {
  if (!accountChanged.match(action)) return forgetDenied(combined(state, action), action);
  const {device, launch, api} = state;
  return combined({device, launch, api: {...api, queries: {}}}, action);
}

// One entry holds the user and their cache, so the two can never be of different accounts.
const persistence = {
  key: 'local-plans',
  version: STORAGE_VERSION,
  storage: AsyncStorage,
  blacklist: [launchSlice.name],
  transforms: [offlineCacheTransform],
  // RTK Query takes in its own part.
  stateReconciler: ({api, ...stored}, initial, reduced) => ({...reduced, ...stored}),
  // By default a slow read counts as an empty one, which the next write would make true.
  timeout: 0,
};

export function createAppStore() {
  let persistor;
  const thunk = {extraArgument: {writeToDevice: () => persistor.flush()}};
  const store = configureStore({
    reducer: persistReducer(persistence, rootReducer),
    middleware: defaults =>
      defaults({thunk, serializableCheck: false, immutableCheck: false}).concat(
        keepOfflineReplies,
        spreadPlanAnswers,
        serverApi.middleware,
      ),
  });
  const restored = new Promise(resolve => (persistor = persistStore(store, null, resolve)));
  return {store, persistor, restored};
}
