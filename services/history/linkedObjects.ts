import {
  groupBy,
  isLive,
  linkedClassIdOf,
  type Edit,
  type RecordSets,
  type StoredObject,
} from '@rowlark/core';
import { forEachInSteps, type Steps } from '../async/steps';

/** Of the objects that the edits erase, those that a link would still lead to from an object that stays. */
export function* linkedAmong(
  edits: ReadonlyMap<string, Edit<'objects'>>,
  { classes, properties, objects }: RecordSets,
): Steps<Set<string>> {
  const linked = new Set<string>();
  if (![...edits.values()].some(({ presence }) => presence === 'erased')) return linked;
  const linksByClass = groupBy(
    properties
      .all()
      .filter((each) => isLive(each) && isLive(classes.get(each.classId)) && linkedClassIdOf(each)),
    ({ classId }) => classId,
  );

  function followLinks({ id, classId, values }: StoredObject): void {
    const edited = edits.get(id)?.values ?? {};
    for (const link of linksByClass.get(classId) ?? []) {
      const targetId = String(link.id in edited ? edited[link.id] : values[link.id]);
      if (edits.get(targetId)?.presence === 'erased') linked.add(targetId);
    }
  }

  for (const classId of linksByClass.keys())
    yield* forEachInSteps(objects.ofClass(classId), (object) => {
      if ((edits.get(object.id)?.presence ?? object.presence) === 'live') followLinks(object);
    });
  // An object that is spared may link to further ones. They join the set, and this loop reaches them too.
  for (const id of linked) {
    const spared = objects.get(id);
    if (spared) followLinks(spared);
  }
  return linked;
}
