import { createId, justAfter, type Feed } from '@rowlark/core';
import { createListeners } from '../async/listeners';
import type { Steps } from '../async/steps';
import { SaveRefusedError, type Change } from '../store/save';
import type { FeedClock } from './feedClock';
import type { fetchReply } from './fetchReply';
import { FAILURES_UNTIL_ERROR, type TickOutcome, type TickReport } from './outcome';
import { feedsPolledHere, lastRunFields, runKey, type LocalRun, type LocalRuns } from './status';
import { storeReply, type TickContext } from './storeReply';
import { Ticker } from './ticker';
import { lastRunOf } from './wording';

const RUNS_KEY = 'feedRuns';

interface PollerServices extends TickContext {
  clock: FeedClock;
  fetchReply: typeof fetchReply;
  /** Called once for a feed that the cap or a lapse has stopped. */
  onHalt(halt: NonNullable<TickReport['halt']> & { added: number }): void;
  /** Called when "Replace all" has moved objects that a person made or edited to Recently deleted. */
  onReplaced(feed: Feed, objectIds: string[]): void;
}

interface PollerState {
  isOnline: boolean;
  isForeground: boolean;
  /** Stored on this device alone, so that a tick with no news sends nothing. */
  runs: LocalRuns;
}

/** Polls the feeds that were started on this device. */
export class FeedPoller {
  private current: PollerState;
  private readonly listeners = createListeners();
  /** By `runKey`. */
  private readonly tickers = new Map<string, Ticker>();
  private isOpen = false;

  constructor(private readonly services: PollerServices) {
    const runs = services.store.snapshot().local.get(RUNS_KEY) as LocalRuns | undefined;
    this.current = { isOnline: true, isForeground: true, runs: runs ?? {} };
  }

  readonly state = (): PollerState => this.current;

  readonly subscribe = this.listeners.subscribe;

  /** Polls until the returned function is called. */
  open(): () => void {
    const stopWatching = this.services.store.subscribe(() => {
      this.arrangeTickers();
      this.saveOverdueEnds();
    });
    this.isOpen = true;
    this.arrangeTickers();
    return () => {
      stopWatching();
      this.isOpen = false;
      this.arrangeTickers();
    };
  }

  setDeviceStatus(status: Partial<Omit<PollerState, 'runs'>>): void {
    this.publish(status);
  }

  /** The id of a new run. This device polls once the feed is saved with it, as running. */
  async claimRun(feedId: string): Promise<string> {
    const runId = createId();
    const inUse = this.services.store.snapshot().classes.map(({ feed }) => feed && runKey(feed));
    const runs = Object.fromEntries(Object.entries(this.current.runs).filter(([key]) => inUse.includes(key)));
    runs[runKey({ id: feedId, options: { runId } })] = { state: 'running', failures: 0 };
    this.publish({ runs });
    await this.rememberRuns();
    return runId;
  }

  async stop(feed: Feed, state: 'stopped' | 'error' = 'stopped'): Promise<void> {
    const run = this.current.runs[runKey(feed)];
    if (run) this.setRun(feed, { ...run, state });
    await Promise.all([this.saveEnd(feed, state), this.rememberRuns()]);
  }

  /** Saves that the run has ended. If a lapse or a full disk refuses that, it ends on this device all the same. */
  private saveEnd(ended: Feed, state: Feed['state']): Promise<unknown> {
    const { store } = this.services;
    const lastRun = lastRunFields(ended, this.current.runs);
    function* change(): Steps<Change> {
      const feed = store.state.visible.feeds.get(ended.id);
      if (!feed || runKey(feed) !== runKey(ended)) return {};
      const hasEnded = feed.state === state;
      if (hasEnded && (feed.lastRunAt ?? '') >= (lastRun.lastRunAt ?? '')) return {};
      // An error or a late report is no user's action, so its stamp loses to a Start or Stop on another device.
      const updatedAt = hasEnded || state === 'error' ? justAfter(feed) : undefined;
      return { feeds: [{ id: feed.id, state, updatedAt, ...lastRun }] };
    }
    return store.save(change).catch(() => undefined);
  }

  /**
   * Saves the ends of runs that are known only here: one that ended while saving was refused, which other devices would
   * show as running for ever, and one that another device stopped, which they would show as never run.
   */
  private saveOverdueEnds(): void {
    for (const { feed } of this.services.store.snapshot().classes) {
      const run = feed && this.current.runs[runKey(feed)];
      if (!run) continue;
      const isOverdue = feed.state === 'running' ? run.state !== 'running' : run.last && !feed.lastRunAt;
      if (isOverdue) void this.saveEnd(feed, feed.state === 'running' ? run.state : feed.state);
    }
  }

  private polledFeeds(): Feed[] {
    return feedsPolledHere(this.services.store.snapshot(), this.current.runs);
  }

  private arrangeTickers(): void {
    const feeds = this.isOpen ? this.polledFeeds() : [];
    this.tickers.forEach((ticker, key) => {
      if (feeds.some((feed) => runKey(feed) === key)) return;
      ticker.pause();
      this.tickers.delete(key);
    });
    for (const feed of feeds) {
      const key = runKey(feed);
      const ticker = this.tickers.get(key) ?? this.createTicker(key);
      this.tickers.set(key, ticker);
      if (this.current.isOnline && this.current.isForeground) ticker.runEvery(feed.intervalSec * 1_000);
      else ticker.pause();
    }
  }

  /** After a restart, the interval still counts from the last run. */
  private createTicker(key: string): Ticker {
    const last = this.current.runs[key]?.last;
    const lastStart = last ? Date.parse(last.at) : -Infinity;
    return new Ticker(this.services.clock, (signal) => this.tick(key, signal), lastStart);
  }

  private async fetchAndStore(feed: Feed, signal: AbortSignal): Promise<TickOutcome> {
    const reply = await this.services.fetchReply(feed.url, signal, this.services.clock);
    if (reply.failure) return reply;
    return storeReply(this.services, feed, reply.body, signal).catch((error: unknown) => ({
      failure:
        error instanceof SaveRefusedError
          ? { code: 'refused', refusal: error.refusal }
          : { code: 'notStored' },
    }));
  }

  private async tick(key: string, signal: AbortSignal): Promise<boolean> {
    const { clock, t, onHalt, onReplaced } = this.services;
    const feed = this.polledFeeds().find((polled) => runKey(polled) === key);
    const run = this.current.runs[key];
    if (!feed || !run) return false;

    const outcome = await this.fetchAndStore(feed, signal);
    const wasCutShort = signal.aborted && outcome.failure !== undefined;
    if (wasCutShort || run !== this.current.runs[key]) return false;

    const failures = outcome.failure ? run.failures + 1 : 0;
    this.setRun(feed, {
      ...run,
      failures,
      last: lastRunOf(outcome, new Date(clock.now()).toISOString(), t),
    });
    await this.rememberRuns();
    if (!outcome.failure && outcome.replacedIds.length > 0) onReplaced(feed, outcome.replacedIds);
    if (failures >= FAILURES_UNTIL_ERROR) await this.stop(feed, 'error');
    if (!outcome.failure && outcome.halt) {
      await this.stop(feed);
      onHalt({ ...outcome.halt, added: outcome.added });
    }
    return true;
  }

  /** Where the device cannot store them, the runs last until the app is closed. */
  private rememberRuns(): Promise<void> {
    return this.services.store.setLocal(RUNS_KEY, this.current.runs).catch(() => undefined);
  }

  private setRun(feed: Feed, run: LocalRun): void {
    this.publish({ runs: { ...this.current.runs, [runKey(feed)]: run } });
  }

  private publish(change: Partial<PollerState>): void {
    this.current = { ...this.current, ...change };
    this.arrangeTickers();
    this.listeners.notify();
  }
}
