import { createShortId, type UserProfile } from '@rowlark/core';
import { createListeners } from '../listeners';
import { runInSlices, type Progress, type Steps } from '../steps';
import { applyChange, canWrite, emptyState, visibleAccount, visibleChangesFor } from './deviceState';
import { migrateStore } from './migrations';
import { rejectItems } from './notSaved';
import { enqueue } from './outbox';
import { retryEntries } from './retrying';
import { planSave, type Change, type SaveResult } from './save';
import { createServerClock, type Clock, type ServerClock } from './serverClock';
import { createSnapshotReader, type AccountSnapshot, type SnapshotReader } from './snapshot';
import type { SqlDatabase } from './sqlDatabase';
import { readStoredState, storeChange } from './storage';
import type { DeviceState, NotSavedEntry, OutboxItem, RecordChanges, StateChange } from './types';
import { undoOf } from './undo';

/** One account's data on this device. A change shows in memory only after SQLite has committed it. */
export class AccountStore {
  /** Outbox items that the server may have taken without the device knowing yet. Sync keeps it. */
  readonly underWay = new Set<OutboxItem>();
  readonly serverClock: ServerClock;

  private readonly listeners = createListeners();
  private readonly snapshots: SnapshotReader;
  private latestSnapshot: AccountSnapshot | undefined;
  private lastTurn: Promise<unknown> = Promise.resolve();
  private isClosed = false;

  private constructor(
    private readonly database: SqlDatabase,
    readonly clock: Clock,
    private current: DeviceState,
  ) {
    this.serverClock = createServerClock(clock);
    this.snapshots = createSnapshotReader(clock);
  }

  /** `profile` stands in until the first pull. */
  static async open(
    database: SqlDatabase,
    profile: UserProfile,
    clock: Clock,
    onProgress?: Progress,
  ): Promise<AccountStore> {
    try {
      await migrateStore(database);
      const store = new AccountStore(database, clock, emptyState(profile));
      const stored = await readStoredState(database, onProgress);
      await store.show(stored, await runInSlices(visibleChangesFor(store.state, stored)));
      return store;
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
    return (this.latestSnapshot ??= this.snapshots.read(this.current, this.now()));
  }

  /** Lets TODAY and NOW move on, in the zone that the device is now in. */
  followClock(): void {
    if (this.snapshots.isOutdated()) this.publish();
  }

  readonly subscribe = this.listeners.subscribe;

  /** The gate that every write passes. Throws `SaveRefusedError`, or SQLite's error, having stored nothing. */
  save(change: Change | (() => Steps<Change>), onProgress?: Progress): Promise<SaveResult> {
    return this.inTurn(async () => {
      const [savedAt, now] = [this.clock.now(), this.now()];
      // A plan can run out with no pull to say so.
      if (this.latestSnapshot?.canWrite && !canWrite(this.current.pull, now)) this.publish();
      const stamp = { updatedAt: new Date(now).toISOString(), changeId: createShortId() };
      const edits = typeof change === 'function' ? await runInSlices(change()) : change;
      const { batches, visible, result } = await runInSlices(
        planSave(edits, visibleAccount(this.current, now), stamp),
        { onProgress: (done) => onProgress?.(done / 2) },
      );
      if (batches.length === 0) return result;
      const outbox = await runInSlices(enqueue(this.current.outbox, batches, savedAt, this.underWay));
      const onlyAppends = this.current.outbox.every((item, index) => item === outbox[index]);
      await this.commit({ outbox }, onlyAppends ? visible : undefined, (done) =>
        onProgress?.((1 + done) / 2),
      );
      return result;
    });
  }

  undo(saved: SaveResult, onProgress?: Progress): Promise<SaveResult> {
    return this.save(() => undoOf(saved, this.current.visible), onProgress);
  }

  /** Keeps a JSON value on this device only. Undefined removes it. */
  setLocal(key: string, value: unknown): Promise<void> {
    return this.update(() => ({ local: new Map([[key, value]]) }));
  }

  /** Moves the save of an item that keeps failing to Not saved, so that those behind it can go. */
  setAside(item: OutboxItem): Promise<void> {
    return this.updateInSteps(function* (state) {
      if (!state.outbox.includes(item)) return undefined;
      const save = state.outbox.filter(({ savedAt }) => savedAt === item.savedAt);
      return yield* rejectItems(state, save, { reason: 'setAside' });
    });
  }

  retryNotSaved(entries: readonly NotSavedEntry[]): Promise<void> {
    return this.updateInSteps((state) => retryEntries(state, entries, this.clock.now()));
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

  /** The same for a plan that may take long. The screen stays alive meanwhile, and other writes wait their turn. */
  updateInSteps(plan: (state: DeviceState) => Steps<StateChange | undefined>): Promise<void> {
    return this.inTurn(async () => {
      const change = await runInSlices(plan(this.current));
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

  private async commit(
    change: StateChange,
    knownVisible?: RecordChanges,
    onProgress?: Progress,
  ): Promise<void> {
    const visible = knownVisible ?? (await runInSlices(visibleChangesFor(this.current, change)));
    await storeChange(this.database, this.current, change, onProgress);
    await this.show(change, visible);
  }

  private async show(change: StateChange, visible: RecordChanges): Promise<void> {
    this.current = applyChange(this.current, change, visible);
    await runInSlices(this.snapshots.prepare(this.current));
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
