export { LaunchRedirect as default } from '@/ui/navigation/launch-redirect';
