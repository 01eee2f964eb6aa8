import { optionsOf } from '@rowlark/core';
import { range } from 'd3-array';
import Color from 'color';
import { accentIn, ACCENTS, PALETTES, type Scheme } from '../../theme';
import { optionColorOf, type Group, type ViewResult } from '../views';
import { MAX_COLORS, type LegendEntry } from './legend';

/** Red comes last, since rulers are red. */
const HUES = ['blue', 'amber', 'green', 'violet', 'pink', 'teal', 'olive', 'red'] as const;

/** Colours closer than this in CIELAB look alike, as the two greys do that slots 3 and 4 start with. */
const LEAST_DIFFERENCE = 15;

/** A series or a sector. */
export interface Colorable {
  id: string;
  /** Its index in the palette. It counts all of the class's groups, so no filter or search changes it. */
  place: number;
  /** An option's colour, or a slot's where there are no groups to tell apart. */
  ownColor: string | undefined;
}

export interface Layer<T> extends LegendEntry<T> {
  color: string;
}

export type Painter = <T extends Colorable>(entries: readonly LegendEntry<T>[], scheme: Scheme) => Layer<T>[];

/** A group of a choice or a tag keeps the colour that it has in the list, while there are hues enough for all. */
export function groupColorOf(
  { key }: Group,
  { columns: [column], groupPlaces }: ViewResult,
): string | undefined {
  if (!column || !optionsOf(column.property) || groupPlaces.size > HUES.length) return undefined;
  return key === null ? ACCENTS.grey.light : optionColorOf(column.property, String(key));
}

function paler(color: string, scheme: Scheme): string {
  return Color(color).mix(Color(PALETTES[scheme].card), 0.45).hex();
}

function colorAt(turn: number, scheme: Scheme): string {
  const { light, dark } = ACCENTS[HUES[turn % HUES.length] as (typeof HUES)[number]];
  // Marks need less contrast than text does, and brighter hues are easier to tell apart.
  const color = scheme === 'dark' ? dark : Color(light).mix(Color(dark), 0.3).hex();
  return turn < HUES.length ? color : paler(color, scheme);
}

function areAlike(a: string, b: string): boolean {
  const [first = [], second = []] = [a, b].map((color) => Color(color).lab().array());
  return Math.hypot(...first.map((part, i) => part - (second[i] as number))) < LEAST_DIFFERENCE;
}

/** An own colour that looks like an earlier one gives way to the palette. */
function withOwnColors<T extends Colorable>(entries: readonly LegendEntry<T>[], scheme: Scheme): Layer<T>[] {
  const wishes = entries.map(({ item }) => accentIn(scheme, item?.ownColor as string));
  const spares = HUES.map((_, turn) => colorAt(turn, scheme)).filter(
    (spare) => !wishes.some((wish) => areAlike(wish, spare)),
  );
  return wishes.map((wish, at) => {
    const isTaken = wishes.slice(0, at).some((earlier) => areAlike(earlier, wish));
    return { ...(entries[at] as LegendEntry<T>), color: isTaken ? (spares.shift() ?? wish) : wish };
  });
}

/**
 * Colours one chart's legends. An item gets the colour at its `place`. With more groups than colours some places have
 * none, so the painter hands out free ones and remembers them, and an item keeps its colour while the user filters.
 */
export function createPainter(): Painter {
  const given = new Map<string, number>();

  function turnsOf(items: readonly Colorable[]): Map<string, number> {
    const turns = new Map<string, number>();
    const free = new Set(range(MAX_COLORS));
    const claim = (id: string, turn: number): void => {
      if (!turns.has(id) && free.delete(turn)) turns.set(id, turn);
    };
    for (const [id, turn] of given) if (items.some((item) => item.id === id)) claim(id, turn);
    for (const { id, place } of items) claim(id, place);
    const everGiven = new Set(given.values());
    const unusedFirst = [...free].filter((turn) => !everGiven.has(turn)).concat([...free]);
    for (const { id } of items) unusedFirst.forEach((turn) => claim(id, turn));
    for (const [id, turn] of turns) if (!given.has(id)) given.set(id, turn);
    return turns;
  }

  return (entries, scheme) => {
    if (entries.every(({ item }) => item?.ownColor)) return withOwnColors(entries, scheme);
    const turns = turnsOf(entries.flatMap(({ item }) => item ?? []));
    return entries.map((entry) => {
      const turn = turns.get(entry.id);
      return {
        ...entry,
        color: turn === undefined ? paler(ACCENTS.grey[scheme], scheme) : colorAt(turn, scheme),
      };
    });
  };
}
