import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { Provider } from 'react-redux';

import { CommunityProvider } from './components/community/CommunityProvider';
import { StartupGate } from './components/layout/StartupGate';
import { ServicesContext } from './hooks/useServices';
import { i18n } from './i18n';
import type { Services } from './services';
import type { AppStore } from './store/types';
import { palette } from './theme';

interface AppProvidersProps {
  services: Services;
  store: AppStore;
  children: ReactNode;
}

export function AppProviders({ services, store, children }: AppProvidersProps): ReactElement {
  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar style="light" />
      <ServicesContext value={services}>
        <Provider store={store}>
          <I18nextProvider i18n={i18n}>
            <KeyboardProvider>
              <StartupGate>
                <CommunityProvider>{children}</CommunityProvider>
              </StartupGate>
            </KeyboardProvider>
          </I18nextProvider>
        </Provider>
      </ServicesContext>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: palette.background },
});
