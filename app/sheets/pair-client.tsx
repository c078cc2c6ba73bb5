export { PairClientScreen as default } from '@/features/mcp-settings/pair-client-screen';
