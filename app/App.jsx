import {useEffect, useState} from 'react';
import {StatusBar} from 'react-native';
import {CrashGuard} from './src/components/CrashGuard';
import {Providers} from './src/components/Providers';
import {VersionGuard} from './src/components/VersionGuard';
import {RootNavigator} from './src/navigation/RootNavigator';
import {createAppStore} from './src/store/createAppStore';
import {startApp} from './src/store/startApp';

export function App() {
  const [{store, restored}] = useState(createAppStore);

  useEffect(() => {
    const started = restored.then(() => startApp(store));
    return () => {
      started.then(stop => stop());
    };
  }, [store, restored]);

  return (
    <CrashGuard>
      <Providers store={store}>
        <StatusBar barStyle="light-content" />
        <VersionGuard>
          <RootNavigator />
        </VersionGuard>
      </Providers>
    </CrashGuard>
  );
}
