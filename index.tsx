import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';

import { AppRoot } from '@/root/app-root';
import { createDeviceDependencies } from '@/root/device-dependencies';
import { deviceControls } from '@/ui/system-controls/device-controls';

const dependencies = createDeviceDependencies(Constants.expoConfig?.extra?.apiBaseUrl ?? null);

function App() {
  return <AppRoot dependencies={dependencies} controls={deviceControls} />;
}

registerRootComponent(App);
