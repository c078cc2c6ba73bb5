import { act, screen } from '@testing-library/react-native';

import { listConnections } from '@/db/repositories/connections';
import { deleteInstance } from '@/db/repositories/instances';
import { deleteProject } from '@/db/repositories/projects';

import { createStackContext } from '../../../test/create-test-stack';
import { renderApp } from '../../../test/render-app';
import { renderMap, tapMap } from '../../../test/render-map';
import { pressButton, pressRadio } from '../../../test/user-actions';

const SOURCE_HINT = 'Tap the instance to connect from';

describe('architecture map', () => {
  test('opens from the project, and creates instances from its services', async () => {
    const { context, projectId } = await createStackContext();
    await renderApp({ context, path: `/projects/${projectId}` });

    await pressButton(/Map your architecture/);
    await pressButton('Create from 1 service');
    await pressButton('Show as list');

    expect(await screen.findByRole('button', { name: 'Vercel' })).toBeOnTheScreen();
  });

  test('describes the canvas to screen readers', async () => {
    await renderMap();

    expect(
      screen.getByLabelText(/^Architecture map: 3 instances, 1 connection\./),
    ).toBeOnTheScreen();
  });

  test('reads each connection in the list', async () => {
    await renderMap();

    await pressButton('Show as list');

    expect(
      await screen.findByRole('button', { name: /web to api.*HTTPS · production/ }),
    ).toBeOnTheScreen();
  });

  test('says when the project is deleted while it is open', async () => {
    const { database, projectId } = await renderMap();

    await act(() => deleteProject(database, projectId));

    expect(await screen.findByText('This project is gone')).toBeOnTheScreen();
  });
});

describe('connect mode', () => {
  test('connects the first instance tapped to the second', async () => {
    const { database, api, db } = await renderMap();

    await pressButton('Connect');
    await tapMap('api');
    expect(screen.getByText('Tap the instance that api connects to')).toBeOnTheScreen();
    await tapMap('db');

    expect(await listConnections(database)).toContainEqual(
      expect.objectContaining({ fromInstanceId: api.id, toInstanceId: db.id }),
    );
  });

  test('connects instances from the list', async () => {
    await renderMap();

    await pressButton('Show as list');
    await pressButton('Connect');
    await pressRadio('db');
    await pressRadio('api');

    expect(await screen.findByText('db to api')).toBeOnTheScreen();
  });

  test('deselects the source instead of connecting it to itself', async () => {
    const { database } = await renderMap();

    await pressButton('Connect');
    await tapMap('db');
    expect(screen.queryByText(SOURCE_HINT)).not.toBeOnTheScreen();
    await tapMap('db');

    expect(screen.getByText(SOURCE_HINT)).toBeOnTheScreen();
    expect(await listConnections(database)).toHaveLength(1);
  });

  test('refuses a duplicate connection', async () => {
    await renderMap();

    await pressButton('Connect');
    await tapMap('web');
    await tapMap('api');

    expect(await screen.findByText('These instances are already connected.')).toBeOnTheScreen();
  });

  test('asks for a new source when the selected one is deleted', async () => {
    const { database, db } = await renderMap();
    await pressButton('Connect');
    await tapMap('db');
    await screen.findByText('Tap the instance that db connects to');

    await act(() => deleteInstance(database, db.id));

    expect(await screen.findByText(SOURCE_HINT)).toBeOnTheScreen();
  });
});
