import type { SystemControls } from '@/ui/system-controls/system-controls';

import { PreviewAlert } from './preview-alert';
import { PreviewDatePicker } from './preview-date-picker';
import { PreviewHeader } from './preview-header';
import { PreviewMenu } from './preview-menu';
import { PreviewRootStack, PreviewTabStack } from './preview-stacks';
import { PreviewTabs } from './preview-tabs';

/** Browser stand-ins for the controls that only a phone's system can draw. */
export const previewControls: SystemControls = {
  RootStack: PreviewRootStack,
  Tabs: PreviewTabs,
  TabStack: PreviewTabStack,
  Header: PreviewHeader,
  Menu: PreviewMenu,
  DatePicker: PreviewDatePicker,
  Alert: PreviewAlert,
};
