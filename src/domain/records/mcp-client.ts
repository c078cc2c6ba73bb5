import { createNameSchema } from './fields';

export const mcpClientLabelSchema = createNameSchema();

export interface McpClient {
  id: string;
  label: string;
  tokenHash: string;
  pairedAt: number;
  lastSeenAt: number;
  revoked: boolean;
}

export interface PairingToken {
  tokenHash: string;
  expiresAt: number;
  used: boolean;
}
