export { PairedClientsScreen as default } from '@/features/mcp-settings/paired-clients-screen';
