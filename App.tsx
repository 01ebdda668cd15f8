import { QueryClientProvider } from '@tanstack/react-query';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ToastProvider } from './src/components/common/Toast';
import { ServicesContext } from './src/context/ServicesContext';
import { StoreProvider } from './src/context/StoreProvider';
import { ThemeProvider } from './src/context/ThemeContext';
import { I18nProvider } from './src/i18n/I18nProvider';
import { RootNavigator } from './src/navigation/RootNavigator';
import type { Services } from './src/services/Services';
import { useAppSelector } from './src/state/hooks';
import { selectLanguage } from './src/state/selectors/learner';

export function App({ services }: { services: Services }) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <QueryClientProvider client={services.serverData.queryClient}>
            <StoreProvider>
              <LearnersApp />
            </StoreProvider>
          </QueryClientProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function LearnersApp() {
  const theme = useAppSelector((state) => state.settings.theme);
  const language = useAppSelector(selectLanguage);
  return (
    <ThemeProvider preference={theme}>
      <I18nProvider language={language}>
        <ToastProvider>
          <RootNavigator />
        </ToastProvider>
      </I18nProvider>
    </ThemeProvider>
  );
}
