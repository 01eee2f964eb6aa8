import type { Feed, Refusal } from '@rowlark/core';
import type { ImportProblem } from '../importing';

export const FETCH_TIMEOUT_SEC = 15;
export const FAILURES_UNTIL_ERROR = 3;

/** Why a tick changed nothing. */
export type FeedFailure =
  | { code: 'timeout' | 'tooLarge' | 'unreachable' | 'blocked' | 'keyMissing' | 'orderUnknown' | 'notStored' }
  | { code: 'http'; status: number }
  | { code: 'refused'; refusal: Refusal }
  | { code: 'unreadable'; problem: ImportProblem };

export type OrFailure<T> = (T & { failure?: undefined }) | { failure: FeedFailure };

export interface TickReport {
  rowCount: number;
  added: number;
  updated: number;
  /** Of the feed's own objects. */
  removed: number;
  /** The objects made or edited by hand that went to Recently deleted. */
  replacedIds: string[];
  /** Rows with more cells than the header. */
  brokenRows: number;
  unreadableCells: number;
  /** The feed's mode, where some of the reply was not read. A replace then removes nothing. */
  readInPart?: Feed['mode'];
  /** Why the feed cannot go on, and how many rows that cost. */
  halt?: { reason: 'limit' | 'lapsed'; skipped: number };
}

export type TickOutcome = OrFailure<TickReport>;
