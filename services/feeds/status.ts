import { FEED_MESSAGE_LENGTH, type Feed } from '@rowlark/core';
import type { AccountSnapshot } from '../store/snapshot';

export interface LastRun {
  at: string;
  message: string;
  /** Unknown after a failure, and on a device that did not poll. */
  rowCount?: number;
  /** Whether the message tells of something that was not stored. */
  isTrouble: boolean;
}

/** What the device where Start was pressed knows of that run. */
export interface LocalRun {
  /** Ahead of the feed's own state where that cannot be saved, as after a lapse. */
  state: Feed['state'];
  failures: number;
  last?: LastRun;
}

export type FeedPhase = Feed['state'] | 'offline' | 'elsewhere';

export interface FeedStatus extends Pick<LocalRun, 'failures' | 'last'> {
  phase: FeedPhase;
}

/** By `runKey`. */
export type LocalRuns = Readonly<Record<string, LocalRun>>;

export function runKey({ id, options }: { id: string; options: Pick<Feed['options'], 'runId'> }): string {
  return `${id} ${options.runId}`;
}

export function statusOf(feed: Feed | undefined, runs: LocalRuns, isOnline = true): FeedStatus {
  if (!feed) return { phase: 'stopped', failures: 0 };
  const { state, lastRunAt: at, lastMessage: message } = feed;
  const run = runs[runKey(feed)];
  if (!run) {
    const last = at === null ? undefined : { at, message, isTrouble: state === 'error' };
    return { phase: state === 'running' ? 'elsewhere' : state, failures: 0, last };
  }
  const phase = state === 'running' ? run.state : state;
  return {
    phase: phase === 'running' && !isOnline ? 'offline' : phase,
    failures: run.failures,
    last: run.last,
  };
}

/** The last run, as the feed's record tells other devices of it. */
export function lastRunFields(feed: Feed, runs: LocalRuns): Pick<Feed, 'lastRunAt' | 'lastMessage'> {
  const { last } = statusOf(feed, runs);
  return { lastRunAt: last?.at ?? null, lastMessage: last?.message.slice(0, FEED_MESSAGE_LENGTH) ?? '' };
}

export function feedsPolledHere({ classes }: AccountSnapshot, runs: LocalRuns): Feed[] {
  return classes.flatMap(({ feed }) => (feed && statusOf(feed, runs).phase === 'running' ? feed : []));
}
