import { indexById } from '../index-by-id';
import catalogEntries from './catalog.json';

export const SERVICE_CATEGORIES = [
  'language',
  'framework',
  'cloud',
  'database',
  'vps',
  'ai',
  'payments',
  'monitoring',
  'other',
] as const;

export type ServiceCategory = (typeof SERVICE_CATEGORIES)[number];

export const SERVICE_CATEGORY_LABELS: Record<ServiceCategory, string> = {
  language: 'Language',
  framework: 'Framework',
  cloud: 'Cloud',
  database: 'Database',
  vps: 'VPS',
  ai: 'AI',
  payments: 'Payments',
  monitoring: 'Monitoring',
  other: 'Other',
};

export interface CatalogService {
  /** A lower-case slug for a built-in service, a UUID for a custom one. Never changes. */
  id: string;
  name: string;
  category: ServiceCategory;
  iconKey: string | null;
  isCustom: boolean;
  /** Other names that find this service in a search. Only built-in services have them. */
  aliases?: readonly string[];
}

// TypeScript widens a JSON string to `string`; catalog.test.ts checks every category.
const BUILT_IN_SERVICES: readonly CatalogService[] = catalogEntries.map((entry) => ({
  ...entry,
  category: entry.category as ServiceCategory,
  iconKey: entry.id,
  isCustom: false,
}));

const BUILT_IN_SERVICES_BY_ID = indexById(BUILT_IN_SERVICES);

/** Returns the bundled services in alphabetical order of name. */
export function listBuiltInServices(): readonly CatalogService[] {
  return BUILT_IN_SERVICES;
}

export function findBuiltInService(id: string): CatalogService | undefined {
  return BUILT_IN_SERVICES_BY_ID.get(id);
}
