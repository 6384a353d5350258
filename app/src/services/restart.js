import {reloadAppAsync} from 'expo';

/** Runs the app's JavaScript again from its start, in release builds too. */
export const restartApp = () => reloadAppAsync();
