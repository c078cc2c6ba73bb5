import { useState } from 'react';

import { useQuery } from '@/db/use-query';
import { useCaptureProtection } from '@/features/lock/use-capture-protection';
import { pickDotenvText } from '@/operations/dotenv/read-dotenv-source';
import {
  loadEnvironmentDetail,
  type EnvironmentDetail,
} from '@/operations/variables/load-environments';
import { useDependencies } from '@/platform/dependencies-context';
import { EditorSheet, InputRow, QueryScreen, Row, Section, useEditorAction } from '@/ui';

import { ImportPreview } from './import-preview';
import { useImportSource } from './use-import-source';

export function ImportScreen({ environmentId }: { environmentId: string }) {
  const query = useQuery(loadEnvironmentDetail, environmentId);
  useCaptureProtection();
  return (
    <QueryScreen query={query} recordName="environment" isSheet>
      {(detail) => <ImportSteps detail={detail} />}
    </QueryScreen>
  );
}

function ImportSteps({ detail }: { detail: EnvironmentDetail }) {
  const { environment } = detail;
  const { source, previewText, clearSource } = useImportSource(environment.id);
  const [text, setText] = useState('');

  if (source) return <ImportPreview detail={detail} source={source} onStartOver={clearSource} />;
  return (
    <EditorSheet
      title="Import .env"
      saveLabel="Preview"
      hasUnsavedChanges={text !== ''}
      isSaveDisabled={text.trim() === ''}
      onSave={() => previewText(text).then(() => 'keep-open')}
    >
      <SourceButtons onText={previewText} />
      <Section
        footer={`You will see what changes in ${environment.name} before anything is saved.`}
      >
        <InputRow
          label="Or type it here"
          accessibilityLabel=".env text"
          kind="code"
          multiline
          placeholder={'PORT=3000\nAPI_KEY=…'}
          value={text}
          onChangeText={setText}
        />
      </Section>
    </EditorSheet>
  );
}

function SourceButtons({ onText }: { onText: (text: string) => Promise<void> }) {
  const { clipboard, filePicker } = useDependencies();
  const runEditorAction = useEditorAction();

  function previewFrom(readText: () => Promise<string | null>) {
    void runEditorAction(async () => {
      const text = await readText();
      if (text !== null) await onText(text);
      return 'keep-open';
    });
  }

  return (
    <Section>
      <Row
        title="Choose a file"
        subtitle="A .env file of up to 1 MB"
        icon="document"
        iconColor="blue"
        onPress={() => previewFrom(() => pickDotenvText(filePicker))}
      />
      <Row
        title="Paste"
        subtitle="From the clipboard"
        icon="paste"
        iconColor="indigo"
        onPress={() => previewFrom(() => clipboard.readText())}
      />
    </Section>
  );
}
