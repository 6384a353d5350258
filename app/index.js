import {registerRootComponent} from 'expo';
import {App} from './App';
// Android starts the app with no screen to report a press, so its listener cannot wait for one.
import './src/services/PushService';

registerRootComponent(App);
