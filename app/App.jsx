import {useEffect, useState} from 'react';
import {StatusBar} from 'react-native';
import {Providers} from './src/components/Providers';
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
    <Providers store={store}>
      <StatusBar barStyle="light-content" />
      <RootNavigator />
    </Providers>
  );
}
