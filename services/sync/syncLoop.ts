import { HOUR_MS } from '@rowlark/core';
import type { Backend } from '../backend/backend';
import { createListeners } from '../async/listeners';
import type { AccountStore } from '../store/accountStore';
import { followItem, sendableItems } from '../store/outbox';
import type { OutboxItem } from '../store/types';
import { backoffDelay, LONGEST_BACKOFF_MS } from './backoff';
import { runSyncRound } from './syncRound';
import { watchChanges } from './watchChanges';

const IDLE_ROUND_MS = { soonest: 3_000, latest: HOUR_MS };
const FAILURES_UNTIL_STUCK = 3;

export interface SyncState {
  isOnline: boolean;
  /** False from a round whose pull failed until one succeeds. */
  isServerReachable: boolean;
  /** The server has asked for a newer app. Nothing leaves the outbox meanwhile. */
  needsUpdate: boolean;
  /** The item that keeps failing although the server answers. */
  stuckItem: OutboxItem | undefined;
}

/**
 * Decides when to sync: after a save, on launch, foreground and reconnect, when the server tells of a change, and by
 * a timer that backs off.
 */
export class SyncLoop {
  /** By the device's clock. Kept apart from `state`, which would otherwise change with every round. */
  lastSyncedAt: number | undefined;

  private current: SyncState = {
    isOnline: true,
    isServerReachable: true,
    needsUpdate: false,
    stuckItem: undefined,
  };
  private readonly listeners = createListeners();
  private readonly stopWatchingStore: () => void;
  private isForeground = true;
  private isStopped = false;
  private failedRounds = 0;
  private itemFailures = 0;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private watching: AbortController | undefined;
  private running: Promise<void> | undefined;
  private queued: Promise<void> | undefined;

  constructor(
    private readonly store: AccountStore,
    private readonly backend: Backend,
  ) {
    let { outbox } = store.state;
    this.stopWatchingStore = store.subscribe(() => {
      if (store.state.outbox === outbox) return;
      this.followStuckItem(outbox);
      outbox = store.state.outbox;
      // While backing off, a save waits its turn like the rest.
      if (!this.running && this.failedRounds === 0) this.schedule();
    });
    void this.syncNow();
  }

  readonly state = (): SyncState => this.current;

  readonly subscribe = this.listeners.subscribe;

  /** Resolves after a round that began after this call. */
  syncNow(): Promise<void> {
    if (this.isStopped) return Promise.resolve();
    if (!this.running) {
      this.running = this.runRound();
      return this.running;
    }
    this.queued ??= this.running.then(() => {
      this.queued = undefined;
      return this.syncNow();
    });
    return this.queued;
  }

  setOnline(isOnline: boolean): void {
    if (isOnline === this.current.isOnline) return;
    this.publish({ isOnline });
    this.wakeIf(isOnline);
  }

  setForeground(isForeground: boolean): void {
    if (isForeground === this.isForeground) return;
    this.isForeground = isForeground;
    this.wakeIf(isForeground && this.current.isOnline);
  }

  stop(): void {
    this.isStopped = true;
    this.stopWatchingStore();
    this.schedule();
  }

  private wakeIf(shouldWake: boolean): void {
    if (!shouldWake) return this.schedule();
    this.failedRounds = 0;
    void this.syncNow();
  }

  /** A stuck item may be folded into a later one, as at a feed's next run. That one is then the stuck item. */
  private followStuckItem(outboxBefore: readonly OutboxItem[]): void {
    if (!this.current.stuckItem) return;
    const stuckItem = followItem(this.current.stuckItem, outboxBefore, this.store.state.outbox);
    if (!stuckItem) this.failedRounds = this.itemFailures = 0;
    this.publish({ stuckItem });
  }

  private async runRound(): Promise<void> {
    clearTimeout(this.timer);
    const beganOffline = !this.current.isOnline;
    const {
      hasPulled,
      hasAdvanced,
      needsUpdate = false,
      failedItem,
    } = await runSyncRound(this.store, this.backend);
    this.running = undefined;
    // A transfer that keeps breaking off on a poor link is slow, not stuck.
    if (hasAdvanced) this.failedRounds = this.itemFailures = 0;
    this.failedRounds = hasPulled && !failedItem ? 0 : this.failedRounds + 1;
    // A failure counts against an item only while the server answers otherwise.
    if (!failedItem) this.itemFailures = 0;
    else if (hasPulled) this.itemFailures++;
    if (hasPulled) this.lastSyncedAt = this.store.clock.now();
    if (hasPulled && beganOffline) this.publish({ isOnline: true });
    const isStuck =
      this.itemFailures >= FAILURES_UNTIL_STUCK &&
      this.store.state.outbox.some((item) => item === failedItem);
    this.publish({
      isServerReachable: hasPulled || hasAdvanced,
      needsUpdate,
      stuckItem: isStuck ? failedItem : undefined,
    });
    this.schedule();
  }

  private schedule(): void {
    clearTimeout(this.timer);
    this.updateWatch();
    const hasWork = sendableItems(this.store.state).length > 0;
    if (this.isStopped || !(this.isForeground || hasWork)) return;
    this.timer = setTimeout(() => void this.syncNow(), this.nextDelay(hasWork));
  }

  private nextDelay(hasWork: boolean): number {
    // The system can be wrong about being offline, so it is still tried now and then.
    if (!this.current.isOnline) return LONGEST_BACKOFF_MS;
    if (this.failedRounds > 0) return backoffDelay(this.failedRounds);
    if (hasWork) return 0;
    return Math.min(Math.max(this.untilPlanEnds(), IDLE_ROUND_MS.soonest), IDLE_ROUND_MS.latest);
  }

  /** A plan runs out without any write, so the server does not tell of it. */
  private untilPlanEnds(): number {
    const { wasSubscribed, profile } = this.store.state.pull;
    if (!wasSubscribed || profile.willRenew || profile.subscriptionExpiresAt === null) return Infinity;
    return Date.parse(profile.subscriptionExpiresAt) - this.store.now();
  }

  /** While pulls fail, the timer alone decides when to try again. */
  private updateWatch(): void {
    const { isOnline, isServerReachable } = this.current;
    const isInTouch = isOnline && isServerReachable && this.lastSyncedAt !== undefined;
    if (this.isStopped || !this.isForeground || !isInTouch) {
      this.watching?.abort();
      this.watching = undefined;
    } else if (!this.watching) {
      this.watching = new AbortController();
      const follower = {
        settled: async () => this.queued ?? this.running,
        pull: () => this.syncNow(),
        onUpToDate: () => (this.lastSyncedAt = this.store.clock.now()),
      };
      void watchChanges(this.store, this.backend, follower, this.watching.signal);
    }
  }

  private publish(change: Partial<SyncState>): void {
    const keys = Object.keys(change) as (keyof SyncState)[];
    if (keys.every((key) => change[key] === this.current[key])) return;
    this.current = { ...this.current, ...change };
    this.listeners.notify();
  }
}
