import { z } from 'zod/v4';

/** The parser family that will read an exported file. Families disagree about escapes. */
export const dotenvTargetSchema = z.enum([
  'standard',
  'node',
  'node-expand',
  'compose',
  'python',
  'shell',
]);

export type DotenvTarget = z.infer<typeof dotenvTargetSchema>;
