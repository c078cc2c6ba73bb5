import { createContext, runInContext } from 'node:vm';

import { buildSync, type BuildOptions } from 'esbuild';

import type * as PhoneRuntime from './phone-runtime-entry';

// Installs React Native's fetch classes and Expo's URL, and removes built-ins that Hermes may lack.
const SETUP_SCRIPT = `
  import 'whatwg-fetch';
  import { URL, URLSearchParams } from 'whatwg-url-minimum';
  Object.assign(globalThis, { URL, URLSearchParams, self: globalThis, window: globalThis });
  for (const name of ['toSorted', 'toReversed', 'toSpliced']) delete Array.prototype[name];
  for (const name of ['WebAssembly', 'Iterator', 'FinalizationRegistry']) delete globalThis[name];
  delete Object.groupBy;
  delete Map.groupBy;
  delete Promise.withResolvers;
`;

function buildScript(options: BuildOptions): string {
  const { outputFiles } = buildSync({
    ...options,
    bundle: true,
    platform: 'browser',
    write: false,
  });
  return outputFiles.map(({ text }) => text).join('');
}

/** Loads the server into a realm without Buffer, process, crypto, streams or Response.json. */
export function createPhoneRuntime(): typeof PhoneRuntime {
  const realm = createContext({
    AbortController,
    TextDecoder,
    TextEncoder,
    atob,
    btoa,
    clearTimeout,
    console,
    performance,
    queueMicrotask,
    setTimeout,
  });
  runInContext(buildScript({ stdin: { contents: SETUP_SCRIPT, resolveDir: __dirname } }), realm);
  const entryPoints = [`${__dirname}/phone-runtime-entry.ts`];
  runInContext(
    buildScript({ entryPoints, globalName: 'runtime', tsconfig: 'tsconfig.json' }),
    realm,
  );
  return realm.runtime;
}
