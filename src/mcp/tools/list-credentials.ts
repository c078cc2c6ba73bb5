import { z } from 'zod/v4';

import { listCredentials } from '@/db/repositories/credentials';
import { getSettings } from '@/db/repositories/settings';

import { defineTool, READ_ONLY } from './define-tool';

export const listCredentialsTool = defineTool({
  name: 'list_credentials',
  title: 'List credentials',
  description:
    'Lists the name, tags and expiry date of each credential that the user shares with assistants, never its value. The list is empty while Credential access is off in the app’s Settings.',
  annotations: READ_ONLY,
  inputSchema: z.strictObject({}),
  outputSchema: z.object({
    credentials: z.array(
      z.object({
        name: z.string(),
        tags: z.array(z.string()),
        expiresAt: z.string().nullable().describe('YYYY-MM-DD, or null if it does not expire.'),
      }),
    ),
  }),
  run: ({ database }) =>
    database.read(async (executor) => {
      const { aiCredentialAccessGlobal } = await getSettings(executor);
      const credentials = aiCredentialAccessGlobal ? await listCredentials(executor) : [];
      return { credentials: credentials.filter(({ aiAccess }) => aiAccess) };
    }),
});
