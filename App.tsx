import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from './src/components/common/ErrorBoundary';
import { ToastProvider } from './src/components/common/Toast';
import { ServicesContext, useServices } from './src/context/ServicesContext';
import { StoreProvider } from './src/context/StoreProvider';
import { ThemeProvider } from './src/context/ThemeContext';
import { I18nProvider } from './src/i18n/I18nProvider';
import { RootNavigator } from './src/navigation/RootNavigator';
import { CrashScreen } from './src/screens/CrashScreen';
import { removeExportedFiles } from './src/services/fileExport';
import type { Services } from './src/services/Services';
import { useAppSelector } from './src/state/hooks';
import { selectLanguage, selectUid } from './src/state/selectors/learner';

export function App({ services }: { services: Services }) {
  // Without the store, only the device's own theme and language are known.
  const renderStartupFailure = (resetError: () => void) => (
    <ThemeProvider preference="system">
      <I18nProvider language={services.device.language()}>
        <CrashScreen onRestart={resetError} />
      </I18nProvider>
    </ThemeProvider>
  );

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <QueryClientProvider client={services.serverData.queryClient}>
            <ErrorBoundary renderFallback={renderStartupFailure}>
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

function LearnersApp() {
  const { crashReporter } = useServices();
  const theme = useAppSelector((state) => state.settings.theme);
  const language = useAppSelector(selectLanguage);
  const uid = useAppSelector(selectUid);

  // Runs after the first screen has rendered, so that the reporter does not delay it.
  useEffect(() => crashReporter?.start(), [crashReporter]);

  // An exported file holds one learner's data, so it is removed whenever `uid` changes.
  useEffect(() => removeExportedFiles, [uid]);

  return (
    <ThemeProvider preference={theme}>
      <I18nProvider language={language}>
        <ToastProvider>
          <ErrorBoundary renderFallback={(resetError) => <CrashScreen onRestart={resetError} />}>
            <RootNavigator />
          </ErrorBoundary>
        </ToastProvider>
      </I18nProvider>
    </ThemeProvider>
  );
}
