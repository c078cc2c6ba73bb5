import type { Cryptography } from '@/platform/cryptography/cryptography';

function createJsonResponse(data: unknown, init?: ResponseInit): Response {
  const headers = new Headers(init?.headers);
  headers.set('Content-Type', 'application/json');
  return new Response(JSON.stringify(data), { ...init, headers });
}

/** Supplies the two web APIs that the MCP SDK calls and React Native lacks. */
export function installWebApis(cryptography: Cryptography): void {
  Response.json ??= createJsonResponse;
  const globals: { crypto?: { randomUUID?: () => string } } = globalThis;
  globals.crypto ??= {};
  globals.crypto.randomUUID ??= () => cryptography.createUuid();
}
