import {
  holdsStrings,
  labelsIn,
  optionsOf,
  propertyValue,
  readerOf,
  titlePropertyOf,
  type DataObject,
} from '@rowlark/core';
import { ascending } from 'd3-array';
import type { ClassData } from '../../../services/store/snapshot';
import { foldForSearch } from '../../../services/views';
import type { EditorSetting } from '../props';

type Offering = EditorSetting['property'];
type Objects = readonly Pick<DataObject, 'values'>[];

/** A longer list shows only its latest labels as chips, and the others through a search. */
const MOST_CHIPS = 12;
const CHIPS_OF_LONG_LIST = 6;

const SORTS_LAST = '\uffff';

/** What the objects hold in a property, each once, that of the newest object first. */
export function usedLabels(property: Offering, objects: Objects = []): string[] {
  const held = property.id ? objects.map(readerOf({ ...property, id: property.id })) : [];
  const values = new Set(held.reverse().filter((value) => typeof value === 'string'));
  return [...new Set([...values].flatMap((value) => labelsIn(property, value)))];
}

/** `all` is the list and then the values outside it. `chips` starts with the label that was used last. */
export function offerLabels(property: Offering, used: readonly string[]): { all: string[]; chips: string[] } {
  const all = [...new Set([...(optionsOf(property) ?? []).map(({ label }) => label), ...used])];
  if (all.length <= MOST_CHIPS) return { all, chips: [...new Set([...used.slice(0, 1), ...all])] };
  return { all, chips: [...new Set([...used, ...all])].slice(0, CHIPS_OF_LONG_LIST) };
}

/** Makes the function that finds the items with every typed word. Equal texts come first, then those that start so. */
export function createFinder<T>(
  items: readonly T[],
  textOf: (item: T) => string,
): (typed: string) => readonly T[] {
  let texts: string[] | undefined;
  return (typed) => {
    const wanted = foldForSearch(typed).trim();
    if (wanted === '') return items;
    texts ??= items.map((item) => foldForSearch(textOf(item)));
    const words = wanted.split(/\s+/);
    const [equal, starting, others]: [T[], T[], T[]] = [[], [], []];
    texts.forEach((text, at) => {
      if (text.startsWith(wanted)) (text === wanted ? equal : starting).push(items[at] as T);
      else if (words.every((word) => text.includes(word))) others.push(items[at] as T);
    });
    return equal.concat(starting, others);
  };
}

/** From A to Z where titles are words, and else the newest first. A phone's collator is too slow for 9,999 of them. */
export function inPickingOrder({
  properties,
  objects,
}: Pick<ClassData, 'properties' | 'objects'>): DataObject[] {
  const property = titlePropertyOf(properties);
  if (!property || !holdsStrings(property)) return [...objects].reverse();
  return objects
    .map((object) => ({
      object,
      title: foldForSearch(String(propertyValue(object, property) ?? SORTS_LAST)),
    }))
    .sort((a, b) => ascending(a.title, b.title))
    .map(({ object }) => object);
}
