import { after, before } from 'node:test';
import type { Tier, Value } from '@rowlark/core';
import { startTestServer, type TestServer } from '../support/testServer';
import { createDevice, type Device } from './device';
import { createMovableClock } from './movableClock';

/** For a test file: the real server on a clock that the tests move. */
export function setUpWorld() {
  const { now, pass } = createMovableClock();
  const world = { server: undefined as unknown as TestServer, now, pass, twoDevices };
  before(async () => void (world.server = await startTestServer({ now })));
  after(() => world.server.close());

  /** A phone and a tablet that have both pulled one class of books. */
  async function twoDevices(rows: Value[][] = [['Dune', 412]], tier: Tier = 't99') {
    const account = await world.server.createAccount(tier);
    const {
      id: classId,
      ids,
      objectIds,
    } = await account.api.createClass('Books', { Title: 'string', Pages: 'integer' }, rows);
    const [phone, tablet] = [
      await createDevice(world.server.backend, account, now),
      await createDevice(world.server.backend, account, now),
    ];
    const syncBoth = async () => {
      for (const device of [phone, tablet, phone]) await device.sync();
    };
    await syncBoth();
    const dune = objectIds[0]!;
    return {
      account,
      classId,
      ids,
      objectIds,
      dune,
      phone,
      tablet,
      syncBoth,
      add: (device: Device, ...titles: string[]) =>
        device.store.save({ objects: titles.map((title) => ({ classId, values: { [ids.Title]: title } })) }),
      setPages: (device: Device, pages: Value) =>
        device.store.save({ objects: [{ id: dune, values: { [ids.Pages]: pages } }] }),
      /** What each device shows once both have synced. */
      async rowsOnBoth() {
        await syncBoth();
        return [phone.rows(classId), tablet.rows(classId)];
      },
    };
  }

  return world;
}

export const numbered = (count: number) => Array.from({ length: count }, (_, i) => [`Book ${i}`, i]);

export const twice = <T>(value: T) => [value, value];

export const notSavedOn = ({ store }: Device) =>
  store.snapshot().notSaved.map(({ kind, reason, records }) => [kind, reason, records.length]);
