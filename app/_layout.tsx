export { RootLayout as default } from '@/ui/navigation/layouts';
export { ErrorBoundaryView as ErrorBoundary } from '@/ui';

export const unstable_settings = { anchor: '(tabs)' };
