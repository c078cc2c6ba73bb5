import Constants from 'expo-constants';

import { AppRoot } from '@/root/app-root';
import { createDeviceDependencies } from '@/root/device-dependencies';
import { deviceControls } from '@/ui/system-controls/device-controls';

import { FakeBilling } from './fakes/fake-billing';
import { DevMenu } from './menu/dev-menu';

// The development server runs on the computer that serves this bundle.
const [bundlerHost] = (Constants.expoConfig?.hostUri ?? 'localhost').split(':');
const billing = new FakeBilling();
const dependencies = { ...createDeviceDependencies(`http://${bundlerHost}:8080`), billing };

export default function PhoneApp() {
  return (
    <AppRoot dependencies={dependencies} controls={deviceControls}>
      <DevMenu billing={billing} />
    </AppRoot>
  );
}
