import {
  classIdOf,
  createCatalog,
  groupBy,
  presentRecords,
  splitBySize,
  type Catalog,
  type Property,
  type RecordKind,
} from '@rowlark/core';
import type { Response } from 'express';
import type { Pool } from 'pg';
import { inTurn, ORDINARY_BYTES } from '../accounts/fairShare';
import { inSnapshot, type Queryable } from '../database/pool';
import { notFound } from '../http/errors';
import { sendSpooled, type WriteText } from '../http/sendSpooled';
import { hasFormula, loadCatalog } from '../properties/formulas';
import { TABLES } from './tables';

const BATCH_BYTES = 2 * 1024 * 1024;
// Allowed for a record beside its stored values: its other fields, and the nulls of its empty properties.
const RECORD_BYTES = 1_000;

/** The records of account $1 that meet `condition`, which may use `parameter` as $2. */
interface Selection {
  kind: RecordKind;
  ownerId: string;
  condition: string;
  parameter: string | undefined;
}

interface Listed {
  id: string;
  classId: string;
  bytes: number;
}

function classColumnOf(kind: RecordKind): string {
  return kind === 'classes' ? 'id' : 'class_id';
}

/** The SQL condition for the records of account $1 that the API shows. */
export function isShown(kind: RecordKind): string {
  return `presence = 'live'
    AND ${classColumnOf(kind)} IN (SELECT id FROM classes WHERE owner_id = $1 AND presence = 'live')`;
}

function listingOf({ kind, condition }: Selection): string {
  const bytes = kind === 'objects' ? 'byte_size' : `octet_length(${kind}::text)`;
  return `SELECT id, ${classColumnOf(kind)} AS "classId", ${bytes} AS bytes FROM ${kind}
    WHERE owner_id = $1 AND ${condition}`;
}

/** The order of `presentRecords`. */
function orderOf(kind: RecordKind): string {
  const position = kind === 'properties' || kind === 'views' ? 'position,' : '';
  return `WINDOW class AS (PARTITION BY ${classColumnOf(kind)} ORDER BY created_at, id)
    ORDER BY first_value(created_at) OVER class, first_value(id) OVER class, ${position} created_at, id`;
}

async function propertiesToPresent(
  db: Queryable,
  ownerId: string,
  kind: RecordKind,
  classId: string,
): Promise<Property[]> {
  const readsProperties = kind === 'objects' || kind === 'views';
  return readsProperties ? TABLES.properties.select(db, ownerId, 'class_id = $2', classId) : [];
}

/** Loads the account's names once, and only for records that hold a formula. */
function createCatalogLoader(
  db: Queryable,
  ownerId: string,
): (records: readonly object[]) => Promise<Catalog> {
  let catalog: Promise<Catalog> | undefined;
  return async (records) =>
    records.some(hasFormula) ? (catalog ??= loadCatalog(db, ownerId)) : createCatalog([]);
}

async function* presentedBatches(db: Queryable, selection: Selection): AsyncGenerator<object[]> {
  const { kind, ownerId, parameter } = selection;
  const { rows } = await db.query<Listed>(`${listingOf(selection)} ${orderOf(kind)}`, [ownerId, parameter]);
  const catalogFor = createCatalogLoader(db, ownerId);
  let current: { classId: string; properties: Property[] } | undefined;
  for (const batch of splitBySize(rows, ({ bytes }) => RECORD_BYTES + bytes, BATCH_BYTES)) {
    const ids = batch.map(({ id }) => id);
    const records = groupBy(await TABLES[kind].select(db, ownerId, 'id = ANY($2)', ids), classIdOf);
    for (const classId of new Set(batch.map((listed) => listed.classId))) {
      if (current?.classId !== classId)
        current = { classId, properties: await propertiesToPresent(db, ownerId, kind, classId) };
      const members = records.get(classId) ?? [];
      yield presentRecords(kind, members, current.properties, await catalogFor(members));
    }
  }
}

/** Only making the answer takes a turn at the database. Sending it, at the caller's pace, does not. */
async function sendInTurn(
  pool: Pool,
  response: Response,
  selection: Selection,
  produce: (write: WriteText) => Promise<void>,
): Promise<void> {
  const { ownerId, parameter } = selection;
  const { rows } = await inTurn(pool, 'reads', ownerId, () =>
    pool.query<{ sum: string | null }>(`SELECT sum(bytes) FROM (${listingOf(selection)}) AS listed`, [
      ownerId,
      parameter,
    ]),
  );
  const isLarge = Number(rows[0]?.sum) > ORDINARY_BYTES;
  return inTurn(pool, isLarge ? 'largeAnswers' : 'answers', ownerId, () =>
    sendSpooled(response, (write) =>
      inTurn(pool, isLarge ? 'largeWork' : 'reads', ownerId, async () => {
        if (!response.destroyed) await produce(write);
      }),
    ),
  );
}

/** Answers with the shown records as they are at one moment, however long the caller takes to read them. */
export async function sendList(
  pool: Pool,
  response: Response,
  kind: RecordKind,
  classId?: string,
): Promise<void> {
  const ownerId = response.locals.userId;
  const isListed = `${isShown(kind)} AND ($2::text IS NULL OR ${classColumnOf(kind)} = $2)`;
  const selection = { kind, ownerId, condition: isListed, parameter: classId };
  await sendInTurn(pool, response, selection, (write) =>
    inSnapshot(pool, async (db) => {
      let isEmpty = true;
      for await (const batch of presentedBatches(db, selection)) {
        if (response.destroyed) return;
        await write((isEmpty ? '[' : ',') + JSON.stringify(batch).slice(1, -1));
        isEmpty = false;
      }
      await write(isEmpty ? '[]' : ']');
    }),
  );
}

/** Answers with the record if it meets `requirement`, and otherwise with a 404. */
export function sendRecord(
  pool: Pool,
  response: Response,
  kind: RecordKind,
  id: string,
  requirement = 'true',
): Promise<void> {
  const ownerId = response.locals.userId;
  const condition = `id = $2 AND ${requirement}`;
  return sendInTurn(pool, response, { kind, ownerId, condition, parameter: id }, async (write) => {
    const [record] = await TABLES[kind].select(pool, ownerId, condition, id);
    if (!record) throw notFound();
    const properties = await propertiesToPresent(pool, ownerId, kind, classIdOf(record));
    const catalog = await createCatalogLoader(pool, ownerId)([record]);
    await write(JSON.stringify(presentRecords(kind, [record], properties, catalog)[0]));
  });
}
