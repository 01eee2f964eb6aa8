import assert from 'node:assert/strict';
import { HOUR_MS, MINUTE_MS, OBJECT_CAPS, type Tier } from '@rowlark/core';
import type { Backend, BackendRequest } from '../../../services/backend/backend';
import { SaveRefusedError, type SaveResult } from '../../../services/store/save';
import { backUpAccount } from '../../support/serverBackup';
import type { TestServer } from '../../support/testServer';
import { createDevice, type Device } from '../device';
import type { MovableClock } from '../movableClock';
import { createDice } from './dice';
import { createLedger } from './ledger';
import { randomChange } from './userChanges';

const STEPS = 90;

/** Three devices of one account, through everything that can go wrong. Throws on any loss or divergence. */
export async function runOnce(server: TestServer, clock: MovableClock, seed: number) {
  const dice = createDice(seed);
  const ledger = createLedger();
  const account = await server.createAccount('t99');
  const { pool } = server.context;
  const lateRequests: BackendRequest[] = [];
  const savesOf = new Map<Device, SaveResult[]>();
  // Sync swallows what a request throws, so what is found within one is kept for the end.
  const faults: unknown[] = [];
  let restoreServer: (() => Promise<void>) | undefined;
  let tier: Tier = 't99';
  let isCalm = true;
  let idCount = 0;
  const partBytes = dice.pick([4_000, 12_000, 500_000])!;

  const readServer = async () => (await account.api.get('/changes')).body;

  async function countObjects(): Promise<number> {
    const { rows } = await pool.query(
      `SELECT count(*)::integer FROM objects o JOIN classes c ON (c.owner_id, c.id) = (o.owner_id, o.class_id)
       WHERE o.owner_id = $1 AND o.presence = 'live' AND c.presence = 'live'`,
      [account.id],
    );
    return rows[0].count;
  }

  async function deliver(request: BackendRequest) {
    if (request.method === 'GET') return server.backend.request(request);
    const allowed = Math.max(await countObjects(), OBJECT_CAPS[tier]);
    const answer = await server.backend.request(request);
    ledger.noteExchange(request, answer);
    if ((await countObjects()) > allowed) faults.push('The cap was passed.');
    if (answer.status >= 500 || answer.status === 400) faults.push(answer.body);
    return answer;
  }

  function write({ store }: Device, earlier: readonly SaveResult[]) {
    const undone = dice.chance(0.1) && dice.pick(earlier.slice(-4));
    if (undone) return store.undo(undone);
    const { conflicts } = store.state;
    if (conflicts.length > 0 && dice.chance(0.15)) return store.keepFromConflicts(conflicts, 'both');
    return store.save(randomChange(dice, store.snapshot(), () => `n${idCount++}`));
  }

  async function act(device: Device) {
    try {
      const earlier = savesOf.get(device) ?? [];
      const saved = await write(device, earlier);
      savesOf.set(device, [...earlier, saved]);
      ledger.noteSave(saved, device);
    } catch (error) {
      const isExpected =
        error instanceof SaveRefusedError ? error.refusal.reason !== 'invalid' : device.statementsLeft < 0;
      if (!isExpected) faults.push(error);
    }
  }

  function unreliable(deviceOf: () => Device): Backend {
    return {
      ...server.backend,
      async request(asked) {
        // A proxy's limit and small pages make transfers of many parts out of little data.
        const request = { ...asked, path: asked.path.replace(/pageBytes=\d+/, `pageBytes=${partBytes}`) };
        if (JSON.stringify(request.body ?? '').length > partBytes) return { status: 413, body: 'Too large' };
        if (isCalm) return deliver(request);
        const fate = dice.weighted([
          [14, 'fine'],
          [1, 'lost'],
          [2, 'unanswered'],
          [1, 'late'],
          [1, 'doubled'],
        ] as const);
        if (fate === 'late' || fate === 'doubled') lateRequests.push(request);
        const answer = fate === 'lost' || fate === 'late' ? undefined : await deliver(request);
        if (dice.chance(0.1)) await act(deviceOf());
        if (!answer || fate === 'unanswered') throw new Error('No answer.');
        return answer;
      },
    };
  }

  async function changePlan(days: number) {
    tier = dice.pick(['t99', 't99', 't999'] as const)!;
    await server.setPlan(account.id, tier, days);
  }

  async function killDuring(device: Device, work: (device: Device) => Promise<unknown>) {
    device.statementsLeft = dice.below(9);
    await work(device);
    await device.restart();
    ledger.watchOutbox(device);
  }

  async function backUpOrRestore() {
    if (!restoreServer) return void (restoreServer = await backUpAccount(pool, account.id));
    const before = await readServer();
    restoreServer = void (await restoreServer());
    ledger.noteServerRestore(before, await readServer());
  }

  async function settleAndCheck() {
    isCalm = true;
    for (const request of lateRequests.splice(0)) await deliver(request);
    for (let pass = 0, isQuiet = false; pass < 12 && !isQuiet; pass++) {
      const before = devices.map(({ store }) => store.state);
      for (const device of devices) await device.round();
      isQuiet = devices.every(({ store }, i) => store.state === before[i]);
    }
    assert.deepEqual(faults, []);
    return ledger.check(await readServer(), devices);
  }

  const devices: Device[] = [];
  for (let i = 0; i < 3; i++)
    devices.push(
      await createDevice(
        unreliable(() => devices[i]!),
        account,
        clock.now,
      ),
    );
  devices.forEach(ledger.watchOutbox);
  await act(devices[0]!);
  for (const device of devices) await device.round();

  isCalm = false;
  for (let step = 0; step < STEPS; step++) {
    await dice.weighted<(device: Device) => unknown>([
      [40, act],
      [26, (device) => device.round()],
      [
        5,
        () => lateRequests.length > 0 && deliver(lateRequests.splice(dice.below(lateRequests.length), 1)[0]!),
      ],
      [2, (device) => killDuring(device, act)],
      [4, (device) => killDuring(device, device.round)],
      [3, (device) => (device.clockSkew = dice.pick([0, 20_000, -20_000, 3 * HOUR_MS, -3 * HOUR_MS])!)],
      [5, () => clock.pass(dice.below(10 * MINUTE_MS))],
      [4, () => changePlan(dice.chance(0.25) ? -1 : 30)],
      [2, backUpOrRestore],
    ])(dice.pick(devices)!);
  }

  const totals = await settleAndCheck();
  await changePlan(30);
  await settleAndCheck();
  return totals;
}
