import { type PropsWithChildren, type ReactElement, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { OverlayHost } from './src/components/overlay/overlayStack';
import { ToastHost } from './src/components/overlay/toasts';
import { PrivacyCover } from './src/components/shell/PrivacyCover';
import { ThemeProvider } from './src/components/shell/ThemeProvider';
import { RootNavigator } from './src/navigation/RootNavigator';
import { showNotice } from './src/screens/flows/errorMessages';
import { LaunchGate } from './src/screens/LaunchGate';
import type { Services } from './src/services/services';
import { createAppRuntime } from './src/store/appRuntime';
import { AppContext } from './src/store/hooks';

/** `children` are views that the entry point's services need, such as the PDF WebView. */
export function App({
  services,
  children,
}: PropsWithChildren<{ services: Services }>): ReactElement {
  const [app] = useState(() => createAppRuntime(services, showNotice));
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <AppContext value={app}>
            <ThemeProvider>
              <LaunchGate>
                <PrivacyCover>
                  <OverlayHost>
                    <RootNavigator />
                  </OverlayHost>
                  <ToastHost />
                </PrivacyCover>
              </LaunchGate>
              {children}
            </ThemeProvider>
          </AppContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
