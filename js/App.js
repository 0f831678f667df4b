import {useEffect} from 'react';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {initialWindowMetrics, SafeAreaProvider} from 'react-native-safe-area-context';
import {DialogHost} from './components/DialogHost';
import {AppContext} from './hooks/useApp';
import {useDeviceEvents} from './hooks/useDeviceEvents';
import {AppNavigator} from './navigation/AppNavigator';
import {LockGate} from './screens/lock/LockGate';
import {AppErrorBoundary} from './screens/recovery/AppErrorBoundary';
import {createAppStore} from './store/createAppStore';
import {ThemeProvider} from './theme/ThemeProvider';

// Android can remount App in a running process. A second store would overwrite the commits of the first.
const appsByServices = new WeakMap();

function getApp(services) {
  if (!appsByServices.has(services)) {
    appsByServices.set(services, {services, ...createAppStore(services)});
  }
  return appsByServices.get(services);
}

function AppContent() {
  useDeviceEvents();
  return (
    <AppErrorBoundary>
      <LockGate>
        <DialogHost>
          <AppNavigator />
        </DialogHost>
      </LockGate>
    </AppErrorBoundary>
  );
}

/** `services` holds everything that touches the device. docs/architecture.md lists them. */
export function App({services}) {
  const app = getApp(services);

  useEffect(() => {
    app.actions.startApp();
  }, [app]);

  return (
    <AppContext value={app}>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <ThemeProvider>
            <AppContent />
          </ThemeProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </AppContext>
  );
}
