import { z } from 'zod/v4';

export const settingsSchema = z.object({
  lockCredentials: z.boolean(),
  aiCredentialAccessGlobal: z.boolean(),
  syncEnabled: z.boolean(),
  mcpEnabled: z.boolean(),
  mcpPort: z.int().min(0).max(65_535),
  entitlement: z.enum(['free', 'pro']),
});

export type Settings = z.output<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  lockCredentials: false,
  aiCredentialAccessGlobal: false,
  syncEnabled: false,
  mcpEnabled: false,
  mcpPort: 8765,
  entitlement: 'free',
};
