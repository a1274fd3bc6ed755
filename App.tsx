import './src/shared/i18n';

import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { useIncomingLinks } from './src/features/scanner/hooks/useIncomingLinks';
import { RootNavigator } from './src/navigation/RootNavigator';
import { DialogHost } from './src/shared/components/DialogHost';
import { ToastHost } from './src/shared/components/toast';
import type { DeviceServices } from './src/shared/device/DeviceServices';
import { DeviceContext, SessionManagerContext } from './src/shared/session/contexts';
import type { SessionManager } from './src/shared/session/SessionManager';
import { fontAssets } from './src/shared/theme/fonts';
import { useSessionStore } from './src/store/useSessionStore';

interface AppProps {
  device: DeviceServices;
  sessionManager: SessionManager;
}

export function App({ device, sessionManager }: AppProps) {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const isRestoring = useSessionStore((state) => state.status === 'restoring');
  const isReady = (areFontsLoaded || fontError !== null) && !isRestoring;
  useIncomingLinks(device.links);

  useEffect(() => {
    void sessionManager.restoreSession();
    return () => sessionManager.suspend();
  }, [sessionManager]);

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <DeviceContext value={device}>
            <SessionManagerContext value={sessionManager}>
              <StatusBar style="light" />
              <DialogHost>{isReady && <RootNavigator />}</DialogHost>
              <ToastHost />
            </SessionManagerContext>
          </DeviceContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
