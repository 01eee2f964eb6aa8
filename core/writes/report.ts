import type { ErrorBody, WriteReport } from '../api';
import { LIMITS } from '../limits';
import type { RecordKind } from '../records/kinds';
import type { AccountState } from './account';
import { REFUSALS } from './refusal';
import { liveDelta, type WriteOutcome } from './rules';

export function reportOf({ writes, refused }: WriteOutcome<RecordKind>): WriteReport {
  const report = { added: 0, updated: 0, deleted: 0 };
  for (const write of writes) {
    const delta = liveDelta(write);
    if (delta > 0) report.added++;
    else if (delta < 0) report.deleted++;
    else if (write.after !== write.before) report.updated++;
  }
  return { ...report, skipped: refused.length, reason: refused[0]?.reason ?? null, refused };
}

export const EMPTY_REPORT = reportOf({ writes: [], refused: [] });

export function addReports(a: WriteReport, b: WriteReport): WriteReport {
  return {
    added: a.added + b.added,
    updated: a.updated + b.updated,
    deleted: a.deleted + b.deleted,
    skipped: a.skipped + b.skipped,
    reason: a.reason ?? b.reason,
    refused: a.refused.concat(b.refused),
  };
}

export interface ErrorAnswer {
  status: number;
  body: ErrorBody;
}

/** How the API answers a write of which some part was refused. The rest of it is stored. */
export function answerToRefusals(report: WriteReport): ErrorAnswer | undefined {
  const [first] = report.refused;
  if (!first) return undefined;
  const { status, message } = REFUSALS[first.reason];
  return { status, body: { error: { code: first.reason, message: first.detail ?? message }, ...report } };
}

export function isStampAhead({ updatedAt }: { updatedAt?: string }, now: number): boolean {
  return updatedAt !== undefined && Date.parse(updatedAt) > now + LIMITS.clockLeadMs;
}

/**
 * A stamp from the future would beat every honest edit until then, so its whole request is refused. There is one
 * exception. If the server's own clock once ran fast, a stored record is in the future too, and an edit has to be
 * stamped just past it.
 */
export function answerToFutureStamps(
  kind: RecordKind,
  edits: readonly { id: string; updatedAt?: string }[],
  account: AccountState,
  now: number,
): ErrorAnswer | undefined {
  const hasFutureStamp = edits.some((edit) => {
    if (!isStampAhead(edit, now)) return false;
    const stored = account.find(kind, edit.id);
    return !stored || !isStampAhead(stored, now) || isStampAhead(edit, Date.parse(stored.updatedAt));
  });
  if (!hasFutureStamp) return undefined;
  const error = { code: 'clockAhead', message: "updatedAt is over a minute ahead of the server's clock." };
  return { status: 422, body: { error, serverTime: new Date(now).toISOString() } };
}
