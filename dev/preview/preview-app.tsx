import { router } from 'expo-router';
import { useEffect } from 'react';

import { useOperationContext } from '@/operations/operation-context';
import { AppRoot } from '@/root/app-root';

import { previewControls } from '../controls/preview-controls';
import { PreviewStylesheet } from '../controls/preview-stylesheet';
import { DevMenu } from '../menu/dev-menu';
import { loadSampleData } from '../sample-data/load-sample-data';
import { createPreviewDependencies } from './preview-dependencies';
import { readPreviewSettings } from './preview-settings';
import { StandInOutcomes } from './stand-in-outcomes';

const settings = readPreviewSettings();
const dependencies = createPreviewDependencies(settings);

function PreviewHandlePublisher() {
  const context = useOperationContext();
  useEffect(() => {
    window.preview = {
      context,
      dependencies,
      loadSampleData: () => loadSampleData(context, dependencies.billing),
      navigate: (path) => router.navigate(path),
    };
  }, [context]);
  return null;
}

export default function PreviewApp() {
  return (
    <>
      <PreviewStylesheet />
      <AppRoot dependencies={dependencies} controls={previewControls}>
        <PreviewHandlePublisher />
        {!settings.isDevMenuHidden && (
          <DevMenu billing={dependencies.billing}>
            <StandInOutcomes dependencies={dependencies} />
          </DevMenu>
        )}
      </AppRoot>
    </>
  );
}
