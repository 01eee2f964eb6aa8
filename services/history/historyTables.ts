import { DAY_MS, LIMITS, splitBySize } from '@rowlark/core';
import type { SqlDatabase } from '../store/sqlDatabase';
import { BYTES_PER_STATEMENT, jsonOfEach } from '../store/tables';
import { cutShort, type HistoryEntry, type NewEntry } from './entries';
import { verbOf, type Revision } from './revisions';

const ENTRIES_PER_STATEMENT = 200;

/** Without either, all of the account. */
export interface HistoryScope {
  classId?: string;
  objectId?: string;
}

function cutoffAt(now: number): string {
  return new Date(now - LIMITS.historyDays * DAY_MS).toISOString();
}

/**
 * The text by which to find an object's revisions, which SQLite does much faster than parsing JSON. An empty one
 * matches all.
 */
function markOf(objectId: string | undefined): string {
  return objectId === undefined ? '' : `"id":"${objectId}"`;
}

/**
 * Runs in the save's transaction. `end_byte` is the running total of bytes written. It orders the entries, and shows
 * without a sum which ones are past the limit on bytes.
 */
export async function writeEntry(database: SqlDatabase, { entry, revisions }: NewEntry): Promise<void> {
  const { id, classId, savedAt } = entry;
  await database.runAsync('DELETE FROM history WHERE id = ? OR saved_at < ?', [
    id,
    cutoffAt(Date.parse(savedAt)),
  ]);
  for (const part of splitBySize(jsonOfEach(revisions), ({ length }) => length, BYTES_PER_STATEMENT))
    await database.runAsync('INSERT INTO history_parts VALUES (?, ?)', [id, `[${part.join()}]`]);
  await database.runAsync(
    `INSERT INTO history VALUES (
       (SELECT coalesce(max(end_byte), 0) FROM history) + octet_length(?4) +
         (SELECT sum(octet_length(body)) FROM history_parts WHERE entry_id = ?1),
       ?1, ?2, ?3, ?4)`,
    [id, classId, savedAt, JSON.stringify(entry)],
  );
  await database.execAsync(
    `DELETE FROM history WHERE end_byte < (SELECT max(end_byte) FROM history) - ${LIMITS.historyBytes}`,
  );
}

/** Stops reading once it has `enough`. An entry that is no longer kept has none. */
export async function readRevisions(
  database: SqlDatabase,
  entryId: string,
  { objectId }: HistoryScope,
  enough = Infinity,
): Promise<Revision[]> {
  let revisions: Revision[] = [];
  for (let after = 0; revisions.length < enough;) {
    const [part] = await database.getAllAsync<{ place: number; body: string }>(
      `SELECT rowid AS place, body FROM history_parts
       WHERE entry_id = ? AND rowid > ${after} AND instr(body, ?) ORDER BY rowid LIMIT 1`,
      [entryId, markOf(objectId)],
    );
    if (!part) break;
    const held = JSON.parse(part.body) as Revision[];
    revisions = revisions.concat(
      objectId ? held.filter(({ kind, id }) => kind === 'objects' && id === objectId) : held,
    );
    after = part.place;
  }
  return revisions;
}

/** The entry as if it had touched nothing else. */
function narrowedTo(revision: Revision, entry: HistoryEntry): HistoryEntry {
  const objectCounts = { [verbOf(revision)]: 1 };
  return {
    ...entry,
    lead: cutShort(revision),
    revisionCount: 1,
    objectCounts,
    designCount: 0,
    isPartial: false,
  };
}

/** Newest first. */
export async function readEntries(
  database: SqlDatabase,
  scope: HistoryScope,
  now: number,
): Promise<HistoryEntry[]> {
  const entries: HistoryEntry[] = [];
  for (let before = Number.MAX_SAFE_INTEGER; ;) {
    const rows = await database.getAllAsync<{ place: number; body: string }>(
      `SELECT end_byte AS place, body FROM history
       WHERE end_byte < ${before} AND saved_at >= ? AND ? IN (class_id, '')
         AND (?3 = '' OR EXISTS (SELECT 1 FROM history_parts AS part WHERE entry_id = id AND instr(part.body, ?3)))
       ORDER BY end_byte DESC LIMIT ${ENTRIES_PER_STATEMENT}`,
      [cutoffAt(now), scope.classId ?? '', markOf(scope.objectId)],
    );
    for (const { place, body } of rows) {
      const entry = JSON.parse(body) as HistoryEntry;
      before = place;
      if (!scope.objectId) entries.push(entry);
      else
        for (const own of await readRevisions(database, entry.id, scope, 1))
          entries.push(narrowedTo(own, entry));
    }
    if (rows.length < ENTRIES_PER_STATEMENT) return entries;
  }
}
