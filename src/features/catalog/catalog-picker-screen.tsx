import { useMemo, useState } from 'react';

import { useDatabase } from '@/db/database-context';
import { listCatalogServices } from '@/db/repositories/custom-services';
import { attachServices, listProjectServices } from '@/db/repositories/project-services';
import { findProject } from '@/db/repositories/projects';
import type { SqlExecutor } from '@/db/sql-executor';
import { useQuery } from '@/db/use-query';
import type { CatalogService, ServiceCategory } from '@/domain/catalog/catalog';
import {
  createCatalogIndex,
  listNearMatches,
  searchCatalog,
} from '@/domain/catalog/search-catalog';
import {
  ChipRail,
  EditorSheet,
  GroupedList,
  NoResultsState,
  playSelectionHaptic,
  QueryScreen,
  Row,
  SearchField,
  Section,
} from '@/ui';

import { CatalogRow } from './catalog-row';
import {
  CATEGORY_OPTIONS,
  CustomServicePrompt,
  type CustomServiceDraft,
} from './custom-service-prompt';

const FILTER_OPTIONS = [{ value: undefined, label: 'All' }, ...CATEGORY_OPTIONS];

interface Catalog {
  projectId: string;
  services: CatalogService[];
  attachedIds: Set<string>;
}

async function loadCatalog(executor: SqlExecutor, projectId: string): Promise<Catalog | null> {
  if ((await findProject(executor, projectId)) === null) return null;
  const attachedServices = await listProjectServices(executor, { projectId });
  return {
    projectId,
    services: await listCatalogServices(executor),
    attachedIds: new Set(attachedServices.map(({ catalogServiceId }) => catalogServiceId)),
  };
}

function CatalogPicker({ projectId, services, attachedIds }: Catalog) {
  const database = useDatabase();
  const [searchText, setSearchText] = useState('');
  const [category, setCategory] = useState<ServiceCategory>();
  const [toggledIds, setToggledIds] = useState<string[]>([]);
  const [draft, setDraft] = useState<CustomServiceDraft | null>(null);
  const index = useMemo(() => createCatalogIndex(services), [services]);
  // A custom service can be deleted while it is selected.
  const selectedIds = toggledIds.filter((id) => services.some((service) => service.id === id));

  const matches = searchCatalog(index, searchText, category);
  const nearMatches = matches.length === 0 && !category ? listNearMatches(index, searchText) : [];

  function toggleService(id: string) {
    playSelectionHaptic();
    setToggledIds((ids) => (ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id]));
  }

  function selectCreatedService({ id }: CatalogService) {
    toggleService(id);
    setSearchText('');
    setCategory(undefined);
  }

  async function attachSelectedServices() {
    await attachServices(database, projectId, selectedIds);
  }

  return (
    <EditorSheet
      title="Add services"
      hasList
      saveLabel={selectedIds.length === 0 ? 'Add' : `Add ${selectedIds.length}`}
      isSaveDisabled={selectedIds.length === 0}
      hasUnsavedChanges={selectedIds.length > 0}
      onSave={attachSelectedServices}
    >
      <GroupedList
        header={
          <>
            <SearchField
              label="Search the catalog"
              placeholder="Postgres, AWS, Stripe…"
              value={searchText}
              onChangeText={setSearchText}
            />
            <ChipRail
              label="Category"
              options={FILTER_OPTIONS}
              value={category}
              onChange={setCategory}
            />
            <Section>
              <Row
                icon="add"
                iconColor="blue"
                title="Custom service"
                onPress={() => setDraft({ name: searchText.trim(), category: category ?? 'other' })}
              />
            </Section>
          </>
        }
        sections={[
          { key: 'services', items: matches },
          { key: 'near-matches', title: 'Did you mean', items: nearMatches },
        ]}
        getKey={({ id }) => id}
        renderItem={(service) => (
          <CatalogRow
            service={service}
            isAttached={attachedIds.has(service.id)}
            isSelected={selectedIds.includes(service.id)}
            onToggle={() => toggleService(service.id)}
            onEdit={() => setDraft(service)}
          />
        )}
        placeholder={
          <NoResultsState
            query={searchText}
            action={
              category && { label: 'Search all categories', onPress: () => setCategory(undefined) }
            }
          />
        }
      />
      {draft && (
        <CustomServicePrompt
          draft={draft}
          catalogServices={services}
          onCreate={selectCreatedService}
          onClose={() => setDraft(null)}
        />
      )}
    </EditorSheet>
  );
}

export function CatalogPickerScreen({ projectId }: { projectId: string }) {
  return (
    <QueryScreen query={useQuery(loadCatalog, projectId)} recordName="project" isSheet>
      {(catalog) => <CatalogPicker {...catalog} />}
    </QueryScreen>
  );
}
