import assert from 'node:assert';

import { createEnvGroup, deleteEnvGroup } from '@/db/repositories/env-groups';
import { insertProject, listProjects } from '@/db/repositories/projects';
import { countQueuedRecords, listRejectedRecords } from '@/db/repositories/push-queue';
import { countQuarantinedRecords, quarantineRecord } from '@/db/repositories/quarantine';
import { createVariable, updateVariable } from '@/db/repositories/variables';

import {
  createDevicePair,
  createSharedStack,
  listAllRecords,
  syncInOrder,
} from '../../test/sync/sync-device';
import { retryQuarantinedRecords } from './pull-records';
import { toWireRecord, type WireRecord } from './wire-records';

const MINUTE_MS = 60_000;

describe('sync protocol rule 7: one bad record blocks nothing', () => {
  test('a refused record is reported and the rest is sent', async () => {
    const { account, deviceA, deviceB } = await createDevicePair();
    const refused = await insertProject(deviceA.database, { name: 'Refused' });
    await insertProject(deviceA.database, { name: 'Accepted' });
    account.refusedIds.add(refused.id);

    await syncInOrder(deviceA, deviceB);

    expect(await listProjects(deviceB.database)).toMatchObject([{ name: 'Accepted' }]);
    expect(await listRejectedRecords(deviceA.database)).toMatchObject([{ id: refused.id }]);
    expect(await countQueuedRecords(deviceA.database)).toBe(0);
  });

  test.each([
    ['an unknown type', (record: WireRecord) => ({ ...record, type: 'invoice' })],
    [
      'an unknown field',
      (record: WireRecord) => ({
        ...record,
        data: { ...('data' in record && record.data), color: 'red' },
      }),
    ],
  ])(
    'a pulled record with %s is quarantined and the rest is applied',
    async (_description, alter) => {
      const { account, deviceA, deviceB } = await createDevicePair();
      const { id } = await insertProject(deviceA.database, { name: 'Unreadable' });
      await insertProject(deviceA.database, { name: 'Readable' });
      const records = (await listAllRecords(deviceA.database)).map(toWireRecord);
      account.store(
        records.map((record) => (record.id === id ? (alter(record) as WireRecord) : record)),
      );

      await syncInOrder(deviceB);

      expect(await listProjects(deviceB.database)).toMatchObject([{ name: 'Readable' }]);
      expect(await countQuarantinedRecords(deviceB.database)).toBe(1);
    },
  );

  test('a child whose move is quarantined is not deleted with its previous parent', async () => {
    const { account, deviceA, deviceB, environmentId, envGroupId } = await createSharedStack();
    const { id } = await createVariable(deviceA.database, { envGroupId, key: 'PORT' });
    await syncInOrder(deviceA, deviceB);
    const group = await createEnvGroup(deviceA.database, { environmentId, name: 'moved' });
    await updateVariable(deviceA.database, id, { envGroupId: group.id });
    await deleteEnvGroup(deviceA.database, envGroupId);
    await syncInOrder(deviceA);
    const storedRecord = account.entries.get(id)?.record;
    assert(storedRecord?.deleted === false);
    Object.assign(storedRecord.data, { color: 'red' });
    deviceB.dependencies.clock.advance(MINUTE_MS);

    await syncInOrder(deviceB);

    expect(account.entries.get(id)?.record.deleted).toBe(false);
  });

  test('a record that an earlier app version quarantined is applied', async () => {
    const { deviceA, deviceB } = await createDevicePair();
    const { id } = await insertProject(deviceA.database, { name: 'Acme' });
    const [record] = (await listAllRecords(deviceA.database)).map(toWireRecord);
    await quarantineRecord(deviceB.database, { id, payload: JSON.stringify(record) });

    await deviceB.database.transaction(retryQuarantinedRecords);

    expect(await listProjects(deviceB.database)).toMatchObject([{ name: 'Acme' }]);
    expect(await countQuarantinedRecords(deviceB.database)).toBe(0);
  });
});
