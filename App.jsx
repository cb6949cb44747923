import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import { PlatformContext } from './src/hooks/useAdapters';
import LanguageProvider from './src/i18n/LanguageProvider';
import Routes from './src/routes/Routes';
import { createStore } from './src/store/createStore';

/** Everything native arrives in `adapters`, and every build setting in `config`. */
const App = ({ adapters, config }) => {
  const [platform] = useState({ adapters, config });
  const [store] = useState(() => createStore(platform));

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <PlatformContext value={platform}>
          <Provider store={store}>
            <LanguageProvider>
              <Routes />
            </LanguageProvider>
          </Provider>
        </PlatformContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};

export default App;

const styles = StyleSheet.create({
  root: { flex: 1 },
});
