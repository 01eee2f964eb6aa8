import {
  addReports,
  answerToRefusals,
  assignIds,
  createIdSequence,
  EMPTY_REPORT,
  isSubscribed,
  reportOf,
  type Edit,
  type MediaSource,
  type RecordKind,
  type WriteReport,
} from '@rowlark/core';
import { changeAccount } from '../accounts/changeAccount';
import type { ServerContext } from '../context';
import { HttpError } from '../http/errors';
import { registerSources } from '../media/downloadQueue';
import { withStoredFormulas } from '../properties/formulas';
import { storeEdits } from './storeEdits';

export interface WritePart<K extends RecordKind> {
  edits: readonly Edit<K>[];
  media?: readonly MediaSource[];
}

/**
 * How the API changes records: part by part, in one transaction under the account's lock. What the rules admit is
 * committed; if they refuse some of it, the answer that says so is thrown afterwards.
 */
export async function writeRecords<K extends RecordKind>(
  { pool, now, media: { downloads } }: ServerContext,
  ownerId: string,
  kind: K,
  parts: Iterable<WritePart<K>> | AsyncIterable<WritePart<K>>,
): Promise<WriteReport> {
  const nextId = createIdSequence();
  let report = EMPTY_REPORT;
  await changeAccount(pool, ownerId, async (transaction, profile) => {
    const time = now();
    for await (const { edits: given, media = [] } of parts) {
      const { edits, refused } = await withStoredFormulas(
        transaction.db,
        ownerId,
        assignIds(kind, given, nextId),
      );
      report = addReports(report, reportOf({ writes: [], refused }));
      for await (const outcome of storeEdits(transaction, profile, kind, edits, time))
        report = addReports(report, reportOf(outcome));
      if (media.length > 0 && isSubscribed(profile, time))
        await registerSources(transaction, media, downloads);
    }
  });
  const refusal = answerToRefusals(report);
  if (refusal) throw new HttpError(refusal);
  return report;
}
