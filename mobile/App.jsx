import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import './src/i18n';
import { QueryProvider } from './src/api/QueryProvider';
import { useAccountId } from './src/auth/session';
import { CrashBoundary } from './src/components/CrashBoundary';
import { Toasts } from './src/components/Toasts';
import { AppNavigator } from './src/navigation/AppNavigator';
import { RealtimeProvider } from './src/realtime/RealtimeProvider';
import { ThemeProvider } from './src/theme/ThemeProvider';

export function App() {
  const accountId = useAccountId();
  return (
    <GestureHandlerRootView style={styles.fill}>
      <SafeAreaProvider>
        <StatusBar barStyle="dark-content" />
        <ThemeProvider>
          <CrashBoundary>
            {/* Keyed, so that nothing of one account survives into the next. */}
            <QueryProvider key={accountId}>
              <RealtimeProvider>
                <AppNavigator />
              </RealtimeProvider>
            </QueryProvider>
          </CrashBoundary>
          <Toasts />
        </ThemeProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
