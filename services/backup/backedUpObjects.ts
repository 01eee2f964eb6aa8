import { isLive, linkedClassIdOf, rulesOf, type DataObject, type Property, type Value } from '@rowlark/core';
import type { ClassData } from '../store/snapshot';
import type { BackedUpObject } from './format';

const PART_CHARACTERS = 64 * 1024;

/** The classes with only those of their deleted objects that a live one links to. */
export function withLinkedDeletions(classes: readonly ClassData[]): ClassData[] {
  const linkedIds = new Set<Value | undefined>();
  for (const { properties, objects } of classes)
    for (const { id } of properties.filter(linkedClassIdOf))
      for (const { values } of objects) linkedIds.add(values[id]);
  return classes.map((dataClass) => ({
    ...dataClass,
    deletedObjects: dataClass.deletedObjects.filter(({ id }) => linkedIds.has(id)),
  }));
}

function lineOf(object: DataObject, links: readonly Property[]): BackedUpObject {
  const { id, createdAt, values, origin } = object;
  const titles = links.flatMap((link) => {
    const targetId = values[link.id];
    const title = targetId && rulesOf(link).toCell?.(targetId);
    return title ? [[targetId, `${title}`] as const] : [];
  });
  return {
    id,
    presence: isLive(object) ? undefined : 'deleted',
    createdAt,
    values,
    titles: titles.length > 0 ? Object.fromEntries(titles) : undefined,
    origin: origin ?? undefined,
  };
}

/** A class's objects file, in parts. */
export function* objectLines({ properties, objects, deletedObjects }: ClassData): Generator<string> {
  const links = properties.filter(linkedClassIdOf);
  let part = '';
  for (const object of objects.concat(deletedObjects)) {
    part += `${JSON.stringify(lineOf(object, links))}\n`;
    if (part.length < PART_CHARACTERS) continue;
    yield part;
    part = '';
  }
  yield part;
}
