import { QueryClientProvider } from '@tanstack/react-query';
import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { shallowEqual } from 'react-redux';
import { ErrorBoundary } from './src/components/common/ErrorBoundary';
import { ReloadOnRemount } from './src/components/common/ReloadOnRemount';
import { ToastHost } from './src/components/common/Toast';
import { ServicesContext, useServices } from './src/context/ServicesContext';
import { StoreProvider } from './src/context/StoreProvider';
import { ThemeProvider } from './src/context/ThemeContext';
import { I18nProvider } from './src/i18n/I18nProvider';
import { RootNavigator } from './src/navigation/RootNavigator';
import { CrashScreen } from './src/screens/CrashScreen';
import { removeExportedFiles } from './src/services/fileExport';
import type { Services } from './src/services/Services';
import { useAppSelector } from './src/state/hooks';
import { selectRegion } from './src/state/selectors/deviceStatus';
import { selectLanguage, selectUid } from './src/state/selectors/learner';

export function registerApp(services: Services): void {
  // By default the splash screen hides at the first native view, which is blank until the store has loaded.
  void SplashScreen.preventAutoHideAsync();
  registerRootComponent(() => (
    <ReloadOnRemount>
      <App services={services} />
    </ReloadOnRemount>
  ));
}

export function App({ services }: { services: Services }) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <QueryClientProvider client={services.serverData.queryClient}>
            <ErrorBoundary renderFallback={(resetError) => <StartupFailure onRestart={resetError} />}>
              <StoreProvider>
                <LearnersApp />
              </StoreProvider>
            </ErrorBoundary>
          </QueryClientProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

/** Without the store, only the device's own theme and language are known. */
function StartupFailure({ onRestart }: { onRestart: () => void }) {
  const { device } = useServices();
  useEffect(() => SplashScreen.hide(), []);

  return (
    <ThemeProvider preference="system">
      <I18nProvider language={device.getLanguage()} region={device.getRegion()}>
        <CrashScreen onRestart={onRestart} />
      </I18nProvider>
    </ThemeProvider>
  );
}

function LearnersApp() {
  const { crashReporter } = useServices();
  const theme = useAppSelector((state) => state.settings.theme);
  const language = useAppSelector(selectLanguage);
  const region = useAppSelector(selectRegion, shallowEqual);
  const uid = useAppSelector(selectUid);

  useEffect(() => SplashScreen.hide(), []);
  // Runs after the first screen has rendered, so that the reporter does not delay it.
  useEffect(() => crashReporter?.start(), [crashReporter]);

  // An exported file holds one learner's data, so it is removed whenever `uid` changes.
  useEffect(() => removeExportedFiles, [uid]);

  return (
    <ThemeProvider preference={theme}>
      <I18nProvider language={language} region={region}>
        <ErrorBoundary renderFallback={(resetError) => <CrashScreen onRestart={resetError} />}>
          <RootNavigator />
        </ErrorBoundary>
        <ToastHost />
      </I18nProvider>
    </ThemeProvider>
  );
}
