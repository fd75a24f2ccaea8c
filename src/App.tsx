import { QueryClientProvider } from '@tanstack/react-query';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useLayoutEffect, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from './components/ErrorBoundary';
import { ToastHost } from './components/ToastHost';
import { useAppStartup } from './hooks/useAppStartup';
import { ServicesContext } from './hooks/useServices';
import { getDeviceLocale, i18n } from './i18n/i18n';
import { PlatformContext, usePlatform } from './platform/PlatformContext';
import type { Services } from './services/services';
import { usePreferencesStore } from './stores/preferences';
import { ThemeProvider } from './theme/ThemeProvider';

interface AppProps {
  services: Services;
  children: ReactNode;
}

/** The splash screen stays until the stored theme, language and session are known. */
export function App({ services, children }: AppProps): ReactNode {
  const isReady = useAppStartup(services);
  if (!isReady) return null;

  return (
    <ServicesContext value={services}>
      <PlatformContext value={services.platform}>
        <QueryClientProvider client={services.queryClient}>
          <InterfaceProviders>{children}</InterfaceProviders>
        </QueryClientProvider>
      </PlatformContext>
    </ServicesContext>
  );
}

function InterfaceProviders({ children }: { children: ReactNode }): ReactNode {
  const platform = usePlatform();
  const { theme, language } = usePreferencesStore();

  useLayoutEffect(() => platform.setSystemColorScheme(theme), [platform, theme]);
  useLayoutEffect(() => {
    void i18n.changeLanguage(language === 'system' ? getDeviceLocale() : language);
  }, [language]);
  useEffect(() => hideSplashScreen(), []);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ThemeProvider preference={theme}>
            <ErrorBoundary>{children}</ErrorBoundary>
            <ToastHost />
          </ThemeProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
