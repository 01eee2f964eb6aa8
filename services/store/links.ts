import {
  isLive,
  linkedClassIdOf,
  memoize,
  PLAIN,
  readerOf,
  titlePropertyOf,
  type LinkTarget,
  type Property,
} from '@rowlark/core';
import memoizeOne from 'memoize-one';
import type { ClassData } from './classData';

type Targets = ReadonlyMap<string, LinkTarget>;

function withTargets(property: Property, targets: Targets | undefined): Property {
  return targets ? { ...property, findTarget: (objectId) => targets.get(objectId) } : property;
}

function targetsIn(dataClass: ClassData): Targets {
  const titleProperty = titlePropertyOf(dataClass.properties);
  const readTitle = titleProperty && readerOf(titleProperty);
  const targets = new Map<string, LinkTarget>();
  for (const object of dataClass.objects.concat(dataClass.deletedObjects))
    targets.set(object.id, {
      title: readTitle?.(object) ?? null,
      titleType: titleProperty ?? PLAIN.string,
      isDeleted: !isLive(object) || !isLive(dataClass),
    });
  return targets;
}

/** For a property that is not in a snapshot, and so has no `findTarget` yet. */
export function withLinkTargets(property: Property, classes: readonly ClassData[]): Property {
  const linked = classes.find(({ id }) => id === linkedClassIdOf(property));
  return withTargets(property, linked && targetsIn(linked));
}

function areSame(before: Targets, after: Targets): boolean {
  if (before.size !== after.size) return false;
  for (const [id, { title, titleType, isDeleted }] of after) {
    const old = before.get(id);
    if (old?.title !== title || old.titleType !== titleType || old.isDeleted !== isDeleted) return false;
  }
  return true;
}

function createClassLinks() {
  let known: Targets = new Map();
  return {
    // A new map makes every view that links here start afresh. Most edits change no title, and keep the old map.
    targets: memoizeOne((dataClass: ClassData) => {
      const current = targetsIn(dataClass);
      if (!areSame(known, current)) known = current;
      return known;
    }),
    properties: memoizeOne((properties: readonly Property[], ...targetsOfEach: (Targets | undefined)[]) =>
      properties.map((property, at) => withTargets(property, targetsOfEach[at])),
    ),
    dataClass: memoizeOne((dataClass: ClassData, properties: readonly Property[]) => ({
      ...dataClass,
      properties,
    })),
  };
}

/** Makes the function that gives each link property its `findTarget`. A class without links passes as it is. */
export function createLinker(): (classes: readonly ClassData[]) => ClassData[] {
  const known = new Map<string, ReturnType<typeof createClassLinks>>();
  const linksOf = memoize((_classId: string) => createClassLinks(), known);
  return (classes) => {
    const byId = new Map(classes.map((dataClass) => [dataClass.id, dataClass]));
    for (const id of known.keys()) if (!byId.has(id)) known.delete(id);
    return classes.map((dataClass) => {
      if (!dataClass.properties.some(linkedClassIdOf)) return dataClass;
      const targets = dataClass.properties.map((property) => {
        const linked = byId.get(linkedClassIdOf(property) ?? '');
        return linked && linksOf(linked.id).targets(linked);
      });
      const own = linksOf(dataClass.id);
      return own.dataClass(dataClass, own.properties(dataClass.properties, ...targets));
    });
  };
}
