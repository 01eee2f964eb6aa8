import { LIMITS, rulesOf, type Values } from '@rowlark/core';
import { backedUpObjectSchema, BackupError, type BackedUpClass, type BackedUpObject } from './format';
import { decoded, parseJson } from './openBackup';
import { createOriginRestorer, type PropertyMap } from './restoreOrigins';

// JSON takes up to six characters for one (\u0001). The seventh leaves room for the line's keys.
const LONGEST_CELL = 7 * LIMITS.textLength;

function readValues(given: Values, properties: PropertyMap): Values | undefined {
  const values: Values = {};
  for (const oldId of Object.keys(given)) {
    const property = properties.get(oldId);
    if (!property) return undefined;
    const value = given[oldId] === null ? null : rulesOf(property).check(given[oldId]);
    if (value === undefined) return undefined;
    values[property.id] = value;
  }
  return values;
}

/** A class's objects with every value checked, and keyed by its new property. */
export async function readObjects(
  chunks: AsyncIterable<Uint8Array>,
  { objectsFile, objectCount, deletedCount }: BackedUpClass,
  properties: PropertyMap,
): Promise<BackedUpObject[]> {
  const objects: BackedUpObject[] = [];
  const restoreOrigin = createOriginRestorer(properties);
  const awaited = { live: objectCount, deleted: deletedCount };
  let lineNumber = 0;

  function take(line: string): void {
    const place = `${objectsFile}:${++lineNumber}`;
    if (line.trim() === '') return;
    const object = backedUpObjectSchema.safeParse(parseJson(line, place)).data;
    const values = object && readValues(object.values, properties);
    if (!values) throw new BackupError('damaged', place);
    const presence = object.presence ?? 'live';
    if (awaited[presence] === 0) throw new BackupError('damaged', place);
    awaited[presence]--;
    objects.push({ ...object, values, origin: restoreOrigin(object) });
  }

  let unfinished = '';
  for await (const text of decoded(chunks)) {
    const [first, ...others] = text.split('\n');
    unfinished += first;
    for (const next of others) {
      take(unfinished);
      unfinished = next;
    }
    if (unfinished.length > (properties.size + 1) * LONGEST_CELL) throw new BackupError('overblown');
  }
  if (unfinished !== '') take(unfinished);
  if (awaited.live + awaited.deleted > 0) throw new BackupError('damaged', objectsFile);
  return objects;
}
