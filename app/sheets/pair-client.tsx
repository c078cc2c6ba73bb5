export { PairClientSheet as default } from '@/features/mcp-settings/pair-client-sheet';
