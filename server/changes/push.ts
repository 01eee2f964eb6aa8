import {
  groupBy,
  isBasedOn,
  isSubscribed,
  type PushAnswer,
  type PushRequest,
  type UserProfile,
} from '@rowlark/core';
import { changeAccount, type AccountTransaction } from '../accounts/changeAccount';
import { inTurn } from '../accounts/fairShare';
import type { ServerContext } from '../context';
import { inTransaction, type Queryable } from '../database/pool';
import { registerSources } from '../media/downloadQueue';
import { storeEdits } from '../records/storeEdits';
import { TABLES } from '../records/tables';
import { addPart, keepAnswer, openTransfer, takeBatches } from './transfers';

type Batch = PushRequest['batches'][number];
type Reply = PushAnswer | { received: number };

/**
 * Whether the sender must pull before it can trust its own copy of what it pushed. That is so if a property has
 * changed unseen, or if the server has rewritten one of the objects without a new stamp, as when it converts values.
 */
async function hasMissedChanges(
  { db, ownerId, version }: AccountTransaction,
  { since, own }: PushRequest,
): Promise<boolean> {
  const { rows } = await db.query<{ missed: boolean }>(
    `SELECT EXISTS (SELECT FROM properties WHERE owner_id = $1 AND version > $3 AND version <> ALL($4))
       OR EXISTS (SELECT FROM objects
                  WHERE owner_id = $1 AND version = $2 AND previous_version > $3 AND previous_version <> ALL($4))
       AS missed`,
    [ownerId, version, since, [...own, version]],
  );
  return rows[0]?.missed ?? true;
}

/**
 * Whether another device has changed one of the batch's properties. The push then stops here, since a later patch may
 * take a name that this one was to give up.
 */
async function meetsChangedProperty(
  { db, ownerId }: AccountTransaction,
  { kind, patches }: Batch,
): Promise<boolean> {
  if (kind !== 'properties') return false;
  const chains = groupBy(patches, ({ id }) => id);
  const stored = await TABLES.properties.select(db, ownerId, 'id = ANY($2)', [...chains.keys()]);
  return stored.some((property) => !chains.get(property.id)?.some((patch) => isBasedOn(patch, property)));
}

/** Erasing a class takes all its objects along, so it waits until the sender has seen them. */
async function erasesUnseenObjects(
  { db, ownerId, version }: AccountTransaction,
  { since, own }: PushRequest,
  { kind, patches }: Batch,
): Promise<boolean> {
  const classIds =
    kind === 'classes' ? patches.flatMap(({ id, presence }) => (presence === 'erased' ? id : [])) : [];
  if (classIds.length === 0) return false;
  const { rows } = await db.query(
    'SELECT FROM objects WHERE owner_id = $1 AND class_id = ANY($2) AND version > $3 AND version <> ALL($4) LIMIT 1',
    [ownerId, classIds, since, [...own, version]],
  );
  return rows.length > 0;
}

async function storeBatches(
  { now, media: { downloads } }: ServerContext,
  transaction: AccountTransaction,
  profile: UserProfile,
  request: PushRequest,
  batches: Iterable<Batch> | AsyncIterable<Batch>,
): Promise<PushAnswer> {
  const time = now();
  const refused: PushAnswer['refused'] = [];
  let notApplied = 0;
  let isHeldUp = false;
  for await (const batch of batches) {
    const { kind, patches, media } = batch;
    isHeldUp ||= await meetsChangedProperty(transaction, batch);
    isHeldUp ||= await erasesUnseenObjects(transaction, request, batch);
    if (isHeldUp) continue;
    notApplied += patches.length;
    for await (const outcome of storeEdits(transaction, profile, kind, patches, time)) {
      notApplied -= outcome.writes.filter(({ patch }) => patch).length;
      for (const refusal of outcome.refused) refused.push({ ...refusal, kind });
    }
    if (!isSubscribed(profile, time)) notApplied += media.length;
    else if (media.length > 0) await registerSources(transaction, media, downloads);
  }
  const needsPull = isHeldUp || notApplied > 0 || (await hasMissedChanges(transaction, request));
  return { version: transaction.version, needsPull, refused };
}

/** Answers `POST /changes`. Nothing of a transfer shows until its last part has come. */
export function pushChanges(context: ServerContext, ownerId: string, request: PushRequest): Promise<Reply> {
  const { pool } = context;
  const { transfer, batches, since } = request;
  if (!transfer)
    return changeAccount(pool, ownerId, (transaction, profile) =>
      storeBatches(context, transaction, profile, request, batches),
    );

  const { id, offset, isLast } = transfer;
  const transferId = { ownerId, id };

  async function takePart(db: Queryable, finish?: () => Promise<PushAnswer>): Promise<Reply> {
    const { received, answer } = await openTransfer(db, transferId, since);
    // The answer to the last part was lost. The sender may have begun to pull its own patches since, so it has to
    // finish that pull.
    if (answer) return { ...answer, needsPull: true };
    if (offset !== received) return { received };
    const next = await addPart(db, transferId, offset, batches);
    return finish ? finish() : { received: next };
  }

  if (!isLast) return inTransaction(pool, takePart);
  return inTurn(pool, 'lastParts', ownerId, () =>
    changeAccount(pool, ownerId, (transaction, profile) =>
      takePart(transaction.db, async () => {
        const answer = await storeBatches(
          context,
          transaction,
          profile,
          request,
          takeBatches(transaction.db, transferId),
        );
        await keepAnswer(transaction.db, transferId, answer);
        return answer;
      }),
    ),
  );
}
