import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { lazy, Suspense } from 'react';
import { Platform } from 'react-native';

import { loadCanvasKit } from './preview/load-canvaskit';

// Each side imports modules that the other cannot evaluate, so both load lazily.
const DevApp = lazy(async () => {
  if (Platform.OS !== 'web') return import('./phone-app');
  await loadCanvasKit();
  return import('./preview/preview-app');
});

function DevRoot() {
  return (
    <Suspense>
      <DevApp />
    </Suspense>
  );
}

registerRootComponent(DevRoot);
