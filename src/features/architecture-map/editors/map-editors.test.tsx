import { act, screen, waitFor } from '@testing-library/react-native';

import { createConnection, listConnections } from '@/db/repositories/connections';
import { findInstance, listInstances, updateInstance } from '@/db/repositories/instances';

import { renderMap, tapMap } from '../../../../test/render-map';
import { pressAlertButton } from '../../../../test/system-controls';
import { enterText, pressButton, pressRadio } from '../../../../test/user-actions';

async function pickOption(rowName: RegExp, optionName: RegExp): Promise<void> {
  await pressButton(rowName);
  await pressRadio(optionName);
}

async function waitForMap(getPathname: () => string): Promise<void> {
  await waitFor(() => expect(getPathname()).toMatch(/^\/map\//));
}

describe('instance editor', () => {
  test('saves the name, host, region and service of the tapped instance', async () => {
    const { database, getPathname, api, projectServiceId } = await renderMap();

    await tapMap('api');
    await enterText('Name', 'gateway');
    await enterText('Host', 'api.example.com');
    await enterText('Region', 'fsn1');
    await pickOption(/^Service:/, /Vercel/);
    await pressButton('Save');
    await waitForMap(getPathname);

    expect(await findInstance(database, api.id)).toMatchObject({
      name: 'gateway',
      host: 'api.example.com',
      region: 'fsn1',
      projectServiceId,
    });
  });

  test('keeps a field that changed elsewhere while it was open', async () => {
    const { database, getPathname, api } = await renderMap();
    await tapMap('api');
    await enterText('Name', 'gateway');

    await act(() => updateInstance(database, api.id, { region: 'nbg1' }));
    await pressButton('Save');
    await waitForMap(getPathname);

    expect(await findInstance(database, api.id)).toMatchObject({ name: 'gateway', region: 'nbg1' });
  });

  test('names a new instance after its service', async () => {
    const { database, getPathname } = await renderMap();

    await pressButton('Add instance');
    await pickOption(/^Service:/, /Vercel/);
    await pressButton('Save');
    await waitForMap(getPathname);

    expect((await listInstances(database)).at(-1)?.name).toBe('Vercel');
  });

  test('requires a name', async () => {
    await renderMap();

    await pressButton('Add instance');
    await pressButton('Save');

    expect(await screen.findByText('Enter a name.')).toBeOnTheScreen();
  });

  test('counts the connections of an instance before it is deleted', async () => {
    await renderMap();
    await tapMap('api');

    await pressButton('Delete instance');

    expect(await pressAlertButton('Cancel')).toEqual({
      title: 'Delete api?',
      message: 'This also deletes 1 connection.',
    });
  });

  test('deletes an instance with its connections', async () => {
    const { database, getPathname } = await renderMap();
    await tapMap('api');

    await pressButton('Delete instance');
    await pressAlertButton('Delete');
    await waitForMap(getPathname);

    expect(await listConnections(database)).toEqual([]);
  });
});

describe('connection editor', () => {
  test('saves the label and direction of the tapped arrow', async () => {
    const { database, getPathname, web, api } = await renderMap();

    await tapMap('arrow');
    await enterText('Label', 'gRPC');
    await pressButton('Reverse direction');
    await pressButton('Save');
    await waitForMap(getPathname);

    expect(await listConnections(database)).toMatchObject([
      { label: 'gRPC', fromInstanceId: api.id, toInstanceId: web.id },
    ]);
  });

  test('refuses to connect an instance to itself', async () => {
    await renderMap();

    await tapMap('arrow');
    await pickOption(/^To:/, /^web/);
    await pressButton('Save');

    expect(await screen.findByText('An instance cannot connect to itself.')).toBeOnTheScreen();
  });

  test('refuses to duplicate another connection', async () => {
    const { database, web, db } = await renderMap();
    await tapMap('arrow');
    await act(() => createConnection(database, { fromInstanceId: web.id, toInstanceId: db.id }));

    await pickOption(/^To:/, /^db/);
    await pressButton('Save');

    expect(await screen.findByText('These instances are already connected.')).toBeOnTheScreen();
  });

  test('deletes a connection', async () => {
    const { database, getPathname } = await renderMap();

    await tapMap('arrow');
    await pressButton('Delete connection');
    await pressAlertButton('Delete');
    await waitForMap(getPathname);

    expect(await listConnections(database)).toEqual([]);
  });
});
