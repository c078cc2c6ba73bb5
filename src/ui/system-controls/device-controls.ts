import { DeviceAlert } from './device-alert';
import { DeviceDatePicker } from './device-date-picker';
import { DeviceHeader } from './device-header';
import { DeviceMenu } from './device-menu';
import { DeviceRootStack, DeviceTabs, DeviceTabStack } from './device-navigators';
import type { SystemControls } from './system-controls';

export const deviceControls: SystemControls = {
  RootStack: DeviceRootStack,
  Tabs: DeviceTabs,
  TabStack: DeviceTabStack,
  Header: DeviceHeader,
  Menu: DeviceMenu,
  DatePicker: DeviceDatePicker,
  Alert: DeviceAlert,
};
