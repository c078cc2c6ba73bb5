import { useState } from 'react';

import { useDatabase } from '@/db/database-context';
import { createCustomService, updateCustomService } from '@/db/repositories/custom-services';
import {
  SERVICE_CATEGORIES,
  SERVICE_CATEGORY_LABELS,
  type CatalogService,
  type ServiceCategory,
} from '@/domain/catalog/catalog';
import { customServiceSchema } from '@/domain/records/catalog-service';
import { normalizeText } from '@/domain/search/normalize-text';
import { SelectRow, TextPrompt } from '@/ui';

export const CATEGORY_OPTIONS = SERVICE_CATEGORIES.map((category) => ({
  value: category,
  label: SERVICE_CATEGORY_LABELS[category],
}));

/** A draft with an `id` edits that custom service. */
export interface CustomServiceDraft {
  id?: string;
  name: string;
  category: ServiceCategory;
}

interface CustomServicePromptProps {
  draft: CustomServiceDraft;
  catalogServices: readonly CatalogService[];
  onCreate?: (service: CatalogService) => void;
  onClose: () => void;
}

export function CustomServicePrompt({
  draft,
  catalogServices,
  onCreate,
  onClose,
}: CustomServicePromptProps) {
  const database = useDatabase();
  const [category, setCategory] = useState(draft.category);
  const [usedNames] = useState(
    () =>
      new Set(
        catalogServices.filter(({ id }) => id !== draft.id).map(({ name }) => normalizeText(name)),
      ),
  );
  const nameSchema = customServiceSchema.shape.name.refine(
    (name) => !usedNames.has(normalizeText(name)),
    'The catalog already has a service with this name.',
  );

  async function saveService(name: string) {
    if (draft.id === undefined) {
      const service = await createCustomService(database, { name, category });
      onCreate?.(service);
    } else {
      await updateCustomService(database, draft.id, { name, category });
    }
  }

  return (
    <TextPrompt
      title="Custom service"
      label="Name"
      autoCapitalize="words"
      initialValue={draft.name}
      footnote={
        draft.id === undefined
          ? 'It joins your catalog, so any project can use it.'
          : 'It changes in every project that uses it.'
      }
      schema={nameSchema}
      onSave={saveService}
      onClose={onClose}
    >
      <SelectRow
        label="Category"
        options={CATEGORY_OPTIONS}
        value={category}
        onChange={setCategory}
      />
    </TextPrompt>
  );
}
