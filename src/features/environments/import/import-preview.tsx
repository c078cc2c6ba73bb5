import { useMemo, useState } from 'react';

import { planImport, type SkippedLine } from '@/domain/dotenv/plan-import';
import { formatCount } from '@/domain/format-count';
import { convertToVariableKey } from '@/domain/variables/convert-key';
import { usePaywall } from '@/features/billing/use-paywall';
import { importDotenv, type ImportSource } from '@/operations/dotenv/import-dotenv';
import { useOperationContext } from '@/operations/operation-context';
import type { EnvironmentContents } from '@/operations/variables/load-environments';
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
import { EntryRow, SkippedLineRow, type PreviewEntry } from './import-rows';
import { ImportSummary } from './import-summary';

interface ImportPreviewProps {
  environment: EnvironmentContents;
  source: ImportSource;
  onStartOver: () => void;
}

export function ImportPreview({ environment, source, onStartOver }: ImportPreviewProps) {
  const context = useOperationContext();
  const { runWithPaywall } = usePaywall();
  const [envGroupId, setEnvGroupId] = useState<string | null>(null);
  const [convertsKeys, setConvertsKeys] = useState(false);
  const [replacesChanged, setReplacesChanged] = useState(true);
  const [linksCredentials, setLinksCredentials] = useState(true);
  const [encryptionChoices, setEncryptionChoices] = useState<Record<string, boolean>>({});
  const plan = useMemo(
    () => planImport(source.parsed, source.savedEntries, { convertsKeys }),
    [source, convertsKeys],
  );

  const linkableEntries = plan.entries.map((entry): PreviewEntry => {
    const isSecret = encryptionChoices[entry.key] ?? entry.isSecret;
    const isLinkable = isSecret && !entry.replacesSecret && entry.status !== 'unchanged';
    return {
      ...entry,
      isSecret,
      credential: isLinkable ? source.credentialsByValue.get(entry.value) : undefined,
    };
  });
  const linkableCount = linkableEntries.filter(({ credential }) => credential).length;
  const entries = linksCredentials
    ? linkableEntries
    : linkableEntries.map((entry) => ({ ...entry, credential: undefined }));
  const newEntries = entries.filter(({ status }) => status === 'new');
  const changedEntries = entries.filter(({ status }) => status === 'changed');
  const replacedEntries = replacesChanged ? changedEntries : [];
  const importedEntries = [...newEntries, ...replacedEntries];
  const [convertibleKey] = plan.convertibleKeys;

  const sections: ListSection<PreviewEntry | SkippedLine>[] = [
    { key: 'skipped', title: 'Skipped', items: plan.skippedLines },
    { key: 'changed', title: 'Changed', items: replacedEntries },
    { key: 'new', title: 'New', items: newEntries },
    {
      key: 'unchanged',
      title: 'Already up to date',
      items: entries.filter(({ status }) => status === 'unchanged'),
    },
  ];

  async function saveEntries(): Promise<SaveResult> {
    const variables = importedEntries.map((entry) => ({
      ...entry,
      credentialId: entry.credential?.id,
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
      setEncryptionChoices({ ...encryptionChoices, [item.key]: !item.isSecret });
    return <EntryRow entry={item} onToggleEncryption={toggleEncryption} />;
  }

  const header = (
    <>
      <ImportSummary
        counts={{
          new: newEntries.length,
          changed: replacedEntries.length,
          secret: importedEntries.filter(({ isSecret }) => isSecret).length,
          skipped: plan.skippedLines.length,
        }}
      />
      <Section>
        <GroupField
          label="Add new keys to"
          groups={environment.groups}
          value={envGroupId}
          onChange={setEnvGroupId}
        />
        {changedEntries.length > 0 && (
          <SwitchRow
            title={`Replace ${formatCount(changedEntries.length, 'saved value')}`}
            value={replacesChanged}
            onChange={setReplacesChanged}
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
        {linkableCount > 0 && (
          <SwitchRow
            title="Link existing credentials"
            subtitle={`You already store ${linkableCount} of these secrets`}
            value={linksCredentials}
            onChange={setLinksCredentials}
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
