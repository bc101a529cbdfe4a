// The providers and the navigator.
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { CrashGuard } from './src/components/CrashGuard';
import { Toast } from './src/components/Toast';
import { DataProvider } from './src/contexts/DataContext';
import { ThemeProvider } from './src/contexts/ThemeContext';
import { ToastProvider } from './src/contexts/ToastContext';
import { Navigator } from './src/navigation';

export default function App() {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <DataProvider>
          <ThemeProvider>
            <ToastProvider>
              <CrashGuard>
                <Navigator />
              </CrashGuard>
              <Toast />
            </ToastProvider>
          </ThemeProvider>
        </DataProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
