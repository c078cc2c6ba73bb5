import { z } from 'zod/v4';

import type { AppDependencies } from '@/platform/app-dependencies';

import type { SyncApi } from './sync-api';

const sessionSchema = z.object({ token: z.string(), accountId: z.string(), email: z.string() });

export type Session = z.infer<typeof sessionSchema>;

export async function loadSession({ secureStorage }: AppDependencies): Promise<Session | null> {
  const json = await secureStorage.getItem('session');
  return json === null ? null : sessionSchema.parse(JSON.parse(json));
}

export function saveSession({ secureStorage }: AppDependencies, session: Session): Promise<void> {
  return secureStorage.setItem('session', JSON.stringify(session));
}

/** Never rejects: the caller has discarded the token, which expires if the server is unreachable. */
export function revokeToken(api: SyncApi, token: string): Promise<void> {
  return api.deleteSession({ token }).catch(() => undefined);
}
