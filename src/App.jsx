import { StatusBar } from 'expo-status-bar';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { CrashFallback } from './components/layout/CrashFallback';
import { Toast } from './components/layout/Toast';
import { ServicesContext } from './hooks/useServices';
import { RootNavigator } from './navigation/RootNavigator';
import { createStore } from './store/createStore';
import { usePalette } from './theme';
import { buildPaperTheme } from './theme/libraryThemes';

/** Returns the root component, bound to `services` (see services/phoneServices.js). */
export function createApp(services) {
  // The navigator hides the splash screen once the session is restored.
  services.splashScreen.preventAutoHideAsync();
  const store = createStore(services);

  return function App() {
    return (
      <GestureHandlerRootView>
        <ServicesContext value={services}>
          <StoreProvider store={store}>
            <SafeAreaProvider>
              <PaperProvider theme={buildPaperTheme(usePalette())}>
                <StatusBar style="auto" />
                <ErrorBoundary FallbackComponent={CrashFallback}>
                  <RootNavigator />
                </ErrorBoundary>
                <Toast />
              </PaperProvider>
            </SafeAreaProvider>
          </StoreProvider>
        </ServicesContext>
      </GestureHandlerRootView>
    );
  };
}
