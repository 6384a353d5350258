import AsyncStorage from '@react-native-async-storage/async-storage';
import {combineSlices, configureStore} from '@reduxjs/toolkit';
import {persistReducer, persistStore} from 'redux-persist';
import {serverApi} from './api';
import {deviceSlice} from './device';
import {launchSlice} from './launch';
import {noticesSlice} from './notices';
import {forgetDenied, keepOfflineReplies, offlineCacheTransforms} from './offlineCache';
import {planHabitsSlice} from './planHabits';
import {plansSlice} from './plans';
import {registrationSlice} from './registration';
import {accountChanged, sessionSlice} from './session';
import {migrateStore, STORAGE_VERSION} from './storedFormat';
import {unreadChatsSlice} from './unreadChats';
import {unsentSlice} from './unsent';

const combined = combineSlices(
  serverApi,
  deviceSlice,
  launchSlice,
  noticesSlice,
  registrationSlice,
  planHabitsSlice,
  plansSlice,
  sessionSlice,
  unreadChatsSlice,
  unsentSlice,
);

function rootReducer(state, action) {
  if (!accountChanged.match(action)) return forgetDenied(combined(state, action), action);
  const {device, launch, api} = state;
  return combined({device, launch, api: {...api, queries: {}}}, action);
}

/** redux-persist writes whenever a slice changes, even if the part of it that is stored does not. */
function storageThatSkipsRepeats() {
  let stored;
  return {
    getItem: async key => (stored = await AsyncStorage.getItem(key)),
    async setItem(key, value) {
      if (value !== stored) await AsyncStorage.setItem(key, (stored = value));
    },
  };
}

// One entry holds the user and their cache, so the two can never be of different accounts.
const persistence = {
  key: 'local-plans',
  version: STORAGE_VERSION,
  migrate: migrateStore,
  blacklist: [launchSlice.name],
  transforms: offlineCacheTransforms,
  // RTK Query takes in its own part.
  stateReconciler: ({api, ...stored}, initial, reduced) => ({...reduced, ...stored}),
  // By default a slow read counts as an empty one, which the next write would make true.
  timeout: 0,
};

export function createAppStore() {
  let persistor;
  const thunk = {extraArgument: {writeToDevice: () => persistor.flush()}};
  const store = configureStore({
    reducer: persistReducer({...persistence, storage: storageThatSkipsRepeats()}, rootReducer),
    middleware: defaults =>
      defaults({thunk, serializableCheck: false, immutableCheck: false}).concat(
        keepOfflineReplies,
        serverApi.middleware,
      ),
  });
  const restored = new Promise(resolve => (persistor = persistStore(store, null, resolve)));
  return {store, persistor, restored};
}
