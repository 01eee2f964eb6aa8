import {
  groupBy,
  nameKey,
  readerOf,
  rulesOf,
  type Key,
  type Value,
  type Valued,
  type ValueType,
} from '@rowlark/core';

export type TitleProperty = ValueType & { id: string };

/** A title as Export writes it, without regard to case or surrounding spaces. */
export function titleKey(titleType: ValueType, title: Key): string {
  return nameKey(String(rulesOf(titleType).toCell?.(title) ?? title));
}

/**
 * Makes the function that finds all objects with a title. Where `text` is no title as Export writes it, `value` is
 * tried, which is what the text reads as: the number in "1,5" or the day in "3/14/24".
 */
export function createTitleMatcher<O extends Valued>(
  titleProperty: TitleProperty,
  objects: Iterable<O>,
): (text: string, value?: Value) => O[] {
  const keyOf = (title: Value = null): string | null =>
    title === null ? null : titleKey(titleProperty, title);
  const readTitle = readerOf(titleProperty);
  const byTitle = groupBy(objects, (object) => keyOf(readTitle(object)));
  byTitle.delete(null);
  return (text, value) => byTitle.get(nameKey(text)) ?? byTitle.get(keyOf(value)) ?? [];
}
