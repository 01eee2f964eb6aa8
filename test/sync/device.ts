import type { Session, Value } from '@rowlark/core';
import { withToken, type Backend } from '../../services/backend/backend';
import { AccountStore } from '../../services/store/accountStore';
import type { SqlDatabase } from '../../services/store/sqlDatabase';
import { runSyncRound } from '../../services/sync/syncRound';
import { withFaults } from '../memoryBackend/faults';
import { createTestDatabases } from '../support/sqlite';

export type Device = Awaited<ReturnType<typeof createDevice>>;

/** The real store and sync code on real SQLite, with a clock, disk and network that a test can upset. */
export async function createDevice(server: Backend, session: Session, trueTime: () => number) {
  const databases = createTestDatabases();
  const network = withFaults(server);
  const clock = { now: () => trueTime() + device.clockSkew, elapsed: trueTime };

  async function openStore() {
    const database = await databases.open('account');
    const spend = () => {
      if (device.statementsLeft-- <= 0) throw new Error('database or disk is full');
    };
    const failing: SqlDatabase = {
      ...database,
      execAsync: async (sql) => (sql !== 'ROLLBACK' && spend(), database.execAsync(sql)),
      runAsync: async (sql, parameters) => (spend(), database.runAsync(sql, parameters)),
    };
    return AccountStore.open(failing, session.profile, clock);
  }

  const device = {
    network,
    token: session.token,
    clockSkew: 0,
    /** SQLite fails every statement after this many. */
    statementsLeft: Infinity,
    store: undefined as unknown as AccountStore,

    round: () =>
      runSyncRound(
        device.store,
        withToken(network.backend, device.token, () => undefined),
      ),

    /** Enough rounds to send what a pull queues. */
    async sync() {
      await device.round();
      for (let i = 0; i < 5 && device.store.snapshot().waiting > 0; i++) await device.round();
    },

    /** As after a kill: nothing survives but what SQLite committed. */
    async restart() {
      await device.store?.close();
      device.statementsLeft = Infinity;
      device.store = await openStore();
    },

    async longestStoredRow() {
      const tables = ['objects', 'outbox', 'not_saved'].map(
        (table) => `SELECT length(body) AS size FROM ${table}`,
      );
      const database = await databases.open('account');
      const [row] = await database.getAllAsync(
        `SELECT max(size) AS size FROM (${tables.join(' UNION ')})`,
        [],
      );
      return row.size;
    },

    classOf: (classId: string) => device.store.snapshot().classes.find(({ id }) => id === classId),

    /** The class as the user sees it, one array of values for each object. */
    rows(classId: string): Value[][] {
      const { objects = [], properties = [] } = device.classOf(classId) ?? {};
      return objects.map(({ values }) => properties.map(({ id }) => values[id] ?? null));
    },
  };
  await device.restart();
  return device;
}
