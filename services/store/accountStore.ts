import { createShortId, type UserProfile } from '@rowlark/core';
import { planKeeping, type Keeping } from '../conflicts/planKeeping';
import { entriesOf, type HistoryEntry } from '../history/entries';
import { readEntries, readRevisions, type HistoryScope } from '../history/historyTables';
import { planUndo, type Leftovers } from '../history/planUndo';
import { SHOWN_REVISIONS, type Revision } from '../history/revisions';
import { createListeners } from '../async/listeners';
import { runInSlices, type Progress, type Steps } from '../async/steps';
import { appended } from './appended';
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
import type {
  DeviceState,
  NotSavedEntry,
  OpenConflict,
  OutboxItem,
  RecordChanges,
  StateChange,
} from './types';

export interface UndoTarget {
  entryIds: readonly string[];
  objectId?: string;
}

export interface UndoResult extends SaveResult {
  left: Leftovers;
}

interface WriteOptions {
  onProgress?: Progress;
  undo?: Pick<HistoryEntry, 'undoes' | 'isPartial'>;
  answersConflicts?: boolean;
  /** What else to change in the same transaction. */
  alongWith?(result: SaveResult): StateChange;
}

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

  /** `profile` is the one from sign-in, and is used until the first pull. */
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

  /** Throws `SaveRefusedError`, or SQLite's error, having stored nothing. */
  save(change: Change | (() => Steps<Change>), onProgress?: Progress): Promise<SaveResult> {
    return this.inTurn(async () =>
      this.write(typeof change === 'function' ? await runInSlices(change()) : change, { onProgress }),
    );
  }

  /** Takes back the entries of one save, or only what they did to one object. That is a save with an entry too. */
  undo({ entryIds, objectId }: UndoTarget, onProgress?: Progress): Promise<UndoResult> {
    return this.inTurn(async () => {
      let all: Revision[] = [];
      for (const id of entryIds) all = all.concat(await readRevisions(this.database, id, {}));
      const chosen = objectId ? all.filter(({ id }) => id === objectId) : all;
      const { change, left } = await runInSlices(planUndo(chosen, this.current));
      const isPartial = left.size > 0 || chosen.length < all.length;
      const result = await this.write(change, { onProgress, undo: { undoes: entryIds, isPartial } });
      if (result.skipped > 0) left.set('limit', result.skipped);
      return { ...result, left };
    });
  }

  readHistory(scope: HistoryScope): Promise<HistoryEntry[]> {
    return this.inTurn(() => readEntries(this.database, scope, this.now()));
  }

  /** An entry's first revisions, as many as History lists. */
  async readRevisions(entryId: string, scope: HistoryScope): Promise<Revision[]> {
    const revisions = await this.inTurn(() => readRevisions(this.database, entryId, scope, SHOWN_REVISIONS));
    return revisions.slice(0, SHOWN_REVISIONS);
  }

  /** Brings back what lost. A conflict whose objects do not fit under the cap stays. */
  keepFromConflicts(
    chosen: readonly OpenConflict[],
    keeping: Keeping,
    onProgress?: Progress,
  ): Promise<SaveResult> {
    return this.inTurn(async () => {
      const { conflicts, visible } = this.current;
      const open = new Set(conflicts);
      const stillOpen = chosen.filter((conflict) => open.has(conflict));
      const { change, objectIds } = await runInSlices(planKeeping(stillOpen, keeping, visible));
      const alongWith = ({ refused }: SaveResult): StateChange => {
        const refusedIds = new Set(refused.map(({ id }) => id));
        const isAnswered = (conflict: OpenConflict): boolean =>
          objectIds.get(conflict)?.every((id) => !refusedIds.has(id)) ?? false;
        return { conflicts: conflicts.filter((conflict) => !isAnswered(conflict)) };
      };
      return this.write(change, { onProgress, alongWith, answersConflicts: true });
    });
  }

  dismissConflicts(chosen: readonly OpenConflict[]): Promise<void> {
    const dismissed = new Set(chosen);
    return this.update(({ conflicts }) => ({ conflicts: conflicts.filter((each) => !dismissed.has(each)) }));
  }

  reopenConflicts(dismissed: readonly OpenConflict[]): Promise<void> {
    return this.update(({ conflicts }) => ({ conflicts: appended(conflicts, dismissed) }));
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
    if (this.isClosed) {
      await this.lastTurn;
      return;
    }
    const closed = this.inTurn(() => this.database.closeAsync());
    this.isClosed = true;
    await closed;
  }

  /** The gate that every change to the records passes, and the one place where History is written. */
  private async write(
    change: Change,
    { onProgress, undo, answersConflicts, alongWith }: WriteOptions,
  ): Promise<SaveResult> {
    const savedAt = this.clock.now();
    const now = this.now();
    const state = this.current;
    // A subscription can expire between two pulls. The screens learn of it here, before the save is refused.
    if (this.latestSnapshot?.canWrite && !canWrite(state.pull, now)) this.publish();
    const stamp = { updatedAt: new Date(now).toISOString(), changeId: createShortId() };
    const { batches, visible, result } = await runInSlices(
      planSave(change, visibleAccount(state, now), stamp),
      {
        onProgress: (done) => onProgress?.(done / 2),
      },
    );
    if (batches.length === 0) return result;

    const details = {
      savedAt: stamp.updatedAt,
      importedFrom: change.importedFrom,
      answersConflicts,
      ...undo,
    };
    if (undo && result.skipped > 0) details.isPartial = true;
    const history = await runInSlices(entriesOf(change, result, details, state));
    const outbox = await runInSlices(enqueue(state.outbox, batches, savedAt, this.underWay));
    const onlyAppends = state.outbox.every((item, index) => item === outbox[index]);
    await this.commit(
      { outbox, history, ...alongWith?.(result) },
      onlyAppends ? visible : undefined,
      (done) => onProgress?.((1 + done) / 2),
    );
    return { ...result, entryIds: history.map(({ entry }) => entry.id) };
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
