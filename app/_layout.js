import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { FailureScreen } from '../components/layout/FailureScreen';
import { RootNavigator } from '../components/layout/RootNavigator';
import { SheetHost } from '../components/layout/SheetHost';
import { ToastHost } from '../components/layout/ToastHost';
import { AppLockGate } from '../components/lock/AppLockGate';
import { FONT_ASSETS } from '../config/fonts';
import { EntitlementProvider } from '../contexts/EntitlementContext';
import { SheetProvider } from '../contexts/SheetContext';
import { ToastProvider } from '../contexts/ToastContext';
import { getErrorCode } from '../domain/AppError';
import { useLaunch } from '../hooks/useLaunch';
import { translate } from '../i18n';

SplashScreen.preventAutoHideAsync();

// A deep link opens above the tabs, so that "Back" leads to Home.
export const unstable_settings = { anchor: '(tabs)' };

export default function RootLayout() {
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <StatusBar style="auto" />
        <LaunchedApp />
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

function LaunchedApp() {
  const { isSettled, isLaunched, isRetrying, error, retry } = useLaunch(FONT_ASSETS);
  if (!isSettled) return null;
  if (!isLaunched) {
    const defaultValue = translate('recovery.messages.unexpected');
    return (
      <FailureScreen
        title={translate('recovery.title')}
        message={translate(`recovery.messages.${getErrorCode(error)}`, { defaultValue })}
        onRetry={retry}
        isRetrying={isRetrying}
      />
    );
  }
  return (
    <EntitlementProvider>
      <ToastProvider>
        <SheetProvider>
          <AppLockGate>
            <SheetHost>
              <RootNavigator />
            </SheetHost>
          </AppLockGate>
          <ToastHost />
        </SheetProvider>
      </ToastProvider>
    </EntitlementProvider>
  );
}

export function ErrorBoundary({ retry }) {
  useEffect(() => {
    SplashScreen.hide();
  }, []);
  return (
    <KeyboardProvider>
      <FailureScreen
        title={translate('crash.title')}
        message={translate('crash.message')}
        onRetry={retry}
      />
    </KeyboardProvider>
  );
}
