import {StyleSheet, View} from 'react-native';
import {PaperProvider} from 'react-native-paper';
import {initialWindowMetrics, SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';
import '../i18n';
import {colors, sizes} from '../theme';
import {Icon} from './Icon';
import {paperTheme} from './paperTheme';
import {ToastHost} from './ToastHost';

const PAPER_SETTINGS = {icon: Icon};

/** All that a screen needs around it. On a wide window the app is a centred column. */
export function Providers({store, children}) {
  return (
    <Provider store={store}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics} style={styles.window}>
        <PaperProvider theme={paperTheme} settings={PAPER_SETTINGS}>
          <View style={styles.column}>{children}</View>
          <ToastHost />
        </PaperProvider>
      </SafeAreaProvider>
    </Provider>
  );
}

const styles = StyleSheet.create({
  window: {backgroundColor: colors.text},
  column: {
    flex: 1,
    width: '100%',
    maxWidth: sizes.column,
    alignSelf: 'center',
    overflow: 'hidden',
    backgroundColor: colors.primary,
  },
});
