import { LIMITS, toMegabytes } from '@rowlark/core';
import type { TFunction } from 'i18next';
import { describeRefusal } from '../i18n/describeRefusal';
import { describeMessage } from '../importing';
import { FETCH_TIMEOUT_SEC, type FeedFailure, type TickOutcome, type TickReport } from './outcome';
import type { LastRun } from './status';

/** API keys travel in query strings and before the host. A reply that is quoted in a message may echo them. */
export function hideSecrets(text: string): string {
  return text.replace(/\/\/[^\s/?]*@/g, '//').replace(/\?[^\s”]+/g, '?…');
}

export function describeFeedFailure(failure: FeedFailure, t: TFunction): string {
  if (failure.code === 'http') return t('feed.failures.http', { status: failure.status });
  if (failure.code === 'refused') return describeRefusal(failure.refusal, t);
  if (failure.code !== 'unreadable') {
    const limits = { seconds: FETCH_TIMEOUT_SEC, megabytes: toMegabytes(LIMITS.feedReplyBytes) };
    return t(`feed.failures.${failure.code}`, limits);
  }
  const { code } = failure.problem;
  return code === 'empty' || code === 'nothingMapped' || code === 'needsEncoding'
    ? t(`feed.failures.${code}`)
    : hideSecrets(describeMessage(failure.problem, t));
}

function describeReport(report: TickReport, t: TFunction): string {
  const { halt, readInPart, brokenRows } = report;
  const figures = { ...report, replaced: report.replacedIds.length };
  const counts = (['added', 'updated', 'removed', 'replaced', 'brokenRows', 'unreadableCells'] as const)
    .filter((name) => figures[name] > 0 || (halt && name === 'added'))
    .map((name): string => t(`feed.report.${name}`, { count: figures[name] }));
  if (halt) counts.splice(1, 0, t(`feed.report.${halt.reason}`, { count: halt.skipped }));
  const summary = counts.join(', ') || t('feed.report.unchanged');
  // For an append, the count of broken rows already says that the reply was read in part.
  const countSaysSo = readInPart === 'append' && brokenRows > 0;
  return readInPart && !countSaysSo ? t(`feed.report.readInPart.${readInPart}`, { summary }) : summary;
}

export function lastRunOf(outcome: TickOutcome, at: string, t: TFunction): LastRun {
  if (outcome.failure) return { at, message: describeFeedFailure(outcome.failure, t), isTrouble: true };
  const { rowCount, halt, brokenRows, unreadableCells, readInPart } = outcome;
  const isTrouble = halt !== undefined || readInPart !== undefined || brokenRows + unreadableCells > 0;
  return { at, message: describeReport(outcome, t), rowCount, isTrouble };
}
