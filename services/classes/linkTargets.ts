import {
  createIdSequence,
  isCalculated,
  memoize,
  nameKey,
  propertyValue,
  titlePropertyOf,
  type Edit,
  type Key,
  type Notation,
} from '@rowlark/core';
import { createTitleMatcher } from '../links/titles';
import type { ClassData } from '../store/snapshot';
import type { PropertySettings } from './design';

/** What a class's edit depends on outside that class. */
export interface Surroundings {
  notation: Notation;
  classes: readonly ClassData[];
  /** How many more objects the plan allows. */
  room: number;
}

/** The objects that one edit's links can lead to. Those that it adds are shared by all of its properties. */
export interface LinkTargets {
  titleOf(classId: string): PropertySettings | undefined;
  /** The ids of the objects with this title, oldest first. Case counts only where it decides. */
  find(classId: string, title: Key): string[];
  /** The id of a new object with this title. Undefined where the plan has no room for it. */
  add(classId: string, title: Key): string | undefined;
  /** The id that `add` has given to this title. */
  findAdded(classId: string, title: Key): string | undefined;
  added(): Edit<'objects'>[];
}

const keyOf = (classId: string, title: Key): string => `${classId} ${nameKey(String(title))}`;

/** `ownTitle` is the title property that the edited class is about to have. */
export function createLinkTargets(
  edited: ClassData,
  ownTitle: PropertySettings | undefined,
  { classes, room }: Surroundings,
): LinkTargets {
  const nextId = createIdSequence();
  const added = new Map<string, Edit<'objects'>>();

  const targetOf = memoize((classId: string) => {
    const isOwn = classId === edited.id;
    const { properties = [], objects = [] } =
      (isOwn ? edited : classes.find(({ id }) => id === classId)) ?? {};
    const title = isOwn
      ? (properties.find(({ id }) => id === ownTitle?.id) ?? ownTitle)
      : titlePropertyOf(properties);
    return { title, match: title && createTitleMatcher(title, objects) };
  });

  return {
    titleOf: (classId) => targetOf(classId).title,
    find(classId, title) {
      const { title: property, match } = targetOf(classId);
      const alike = match?.('', title) ?? [];
      const exact = alike.filter((object) => property && propertyValue(object, property) === title);
      return (exact.length > 0 ? exact : alike).map(({ id }) => id);
    },
    add(classId, title) {
      const key = keyOf(classId, title);
      const property = targetOf(classId).title;
      if (property && !isCalculated(property) && !added.has(key) && added.size < room)
        added.set(key, { id: nextId(), classId, values: { [property.id]: title } });
      return added.get(key)?.id;
    },
    findAdded: (classId, title) => added.get(keyOf(classId, title))?.id,
    added: () => [...added.values()],
  };
}
