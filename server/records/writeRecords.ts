import {
  answerToFutureStamps,
  answerToRefusals,
  applyEdits,
  assignIds,
  createShortId,
  reportOf,
  type Edit,
  type MediaSource,
  type RecordKind,
  type RecordOf,
  type WriteReport,
} from '@rowlark/core';
import { changeAccount } from '../accounts/changeAccount';
import type { ServerContext } from '../context';
import { HttpError } from '../http/errors';
import { registerSources } from '../media/downloadQueue';
import { loadAccountState } from './loadAccountState';
import { TABLES } from './tables';

/**
 * The one way in which a request changes records: one transaction under the account's lock. What the rules
 * admit is committed; if they refuse a part, the answer that says so is thrown afterwards.
 */
export async function writeRecords<K extends RecordKind>(
  { pool, now, media: { downloads } }: ServerContext,
  ownerId: string,
  kind: K,
  givenEdits: readonly Edit<K>[],
  media: readonly MediaSource[] = [],
): Promise<{ report: WriteReport; records: RecordOf<K>[] }> {
  const edits = assignIds(kind, givenEdits);

  const result = await changeAccount(pool, ownerId, async (transaction, profile) => {
    const account = await loadAccountState(transaction.db, profile, kind, edits, now());
    const stampedAhead = answerToFutureStamps(kind, edits, account, now());
    if (stampedAhead) throw new HttpError(stampedAhead);
    const stamp = { updatedAt: new Date(now()).toISOString(), changeId: createShortId() };
    const outcome = applyEdits(kind, edits, account, stamp);
    // A record that beat its edit is stored again too, so that the sender's next pull is sure to show it.
    const records = outcome.writes.map(({ after }) => after);
    const areNew = outcome.writes.every(({ before }) => !before);
    await TABLES[kind].store(transaction, records, { areNew });
    if (account.isSubscribed && media.length > 0) await registerSources(transaction, media, downloads);
    return { report: reportOf(outcome), records };
  });

  const refusal = answerToRefusals(result.report);
  if (refusal) throw new HttpError(refusal);
  return result;
}
