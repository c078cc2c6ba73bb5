import { createRequiredContext } from '@/platform/required-context';

import type { Database } from './database';

export const [DatabaseContext, useDatabase] = createRequiredContext<Database>('DatabaseContext');
