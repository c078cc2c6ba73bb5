import { useState } from 'react';

import { useQuery } from '@/db/use-query';
import { dotenvTargetSchema } from '@/domain/dotenv/dotenv-target';
import { formatCount } from '@/domain/format-count';
import {
  loadProjectEnvironments,
  type EnvironmentContents,
} from '@/operations/variables/load-environments';
import { Button, EmptyState, QueryScreen, Row, Section, SelectRow, Sheet } from '@/ui';

import { getEnvironmentAppearance, getEnvironmentTitle } from '../environment-appearance';
import { ExportProblems } from './export-problems';
import { FilePreview } from './file-preview';
import { TARGET_LABELS } from './target-labels';
import { TargetQuestion } from './target-question';
import { useExport } from './use-export';

const TITLE = 'Export .env';

interface ExportScreenProps {
  projectId: string;
  environmentId?: string;
}

export function ExportScreen(props: ExportScreenProps) {
  const query = useQuery(loadProjectEnvironments, props.projectId);
  return (
    <QueryScreen query={query} recordName="project" isSheet>
      {(environments) => <ExportSheet {...props} environments={environments} />}
    </QueryScreen>
  );
}

function ExportSheet(props: ExportScreenProps & { environments: EnvironmentContents[] }) {
  const { environments } = props;
  const [selectedId, setSelectedId] = useState(props.environmentId);
  const { target, setTarget, result, ...exporter } = useExport(props.projectId);
  const selected =
    environments.find(({ id }) => id === selectedId) ??
    environments.find(({ variables }) => variables.length > 0);
  const dependentKeys = result && 'dependentKeys' in result ? result.dependentKeys : null;

  if (!selected) {
    return (
      <Sheet title={TITLE}>
        <EmptyState
          icon="document"
          title="Nothing to export yet"
          message="Add variables to one of this project’s environments first."
        />
      </Sheet>
    );
  }

  function selectEnvironment(environmentId: string) {
    setSelectedId(environmentId);
    exporter.clearResult();
  }

  const exportButton = (
    <Button
      label={`Export ${selected.name}`}
      icon="share"
      isBusy={exporter.isExporting}
      isDisabled={selected.variables.length === 0 || (dependentKeys !== null && target === null)}
      onPress={() => exporter.startExport(selected.id)}
    />
  );

  return (
    <Sheet title={TITLE} errorMessage={exporter.errorMessage} footer={exportButton}>
      {result && <ExportProblems result={result} />}
      {dependentKeys && (
        <TargetQuestion dependentKeys={dependentKeys} value={target} onChange={setTarget} />
      )}
      <Section title="Environment">
        {environments.map(({ id, name, variables }) => (
          <Row
            key={id}
            title={getEnvironmentTitle(name)}
            subtitle={describeContents(variables)}
            {...getEnvironmentAppearance(name)}
            selectionRole="radio"
            isSelected={id === selected.id}
            onPress={() => selectEnvironment(id)}
          />
        ))}
      </Section>
      {!dependentKeys && target !== null && (
        <Section footer="Applies to values with quotes, backslashes, $ or line breaks.">
          <SelectRow
            label="Read by"
            options={dotenvTargetSchema.options.map((value) => ({
              value,
              label: TARGET_LABELS[value].title,
            }))}
            value={target}
            onChange={setTarget}
          />
        </Section>
      )}
      {selected.variables.length > 0 && <FilePreview variables={selected.variables} />}
    </Sheet>
  );
}

function describeContents(variables: EnvironmentContents['variables']): string {
  if (variables.length === 0) return 'No variables';
  const encryptedCount = variables.filter(({ credentialId }) => credentialId !== null).length;
  const total = formatCount(variables.length, 'variable');
  return encryptedCount === 0 ? total : `${total} · ${encryptedCount} encrypted`;
}
