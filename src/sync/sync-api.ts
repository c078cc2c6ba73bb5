import type { AxiosAdapter } from 'axios';
import { z } from 'zod/v4';

import type { components, operations } from './api-types.generated';
import { createHttpClient, type Authorization, type HttpDependencies } from './http-client';

type Schemas = components['schemas'];
export type PullQuery = operations['pullRecords']['parameters']['query'];

/** The part of `WebSocket` that the app uses. */
export interface EventSocket {
  addEventListener(type: 'message' | 'close', listener: () => void): void;
  close(): void;
}

/** Replaces axios's default adapter and the global `WebSocket`. */
export interface Transport {
  adapter?: AxiosAdapter;
  openSocket?: (url: string, protocols: string[]) => EventSocket;
}

// A 200 is checked before it moves the cursor or clears a marker, since a proxy can send one too.
// Each pulled record is checked on its own later, so that one bad record blocks nothing.
const pullResponseSchema = z.object({
  records: z.array(z.unknown()),
  cursor: z.int(),
  hasMore: z.boolean(),
  generation: z.int(),
}) satisfies z.ZodType<Omit<Schemas['PullResponse'], 'records'>>;
const pushResponseSchema = z.object({ appliedCount: z.int() }) satisfies z.ZodType<
  Schemas['PushResponse']
>;
const sessionSchema = z.object({ token: z.string(), accountId: z.string() }) satisfies z.ZodType<
  Schemas['Session']
>;

export type SyncApi = ReturnType<typeof createSyncApi>;

export function createSyncApi(dependencies: HttpDependencies, transport: Transport = {}) {
  const { adapter, openSocket = (url, protocols) => new WebSocket(url, protocols) } = transport;
  const sendRequest = createHttpClient(dependencies, adapter);

  return {
    async requestCode(data: Schemas['CodeRequest']): Promise<void> {
      await sendRequest({ method: 'POST', url: '/auth/code', data, expectedStatus: 204 });
    },

    async verifyCode(data: Schemas['VerifyRequest']): Promise<Schemas['Session']> {
      return sessionSchema.parse(
        await sendRequest({ method: 'POST', url: '/auth/verify', data, expectedStatus: 200 }),
      );
    },

    async deleteSession(authorization: Authorization): Promise<void> {
      await sendRequest({
        method: 'DELETE',
        url: '/auth/session',
        authorization,
        expectedStatus: 204,
      });
    },

    async deleteAccount(authorization: Authorization): Promise<void> {
      await sendRequest({ method: 'DELETE', url: '/account', authorization, expectedStatus: 204 });
    },

    async pullRecords(authorization: Authorization, params: PullQuery) {
      return pullResponseSchema.parse(
        await sendRequest({
          method: 'GET',
          url: '/sync',
          params,
          authorization,
          expectedStatus: 200,
        }),
      );
    },

    async pushRecords(authorization: Authorization, data: Schemas['PushRequest']) {
      return pushResponseSchema.parse(
        await sendRequest({
          method: 'POST',
          url: '/sync',
          data,
          authorization,
          expectedStatus: 200,
        }),
      );
    },

    async wipeRecords(authorization: Authorization, idempotencyKey: string): Promise<void> {
      const headers = {
        'Idempotency-Key': idempotencyKey,
      } satisfies operations['wipeRecords']['parameters']['header'];
      await sendRequest({
        method: 'DELETE',
        url: '/sync',
        headers,
        authorization,
        expectedStatus: 204,
      });
    },

    async uploadFile(
      authorization: Authorization,
      { sha256, bytes, generation }: { sha256: string; bytes: Uint8Array; generation: number },
    ): Promise<void> {
      await sendRequest({
        method: 'PUT',
        url: `/files/${sha256}`,
        params: { generation } satisfies operations['uploadFile']['parameters']['query'],
        headers: { 'Content-Type': 'application/octet-stream' },
        // Copied, because axios sends the whole buffer behind a view.
        data: new Uint8Array(bytes).buffer,
        authorization,
        expectedStatus: 204,
      });
    },

    async downloadFile(authorization: Authorization, sha256: string): Promise<Uint8Array> {
      const buffer = await sendRequest<ArrayBuffer>({
        method: 'GET',
        url: `/files/${sha256}`,
        responseType: 'arraybuffer',
        authorization,
        expectedStatus: 200,
      });
      return new Uint8Array(buffer);
    },

    /** The token is a subprotocol, which keeps it out of the URL and so out of access logs. */
    openEventSocket(token: string): EventSocket {
      const url = `${dependencies.apiBaseUrl?.replace(/^http/, 'ws').replace(/\/$/, '')}/sync/events`;
      return openSocket(url, ['stacktally.v1', `bearer.${token}`]);
    },
  };
}
