export { WipeDataScreen as default } from '@/features/settings/wipe-data-screen';
