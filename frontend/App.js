import { StatusBar } from 'expo-status-bar';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import DialogProvider from './src/components/DialogProvider';
import { ServicesContext } from './src/hooks/useServices';
import RootNavigator from './src/navigation/RootNavigator';
import RecoveryScreen from './src/screens/Recovery/RecoveryScreen';

export default function App({ services }) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ServicesContext value={services}>
          <I18nextProvider i18n={services.preferences.i18n}>
            <StatusBar style="light" />
            <ErrorBoundary FallbackComponent={RecoveryScreen}>
              <DialogProvider>
                <RootNavigator />
              </DialogProvider>
            </ErrorBoundary>
          </I18nextProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
