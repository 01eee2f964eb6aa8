import type { PropertyType, Tier, Value } from '@rowlark/core';
import { createMemoryServer } from '../memoryBackend';
import { createManualClock, openFeedDevice } from './feedDevice';
import type { createTestDatabases } from './sqlite';

/** One class on the in-memory server, and a device that is ready to poll into it. */
export async function createFeedScene<Name extends string>(
  types: Record<Name, PropertyType>,
  rows: Value[][] = [],
  tier: Tier = 't9999',
) {
  const clock = createManualClock();
  const server = createMemoryServer({ now: clock.now });
  const account = await server.createAccount(tier);
  const { id: classId, ids } = await account.api.createClass('Readings', types, rows);
  const openDevice = (databases?: ReturnType<typeof createTestDatabases>) =>
    openFeedDevice(server.backend, account, classId, clock, databases);
  return { clock, server, account, classId, ids, openDevice, device: await openDevice() };
}
