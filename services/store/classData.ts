import {
  byOrder,
  createObjectReader,
  hasContent,
  isAnswerUnderstood,
  isLive,
  isPlanUnderstood,
  isUnderstood,
  mapPropertyIds,
  memoize,
  readView,
  type DataClass,
  type DataObject,
  type Feed,
  type Property,
  type RecordBase,
  type RecordOf,
  type RecordSets,
  type StoredObject,
  type ViewSetting,
} from '@rowlark/core';
import memoizeOne from 'memoize-one';
import { forEachInSteps, type Steps } from '../async/steps';

/** What a class holds that only a newer Rowlark understands. It stays in the store, and screens are not given it. */
interface NewerParts {
  propertyNames: string[];
  viewIndexes: number[];
  hasFeed: boolean;
  objectCount: number;
}

/** A class with all that belongs to it. Each part keeps its identity for as long as it is unchanged. */
export interface ClassData extends DataClass {
  /** Live ones, in their order. */
  properties: readonly Property[];
  /** Kept so that a formula which used one can still show its name. */
  deletedProperties?: readonly Property[];
  /** Live ones, in creation order. */
  objects: readonly DataObject[];
  /** Those in Recently deleted. `updatedAt` says when they went there. */
  deletedObjects: readonly DataObject[];
  /** The views that have been saved. A class made through the API starts with none. */
  views: readonly ViewSetting[];
  feed: Feed | undefined;
  newer?: NewerParts;
}

/** Unlike `isLive`, it holds for a presence that this release does not know. */
function isInUse({ presence }: RecordBase): boolean {
  return presence !== 'deleted' && presence !== 'erased';
}

function createReaders(all: readonly Property[]) {
  const inUse = all.filter(isInUse);
  const newerProperties = inUse.filter((property) => !isUnderstood('properties', property));
  return {
    properties: inUse.filter((property) => isUnderstood('properties', property)).sort(byOrder),
    deletedProperties: all.filter(({ presence }) => presence === 'deleted'),
    newerProperties,
    object: memoize(createObjectReader(all), new WeakMap()),
    view: memoize((view: ViewSetting) => readView(view, all), new WeakMap()),
  };
}

type Readers = ReturnType<typeof createReaders>;

function usesNewerProperty(settings: object, { newerProperties }: Readers): boolean {
  if (newerProperties.length === 0) return false;
  const used = new Set<string>();
  mapPropertyIds(settings, (id) => {
    used.add(id);
    return id;
  });
  return newerProperties.some(({ id }) => used.has(id));
}

function sortOut<K extends 'views' | 'feeds'>(kind: K, stored: readonly RecordOf<K>[], read: Readers) {
  const inUse = stored.filter(isInUse);
  const usable = inUse.filter((record) => isUnderstood(kind, record) && !usesNewerProperty(record, read));
  return { usable, newer: inUse.filter((record) => !usable.includes(record)) };
}

function readObjects(stored: readonly StoredObject[], read: Readers) {
  const objects: DataObject[] = [];
  const deletedObjects: DataObject[] = [];
  let newerCount = 0;
  for (const object of stored) {
    if (object.presence === 'erased') continue;
    if (isUnderstood('objects', object))
      (isLive(object) ? objects : deletedObjects).push(read.object(object));
    else if (isInUse(object)) newerCount++;
  }
  return { objects, deletedObjects, newerCount };
}

function readViews(stored: readonly ViewSetting[], read: Readers) {
  const { usable, newer } = sortOut('views', stored, read);
  return { views: usable.map(read.view), newerViews: newer };
}

export interface ClassReader {
  /** Does the slow part of `read` ahead, which is converting each object after a property has changed. */
  prepare(index: RecordSets, classId: string): Steps<void>;
  read(index: RecordSets, dataClass: DataClass): ClassData;
}

/** Reads one class again and again, redoing only the parts that have changed. */
export function createClassReader(): ClassReader {
  const readersFor = memoizeOne(createReaders);
  const objectsFor = memoizeOne(readObjects);
  const viewsFor = memoizeOne(readViews);
  const assemble = memoizeOne(
    (
      dataClass: DataClass,
      read: Readers,
      storedObjects: readonly StoredObject[],
      storedViews: readonly ViewSetting[],
      storedFeeds: readonly Feed[],
    ): ClassData => {
      const { newerCount, ...objects } = objectsFor(storedObjects, read);
      const { views, newerViews } = viewsFor(storedViews, read);
      const feeds = sortOut('feeds', storedFeeds, read);
      const hasNewerParts =
        read.newerProperties.length + newerViews.length + feeds.newer.length + newerCount > 0;
      const newer = {
        propertyNames: read.newerProperties.map(({ name }) => name),
        viewIndexes: newerViews.map(({ index }) => index),
        hasFeed: feeds.newer.length > 0,
        objectCount: newerCount,
      };
      const { answer } = dataClass;
      return {
        ...dataClass,
        ...objects,
        importPlans: dataClass.importPlans.filter(
          (plan) => isPlanUnderstood(plan) && !usesNewerProperty(plan, read),
        ),
        answer: answer && isAnswerUnderstood(answer) && !usesNewerProperty(answer, read) ? answer : null,
        properties: read.properties,
        deletedProperties: read.deletedProperties,
        views,
        feed: feeds.usable[0],
        newer: hasNewerParts ? newer : undefined,
      };
    },
  );

  // An unchanged class gets its finished generator back, so preparing it again costs nothing.
  const preparation = memoizeOne((stored: readonly StoredObject[], read: Readers) =>
    forEachInSteps(
      stored,
      (object) => hasContent(object) && isUnderstood('objects', object) && read.object(object),
    ),
  );

  return {
    prepare: (index, id) => preparation(index.objects.ofClass(id), readersFor(index.properties.ofClass(id))),
    read(index, dataClass) {
      const { id } = dataClass;
      const read = readersFor(index.properties.ofClass(id));
      return assemble(
        dataClass,
        read,
        index.objects.ofClass(id),
        index.views.ofClass(id),
        index.feeds.ofClass(id),
      );
    },
  };
}
