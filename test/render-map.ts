// Mocks the worklets runtime, which the gesture test utilities load.
import 'expo-router/testing-library';

import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';

import { createConnection } from '@/db/repositories/connections';
import { createInstance } from '@/db/repositories/instances';

import { createTestContext } from './create-test-context';
import { createTestStack } from './create-test-stack';
import { renderApp } from './render-app';

/** Screen positions on the map of `renderMap`, whose one column is centered. */
const MAP_POINTS = {
  web: { x: 195, y: 84 },
  arrow: { x: 195, y: 140 },
  api: { x: 195, y: 196 },
  db: { x: 195, y: 308 },
};

/** Opens a map with the instances web, api and db, and a connection from web to api. */
export async function renderMap() {
  const context = await createTestContext();
  const { database } = context;
  const stack = await createTestStack(database);
  const { projectId, environmentId } = stack;
  const web = await createInstance(database, { environmentId, name: 'web', region: 'iad1' });
  const api = await createInstance(database, { environmentId, name: 'api' });
  const db = await createInstance(database, { environmentId, name: 'db' });
  await createConnection(database, {
    fromInstanceId: web.id,
    toInstanceId: api.id,
    label: 'HTTPS',
  });

  // The map's scale follows the font scale, which the Jest preset sets to 2.
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 1 } });
  const app = await renderApp({ context, path: `/map/${projectId}` });
  await fireEvent(await screen.findByTestId('map-area'), 'layout', {
    nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 740 } },
  });
  return { ...app, ...stack, web, api, db };
}

export async function tapMap(name: keyof typeof MAP_POINTS): Promise<void> {
  const tap = createGestureController('map-tap');
  await act(async () => {
    tap.begin(MAP_POINTS[name]);
    tap.activate(MAP_POINTS[name]);
    tap.end(MAP_POINTS[name]);
  });
}
