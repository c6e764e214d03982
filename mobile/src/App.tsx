import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ThemeProvider } from './components/ui/theme/ThemeProvider';
import { useAppFonts } from './hooks/use-app-fonts';
import { SessionGate } from './navigation/SessionGate';
import type { Services } from './services/services';
import { ServicesContext } from './services/services-context';

export function App({ services }: { services: Services }): ReactNode {
  const areFontsReady = useAppFonts();
  if (!areFontsReady) return null;

  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <KeyboardProvider>
            <ThemeProvider>
              <SessionGate />
            </ThemeProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}
