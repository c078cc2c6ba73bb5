import { useMemo, useState } from 'react';

import { getRemainingCount } from '@/db/repositories/free-tier';
import { useQuery } from '@/db/use-query';
import { planImport, type SkippedLine } from '@/domain/dotenv/plan-import';
import { formatCount } from '@/domain/format-count';
import { FREE_TIER_LIMITS } from '@/domain/free-tier';
import { convertToVariableKey } from '@/domain/variables/convert-key';
import { usePaywall } from '@/features/billing/use-paywall';
import { importDotenv, type ImportSource } from '@/operations/dotenv/import-dotenv';
import { useOperationContext } from '@/operations/operation-context';
import type { EnvironmentDetail } from '@/operations/variables/load-environments';
import {
  Button,
  EditorSheet,
  GroupedList,
  Section,
  showToast,
  SwitchRow,
  type ListSection,
  type SaveResult,
} from '@/ui';

import { GroupField } from '../group-field';
import { EntryRow, SkippedLineRow } from './import-rows';
import { ImportSummary } from './import-summary';
import {
  matchServices,
  selectEntries,
  type ImportOptions,
  type PreviewEntry,
} from './select-entries';

const DEFAULT_OPTIONS: ImportOptions = {
  replacesChanged: true,
  linksCredentials: true,
  linksServices: true,
  skipsExcess: false,
  encryptionChoices: {},
};

interface ImportPreviewProps {
  detail: EnvironmentDetail;
  source: ImportSource;
  onStartOver: () => void;
}

export function ImportPreview({ detail, source, onStartOver }: ImportPreviewProps) {
  const { environment, services } = detail;
  const context = useOperationContext();
  const { runWithPaywall } = usePaywall();
  const remainingQuery = useQuery(getRemainingCount, 'credentials');
  const [envGroupId, setEnvGroupId] = useState<string | null>(null);
  const [convertsKeys, setConvertsKeys] = useState(false);
  const [options, setOptions] = useState(DEFAULT_OPTIONS);
  const changeOptions = (changes: Partial<ImportOptions>) => setOptions({ ...options, ...changes });
  const plan = useMemo(
    () => planImport(source.parsed, source.savedEntries, { convertsKeys }),
    [source, convertsKeys],
  );
  const servicesByKey = useMemo(() => matchServices(plan, services), [plan, services]);

  const selection = selectEntries(
    {
      plan,
      credentialsByValue: source.credentialsByValue,
      servicesByKey,
      remainingCredentialCount:
        remainingQuery.status === 'success' ? remainingQuery.data : Infinity,
    },
    options,
  );
  const { importedEntries, changedCount, excessCount, linkableCount } = selection;
  const newEntries = importedEntries.filter(({ status }) => status === 'new');
  const replacedEntries = importedEntries.filter(({ status }) => status === 'changed');
  const skippedLines = [
    ...plan.skippedLines,
    ...selection.omittedEntries.map(({ lineNumber, sourceKey }): SkippedLine => ({
      lineNumber,
      key: sourceKey,
      reason: 'free-limit',
    })),
  ];
  const [convertibleKey] = plan.convertibleKeys;
  const [[matchedKey, matchedService] = []] = servicesByKey;

  const sections: ListSection<PreviewEntry | SkippedLine>[] = [
    { key: 'skipped', title: 'Skipped', items: skippedLines },
    { key: 'changed', title: 'Changed', items: replacedEntries },
    { key: 'new', title: 'New', items: newEntries },
    { key: 'unchanged', title: 'Already up to date', items: selection.unchangedEntries },
  ];

  async function saveEntries(): Promise<SaveResult> {
    const variables = importedEntries.map((entry) => ({
      ...entry,
      credentialId: entry.credential?.id,
      projectServiceId: entry.service?.id,
    }));
    const { isCompleted } = await runWithPaywall(() =>
      importDotenv(context, { environmentId: environment.id, envGroupId, variables }),
    );
    if (!isCompleted) return 'keep-open';
    showToast(`Imported ${formatCount(variables.length, 'variable')}.`);
  }

  function renderItem(item: PreviewEntry | SkippedLine) {
    if ('reason' in item) return <SkippedLineRow line={item} />;
    const toggleEncryption = () =>
      changeOptions({
        encryptionChoices: { ...options.encryptionChoices, [item.key]: !item.isSecret },
      });
    return <EntryRow entry={item} onToggleEncryption={toggleEncryption} />;
  }

  const header = (
    <>
      <ImportSummary
        counts={{
          new: newEntries.length,
          changed: replacedEntries.length,
          secret: importedEntries.filter(({ isSecret }) => isSecret).length,
          skipped: skippedLines.length,
        }}
      />
      {excessCount > 0 && (
        <Section
          footer={`The free plan holds ${FREE_TIER_LIMITS.credentials} credentials, and each secret takes one. Importing them all needs Pro.`}
        >
          <SwitchRow
            title={`Skip ${formatCount(excessCount, 'secret')}`}
            subtitle="Import the rest on the free plan"
            value={options.skipsExcess}
            onChange={(skipsExcess) => changeOptions({ skipsExcess })}
          />
        </Section>
      )}
      <Section>
        <GroupField
          label="Add new keys to"
          groups={environment.groups}
          value={envGroupId}
          onChange={setEnvGroupId}
        />
        {changedCount > 0 && (
          <SwitchRow
            title={`Replace ${formatCount(changedCount, 'saved value')}`}
            value={options.replacesChanged}
            onChange={(replacesChanged) => changeOptions({ replacesChanged })}
          />
        )}
        {convertibleKey !== undefined && (
          <SwitchRow
            title={`Convert ${formatCount(plan.convertibleKeys.length, 'key')}`}
            subtitle={`${convertibleKey} becomes ${convertToVariableKey(convertibleKey)}`}
            value={convertsKeys}
            onChange={setConvertsKeys}
          />
        )}
        {matchedService && (
          <SwitchRow
            title={`Match ${formatCount(servicesByKey.size, 'key')} to services`}
            subtitle={`${matchedKey} goes with ${matchedService.catalogService.name}`}
            value={options.linksServices}
            onChange={(linksServices) => changeOptions({ linksServices })}
          />
        )}
        {linkableCount > 0 && (
          <SwitchRow
            title="Link existing credentials"
            subtitle={`You already store ${linkableCount} of these secrets`}
            value={options.linksCredentials}
            onChange={(linksCredentials) => changeOptions({ linksCredentials })}
          />
        )}
      </Section>
    </>
  );

  return (
    <EditorSheet
      title={`Import to ${environment.name}`}
      saveLabel="Import"
      hasList
      hasUnsavedChanges={importedEntries.length > 0}
      isSaveDisabled={importedEntries.length === 0}
      onSave={saveEntries}
    >
      <GroupedList
        header={header}
        sections={sections}
        getKey={({ lineNumber }) => String(lineNumber)}
        renderItem={renderItem}
        footer={<Button label="Start over" variant="plain" onPress={onStartOver} />}
      />
    </EditorSheet>
  );
}
