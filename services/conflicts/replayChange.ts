import { isDeepEqual } from '@rowlark/core';

export function isComposite(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

/** A list that is not set is an empty one. */
function listOf(value: unknown): unknown[] {
  return (value ?? []) as unknown[];
}

/** `list` without one copy of each of `others`. */
function without(list: readonly unknown[], others: readonly unknown[]): unknown[] {
  const rest = [...list];
  for (const other of others) {
    const index = rest.findIndex((item) => isDeepEqual(item, other));
    if (index >= 0) rest.splice(index, 1);
  }
  return rest;
}

/** Undefined where `current` lacks an item that the change replaces, or has replaced one that the change removes. */
function replayOnList(from: unknown[], to: unknown[], current: unknown[]): unknown[] | undefined {
  const removed = without(from, to);
  const added = without(to, from);
  const addedByOthers = without(current, [...from, ...added]);
  const isRemovedByOthers = without(removed, current).length > 0;
  if (isRemovedByOthers && (added.length > 0 || addedByOthers.length > 0)) return undefined;
  const result = without(current, removed);
  for (const item of without(added, result)) result.splice(to.indexOf(item), 0, item);
  return result;
}

/**
 * A three-way merge of one setting: makes the change between `from` and `to` on `current`, which has changed in its own
 * way. Where both changed the same part, `current` stays and `onClash` is called. Undo replays a change backwards, and
 * sync replays one device's change on another's.
 */
export function replayChange(
  field: string,
  from: unknown,
  to: unknown,
  current: unknown,
  onClash?: () => void,
): unknown {
  if (isDeepEqual(from, to) || isDeepEqual(to, current)) return current;
  if (isDeepEqual(from, current)) return to;
  let result: unknown;
  if ([from, to, current].some(Array.isArray)) {
    const [fromList, toList, currentList] = [listOf(from), listOf(to), listOf(current)];
    // Slots have fixed places. The items of any other list come and go.
    result =
      field === 'slots'
        ? currentList.map((slot, at) => replayChange('slot', fromList[at], toList[at], slot, onClash))
        : replayOnList(fromList, toList, currentList);
  } else if (isComposite(from) && isComposite(to) && isComposite(current)) {
    // The settings of one property would be wrong for another.
    if (from.propertyId === current.propertyId && to.propertyId === current.propertyId) {
      const keys = Object.keys({ ...to, ...current });
      result = Object.fromEntries(
        keys.map((key) => [key, replayChange(key, from[key], to[key], current[key], onClash)]),
      );
    }
  }
  if (!result) onClash?.();
  return result ?? current;
}
