import { router } from 'expo-router';
import { useEffect, useLayoutEffect } from 'react';

import { useOperationContext } from '@/operations/operation-context';
import { AppRoot } from '@/root/app-root';

import { previewControls } from '../controls/preview-controls';
import { PreviewStylesheet } from '../controls/preview-stylesheet';
import { DevMenu } from '../menu/dev-menu';
import { loadSampleData } from '../sample-data/load-sample-data';
import { deferAppearanceListeners } from './defer-appearance-listeners';
import { installFontScale } from './font-scale';
import { createPreviewDependencies } from './preview-dependencies';
import { readPreviewSettings } from './preview-settings';
import { injectReadFault } from './read-fault';
import { StandInOutcomes } from './stand-in-outcomes';

const settings = readPreviewSettings();
const dependencies = createPreviewDependencies(settings);
window.setPreviewFontScale = installFontScale();
deferAppearanceListeners();

function PreviewHandlePublisher() {
  const context = useOperationContext();
  // A layout effect runs before the effects that start the screens' queries.
  useLayoutEffect(() => {
    if (settings.readFault) injectReadFault(context.database, settings.readFault);
  }, [context]);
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
