// Bundled by create-phone-runtime.ts, so that all of this runs with only a phone's globals.
export { openDatabase } from '@/db/open-database';
export { createRouter } from '@/mcp/create-router';
export { startHttpServer } from '@/mcp/http/http-server';
export { issuePairingToken } from '@/mcp/pairing/issue-pairing-token';
