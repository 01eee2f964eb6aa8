import {
  byCreation,
  byOrder,
  createObjectReader,
  isLive,
  memoize,
  OBJECT_CAPS,
  readView,
  type DataClass,
  type DataObject,
  type Feed,
  type MediaAsset,
  type Property,
  type RecordSets,
  type StoredObject,
  type UserProfile,
  type ViewSetting,
} from '@rowlark/core';
import memoizeOne from 'memoize-one';
import { isFeedOwned } from './batches';
import { canWrite } from './deviceState';
import { sendableItems } from './outbox';
import type { DeviceState, NotSavedEntry, OutboxItem } from './types';

/** Local entries whose key starts with this count as work that the server does not have yet. */
export const UNSENT_LOCAL_PREFIX = 'unsent:';

/** A class with all that belongs to it. Each part keeps its identity for as long as it is unchanged. */
export interface ClassData extends DataClass {
  /** Live ones, in their order. */
  properties: readonly Property[];
  /** Live ones, in creation order. */
  objects: readonly DataObject[];
  /** Those in Recently deleted. `updatedAt` says when they went there. */
  deletedObjects: readonly DataObject[];
  /** The views that have been saved. A class made through the API starts with none. */
  views: readonly ViewSetting[];
  feed: Feed | undefined;
}

export interface AccountSnapshot {
  profile: UserProfile;
  /** False until the account's data has arrived on this device for the first time. */
  hasPulled: boolean;
  canWrite: boolean;
  cap: number;
  usedObjects: number;
  /** In creation order. */
  classes: readonly ClassData[];
  deletedClasses: readonly ClassData[];
  assets: ReadonlyMap<string, MediaAsset>;
  outbox: readonly OutboxItem[];
  /** How many of the user's changes are still on their way to the server. */
  waiting: number;
  notSaved: readonly NotSavedEntry[];
  local: ReadonlyMap<string, unknown>;
}

function createClassReader(): (index: RecordSets, dataClass: DataClass) => ClassData {
  const readersFor = memoizeOne((all: readonly Property[]) => ({
    properties: all.filter(isLive).sort(byOrder),
    object: memoize(createObjectReader(all), new WeakMap()),
    view: memoize((view: ViewSetting) => readView(view, all), new WeakMap()),
  }));
  type Readers = ReturnType<typeof readersFor>;

  const readObjects = memoizeOne((stored: readonly StoredObject[], read: Readers) => {
    const objects: DataObject[] = [];
    const deletedObjects: DataObject[] = [];
    for (const object of stored) {
      if (object.presence !== 'erased') (isLive(object) ? objects : deletedObjects).push(read.object(object));
    }
    return { objects, deletedObjects };
  });
  const readViews = memoizeOne((views: readonly ViewSetting[], read: Readers) =>
    views.filter(isLive).map(read.view),
  );
  const assemble = memoizeOne(
    (
      dataClass: DataClass,
      read: Readers,
      objects: readonly StoredObject[],
      views: readonly ViewSetting[],
      feeds: readonly Feed[],
    ) => ({
      ...dataClass,
      ...readObjects(objects, read),
      properties: read.properties,
      views: readViews(views, read),
      feed: feeds.find(isLive),
    }),
  );

  return (index, dataClass) => {
    const { id } = dataClass;
    const read = readersFor(index.properties.ofClass(id));
    return assemble(
      dataClass,
      read,
      index.objects.ofClass(id),
      index.views.ofClass(id),
      index.feeds.ofClass(id),
    );
  };
}

function countWaiting(state: DeviceState): number {
  const records = sendableItems(state).reduce(
    (sum, item) => sum + item.records.filter((record) => !isFeedOwned(record)).length,
    0,
  );
  return records + [...state.local.keys()].filter((key) => key.startsWith(UNSENT_LOCAL_PREFIX)).length;
}

/** Makes the immutable picture that screens read, redoing only the classes that changed. */
export function createSnapshotReader(): (state: DeviceState, now: number) => AccountSnapshot {
  let classReaders = new Map<string, ReturnType<typeof createClassReader>>();
  return (state, now) => {
    const earlierReaders = classReaders;
    classReaders = new Map();
    const all = state.visible.classes
      .all()
      .filter(({ presence }) => presence !== 'erased')
      .sort(byCreation)
      .map((dataClass) => {
        const read = earlierReaders.get(dataClass.id) ?? createClassReader();
        classReaders.set(dataClass.id, read);
        return read(state.visible, dataClass);
      });
    const classes = all.filter(isLive);
    return {
      profile: state.pull.profile,
      hasPulled: state.pull.cursor !== null,
      canWrite: canWrite(state.pull, now),
      cap: OBJECT_CAPS[state.pull.profile.tier],
      usedObjects: classes.reduce((sum, { objects }) => sum + objects.length, 0),
      classes,
      deletedClasses: all.filter(({ presence }) => presence === 'deleted'),
      assets: state.assets,
      outbox: state.outbox,
      waiting: countWaiting(state),
      notSaved: state.notSaved,
      local: state.local,
    };
  };
}

/** Whether removing the account's data from this device would lose anything. */
export function hasUnsentWork({ waiting, notSaved }: AccountSnapshot): boolean {
  return waiting > 0 || notSaved.length > 0;
}
