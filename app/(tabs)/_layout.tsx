export { TabsLayout as default } from '@/ui/navigation/layouts';

export const unstable_settings = { anchor: 'projects' };
