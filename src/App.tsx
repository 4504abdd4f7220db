import {ErrorBoundary, type FallbackProps} from 'react-error-boundary';
import {StatusBar, useColorScheme} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {PaperProvider} from 'react-native-paper';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import {Provider as StoreProvider} from 'react-redux';
import {ReducedMotionProvider} from './contexts/ReducedMotionContext';
import {ServicesContext} from './contexts/ServicesContext';
import {SheetProvider} from './contexts/SheetContext';
import {SnackbarProvider} from './contexts/SnackbarContext';
import AppContent from './navigation/AppContent';
import RecoveryScreen from './screens/RecoveryScreen';
import type {Services} from './services';
import type {AppStore} from './store/createStore';
import {darkTheme, lightTheme} from './theme';

interface AppProps {
  services: Services;
  store: AppStore;
}

const renderCrashFallback = ({resetErrorBoundary}: FallbackProps) => (
  <RecoveryScreen
    title="Something went wrong"
    message="That one’s on us. Your visits and diary are safe."
    onRetry={resetErrorBoundary}
  />
);

const App = ({services, store}: AppProps) => {
  const isDark = useColorScheme() === 'dark';

  return (
    <GestureHandlerRootView>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <ServicesContext value={services}>
        <StoreProvider store={store}>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <PaperProvider theme={isDark ? darkTheme : lightTheme}>
              <ErrorBoundary
                fallbackRender={renderCrashFallback}
                onError={error => services.crashReporter.recordError(error)}>
                <ReducedMotionProvider>
                  <SnackbarProvider>
                    {/* This order draws the snackbar above the sheets. */}
                    <SheetProvider>
                      <AppContent />
                    </SheetProvider>
                  </SnackbarProvider>
                </ReducedMotionProvider>
              </ErrorBoundary>
            </PaperProvider>
          </SafeAreaProvider>
        </StoreProvider>
      </ServicesContext>
    </GestureHandlerRootView>
  );
};

export default App;
