import { useEffect, useState } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { AppShell } from './AppShell';
import { showToast } from './components/Common';
import { ServicesContext } from './context/ServicesContext';
import { stopSession } from './redux/session/connection';
import { loadStore, type AppStore } from './redux/store';
import type { Services } from './services/types';

const reportSaveError = () =>
  showToast({
    tone: 'error',
    message: 'Couldn’t save on this device. Check that it has free storage.',
  });

/** Returns the root component for an entry point's services. */
export const createApp = (services: Services) => {
  const App = () => {
    const [store, setStore] = useState<AppStore | null>(null);

    useEffect(() => {
      const pendingStore = loadStore(services, reportSaveError);
      void pendingStore.then(setStore);
      return () => {
        void pendingStore.then(({ dispatch }) => dispatch(stopSession()));
      };
    }, []);

    return (
      store && (
        <ServicesContext value={services}>
          <Provider store={store}>
            <SafeAreaProvider>
              <AppShell />
            </SafeAreaProvider>
          </Provider>
        </ServicesContext>
      )
    );
  };
  return App;
};
