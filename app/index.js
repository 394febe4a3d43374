import { AppRegistry } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { name as appName } from './app.json';
import { App } from './src/App';
import { createNativeServices } from './src/platform/createNativeServices';
import { nativeMapService } from './src/platform/map/nativeMapService';
import { createAppRuntime } from './src/runtime';

// Android also runs this file with no screen, for a notification event, so the runtime is created here.
// babel.config.js replaces API_BASE_URL at bundle time.
const runtime = createAppRuntime(createNativeServices(process.env.API_BASE_URL, nativeMapService));

function Root() {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <App runtime={runtime} />
    </SafeAreaProvider>
  );
}

AppRegistry.registerComponent(appName, () => Root);
