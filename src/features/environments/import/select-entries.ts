import { createCatalogIndex } from '@/domain/catalog/search-catalog';
import type { ImportEntry, ImportPlan } from '@/domain/dotenv/plan-import';
import type { ProjectService } from '@/domain/records/project-service';
import { findKeyService } from '@/domain/variables/find-key-service';
import type { ImportSource } from '@/operations/dotenv/import-dotenv';

export interface PreviewEntry extends ImportEntry {
  /** The existing credential that the variable will link to. */
  credential?: { id: string; name: string };
  /** The service that a new variable will belong to. */
  service?: ProjectService;
}

export interface ImportOptions {
  replacesChanged: boolean;
  linksCredentials: boolean;
  linksServices: boolean;
  /** Omits the secrets that exceed the free limit. */
  skipsExcess: boolean;
  /** Overrides `isSecret`, by key. */
  encryptionChoices: Record<string, boolean>;
}

/** Maps each new key of `plan` to the one of `services` that it names. */
export function matchServices(plan: ImportPlan, services: readonly ProjectService[]) {
  const index = createCatalogIndex(services.map(({ catalogService }) => catalogService));
  const servicesByKey = new Map<string, ProjectService>();
  for (const { key } of plan.entries.filter(({ status }) => status === 'new')) {
    const match = findKeyService(index, key);
    const service = services.find(({ catalogServiceId }) => catalogServiceId === match?.id);
    if (service) servicesByKey.set(key, service);
  }
  return servicesByKey;
}

interface SelectionInput {
  plan: ImportPlan;
  credentialsByValue: ImportSource['credentialsByValue'];
  servicesByKey: ReadonlyMap<string, ProjectService>;
  remainingCredentialCount: number;
}

/** Applies the preview's `options` to the entries of `input.plan`. */
export function selectEntries(input: SelectionInput, options: ImportOptions) {
  let linkableCount = 0;
  const entries = input.plan.entries.map((entry): PreviewEntry => {
    const isSecret = options.encryptionChoices[entry.key] ?? entry.isSecret;
    const isLinkable = isSecret && !entry.replacesSecret && entry.status !== 'unchanged';
    const credential = isLinkable ? input.credentialsByValue.get(entry.value) : undefined;
    if (credential) linkableCount += 1;
    return {
      ...entry,
      isSecret,
      credential: options.linksCredentials ? credential : undefined,
      service: options.linksServices ? input.servicesByKey.get(entry.key) : undefined,
    };
  });

  const requestedEntries = entries.filter(
    ({ status }) => status === 'new' || (status === 'changed' && options.replacesChanged),
  );
  const excessEntries = requestedEntries
    .filter(
      ({ isSecret, credential, replacesSecret }) => isSecret && !credential && !replacesSecret,
    )
    .slice(input.remainingCredentialCount);
  const omittedEntries = new Set(options.skipsExcess ? excessEntries : []);

  return {
    importedEntries: requestedEntries.filter((entry) => !omittedEntries.has(entry)),
    omittedEntries: [...omittedEntries],
    unchangedEntries: entries.filter(({ status }) => status === 'unchanged'),
    changedCount: entries.filter(({ status }) => status === 'changed').length,
    excessCount: excessEntries.length,
    linkableCount,
  };
}
