import { type ReactElement, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { PersistGate } from 'redux-persist/integration/react';
import { ConfirmationHost } from './src/components/Confirmation';
import { CrashView } from './src/components/CrashView';
import { Toasts } from './src/components/Toasts';
import { type AppParts, DeviceContext } from './src/device/DeviceContext';
import { createI18n } from './src/i18n/createI18n';
import { Screens } from './src/navigation/Screens';
import { createAppStore } from './src/redux/store';

export function App(parts: AppParts): ReactElement {
  const [{ store, persistor }] = useState(() => createAppStore(parts));
  const [i18n] = useState(createI18n);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <DeviceContext value={parts}>
          <I18nextProvider i18n={i18n}>
            <Provider store={store}>
              <PersistGate persistor={persistor}>
                <ErrorBoundary FallbackComponent={CrashView}>
                  <ConfirmationHost>
                    <Screens />
                  </ConfirmationHost>
                </ErrorBoundary>
                <Toasts />
              </PersistGate>
            </Provider>
          </I18nextProvider>
        </DeviceContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
