import { createShortId, type UserProfile } from '@rowlark/core';
import { createListeners } from '../listeners';
import { applyChange, canWrite, emptyState, visibleAccount } from './deviceState';
import { migrateStore } from './migrations';
import { moveToNotSaved, retryEntries } from './notSaved';
import { enqueue } from './outbox';
import { planSave, type Change, type SaveResult } from './save';
import { createServerClock, type Clock, type ServerClock } from './serverClock';
import { createSnapshotReader, type AccountSnapshot } from './snapshot';
import type { SqlDatabase } from './sqlDatabase';
import { readStoredState, storeChange } from './storage';
import type { DeviceState, NotSavedEntry, OutboxItem, StateChange } from './types';
import { undoOf } from './undo';

/** One account's data on this device. A change shows in memory only after SQLite has committed it. */
export class AccountStore {
  /** Outbox items that are being sent, or were sent since the last pull. Sync keeps it. */
  readonly underWay = new Set<OutboxItem>();
  readonly serverClock: ServerClock;

  private readonly listeners = createListeners();
  private readonly readSnapshot = createSnapshotReader();
  private latestSnapshot: AccountSnapshot | undefined;
  private lastTurn: Promise<unknown> = Promise.resolve();
  private isClosed = false;

  private constructor(
    private readonly database: SqlDatabase,
    readonly clock: Clock,
    private current: DeviceState,
  ) {
    this.serverClock = createServerClock(clock);
  }

  /** `profile` stands in until the first pull. */
  static async open(database: SqlDatabase, profile: UserProfile, clock: Clock): Promise<AccountStore> {
    try {
      await migrateStore(database);
      return new AccountStore(
        database,
        clock,
        applyChange(emptyState(profile), await readStoredState(database)),
      );
    } catch (error) {
      await database.closeAsync();
      throw error;
    }
  }

  get state(): DeviceState {
    return this.current;
  }

  /** The time on the server, as well as this device can tell. */
  now(): number {
    return this.serverClock.now(this.current.pull.clockOffset);
  }

  snapshot(): AccountSnapshot {
    return (this.latestSnapshot ??= this.readSnapshot(this.current, this.now()));
  }

  readonly subscribe = this.listeners.subscribe;

  /** The gate that every write passes. Throws `SaveRefusedError`, or SQLite's error, having stored nothing. */
  save(change: Change | (() => Change)): Promise<SaveResult> {
    return this.inTurn(async () => {
      const now = this.now();
      // A plan can run out with no pull to say so.
      if (this.latestSnapshot?.canWrite && !canWrite(this.current.pull, now)) this.publish();
      const stamp = { updatedAt: new Date(now).toISOString(), changeId: createShortId() };
      const edits = typeof change === 'function' ? change() : change;
      const { batches, result } = planSave(edits, visibleAccount(this.current, now), stamp);
      if (batches.length > 0)
        await this.commit({ outbox: enqueue(this.current, batches, this.clock.now(), this.underWay) });
      return result;
    });
  }

  undo(saved: SaveResult): Promise<SaveResult> {
    return this.save(() => undoOf(saved, this.current.visible));
  }

  /** Keeps a JSON value on this device only. Undefined removes it. */
  setLocal(key: string, value: unknown): Promise<void> {
    return this.update(() => ({ local: new Map([[key, value]]) }));
  }

  /** Moves an item that keeps failing to Not saved, so that those behind it can go. */
  setAside(item: OutboxItem): Promise<void> {
    return this.update((state) => {
      if (!state.outbox.includes(item)) return undefined;
      const { notSaved } = moveToNotSaved(state, item, () => ({ reason: 'setAside' }));
      return { notSaved, outbox: state.outbox.filter((other) => other !== item) };
    });
  }

  retryNotSaved(entries: readonly NotSavedEntry[]): Promise<void> {
    return this.update((state) => retryEntries(state, entries, this.clock.now()));
  }

  discardNotSaved(entries: readonly NotSavedEntry[]): Promise<void> {
    return this.update(({ notSaved }) => ({
      notSaved: notSaved.filter((entry) => !entries.includes(entry)),
    }));
  }

  /** Commits the change that `plan` makes of the state at its turn. */
  update(plan: (state: DeviceState) => StateChange | undefined): Promise<void> {
    return this.inTurn(async () => {
      const change = plan(this.current);
      if (change) await this.commit(change);
    });
  }

  /** Lets the writes that were asked for finish first. */
  async close(): Promise<void> {
    if (this.isClosed) return void (await this.lastTurn);
    const closed = this.inTurn(() => this.database.closeAsync());
    this.isClosed = true;
    await closed;
  }

  private async commit(change: StateChange): Promise<void> {
    await storeChange(this.database, this.current, change);
    this.current = applyChange(this.current, change);
    this.publish();
  }

  private publish(): void {
    this.latestSnapshot = undefined;
    this.listeners.notify();
  }

  private inTurn<T>(work: () => Promise<T>): Promise<T> {
    if (this.isClosed) return Promise.reject(new Error('The store is closed.'));
    const turn = this.lastTurn.then(work);
    this.lastTurn = turn.catch(() => undefined);
    return turn;
  }
}
