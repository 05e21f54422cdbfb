import '@/locales';

import { NavigationBar } from 'expo-navigation-bar';
import { hideAsync, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { Appearance } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { getErrorCode, type ErrorCode } from '@/domain/errors';
import { ServicesContext } from '@/hooks/useServices';
import { useTheme } from '@/hooks/useTheme';
import type { DeviceServices } from '@/services';
import { createEngineClient } from '@/services/engineClient';
import { useSettingsStore } from '@/stores/settings';

import { AppContent } from './AppContent';
import { AppFailure } from './AppFailure';
import { CrashBoundary } from './CrashBoundary';
import { EngineMount } from './EngineMount';
import { startApp } from './startApp';

void preventAutoHideAsync();

type Startup = { status: 'loading' | 'ready' } | { status: 'failed'; errorCode: ErrorCode };

export function App({ services: deviceServices }: { services: DeviceServices }) {
  const { isDark, colors } = useTheme();
  const [services] = useState(() => ({
    ...deviceServices,
    engine: createEngineClient(deviceServices.files),
  }));
  const [startup, setStartup] = useState<Startup>({ status: 'loading' });

  // Android draws the navigation buttons over a sheet, and the text selection menu, in its own scheme.
  const theme = useSettingsStore((state) => state.settings.theme);
  useEffect(() => Appearance.setColorScheme(theme === 'system' ? 'auto' : theme), [theme]);

  useEffect(() => {
    if (startup.status !== 'loading') {
      void hideAsync();
      return;
    }
    startApp(services).then(
      () => setStartup({ status: 'ready' }),
      (error: unknown) => setStartup({ status: 'failed', errorCode: getErrorCode(error) }),
    );
  }, [services, startup.status]);

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.background }}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <StatusBar style={isDark ? 'light' : 'dark'} />
          <NavigationBar style={isDark ? 'light' : 'dark'} />
          <EngineMount client={services.engine} />
          {startup.status === 'failed' && (
            <AppFailure
              errorCode={startup.errorCode}
              onRetry={() => setStartup({ status: 'loading' })}
            />
          )}
          {startup.status === 'ready' && (
            <CrashBoundary>
              <AppContent />
            </CrashBoundary>
          )}
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
