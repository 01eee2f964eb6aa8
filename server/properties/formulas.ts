import {
  bindFormulas,
  catalogOfRecords,
  type Catalog,
  type CatalogRecords,
  type IdentifiedEdit,
  type RecordKind,
  type Refusal,
} from '@rowlark/core';
import type { Queryable } from '../database/pool';

export function hasFormula(record: object): boolean {
  return 'formula' in record && Boolean(record.formula);
}

/**
 * The classes and properties that formulas can name. What can be large is left out: lists of choices, and the
 * formulas of classes that `edits` leave alone.
 */
async function selectCatalogRecords(
  db: Queryable,
  ownerId: string,
  edits: readonly IdentifiedEdit<'properties'>[],
): Promise<CatalogRecords> {
  const { rows: classes } = await db.query<CatalogRecords['classes'][number]>(
    "SELECT id, name, presence FROM classes WHERE owner_id = $1 AND presence <> 'erased' ORDER BY created_at, id",
    [ownerId],
  );
  const { rows: properties } = await db.query<CatalogRecords['properties'][number]>(
    `SELECT id, class_id AS "classId", name, presence, type, is_title AS "isTitle",
       jsonb_set(format, '{options}', '[]', false) AS format,
       CASE WHEN class_id = ANY($2) OR class_id IN (SELECT class_id FROM properties WHERE owner_id = $1 AND id = ANY($3))
         THEN formula END AS formula
     FROM properties WHERE owner_id = $1 AND presence <> 'erased' ORDER BY position, created_at, id`,
    [ownerId, edits.map(({ classId }) => classId), edits.map(({ id }) => id)],
  );
  return { classes, properties };
}

/** The names that the account's formulas are shown with. */
export async function loadCatalog(db: Queryable, ownerId: string): Promise<Catalog> {
  return catalogOfRecords(await selectCatalogRecords(db, ownerId, []));
}

/** The API's callers write formulas with names. Devices send them as they are stored. */
export async function withStoredFormulas<K extends RecordKind>(
  db: Queryable,
  ownerId: string,
  edits: IdentifiedEdit<K>[],
): Promise<{ edits: IdentifiedEdit<K>[]; refused: Refusal[] }> {
  if (!edits.some(hasFormula)) return { edits, refused: [] };
  const propertyEdits = edits as IdentifiedEdit<'properties'>[];
  const bound = bindFormulas(propertyEdits, await selectCatalogRecords(db, ownerId, propertyEdits));
  return { ...bound, edits: bound.edits as IdentifiedEdit<K>[] };
}
