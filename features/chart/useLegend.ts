import Color from 'color';
import { useMemo, useState } from 'react';
import { useAppearance } from '../../context/appearance';
import { legendOf, type LegendEntry } from '../../services/charts';
import { accentIn, ACCENTS, PALETTES, type Scheme } from '../../theme';

/** Red comes last, since rulers are red. */
const HUES = ['blue', 'amber', 'green', 'violet', 'pink', 'teal', 'olive', 'red'] as const;

export interface Layer<T> extends LegendEntry<T> {
  color: string;
}

interface Legend<T> {
  layers: Layer<T>[];
  shown: Layer<T>[];
  /** Hiding the last one that is shown brings all of them back. */
  toggle(layer: Layer<T>): void;
}

function paler(color: string, scheme: Scheme): string {
  return Color(color).mix(Color(PALETTES[scheme].card), 0.45).hex();
}

function colorAt(position: number, scheme: Scheme): string {
  const { light, dark } = ACCENTS[HUES[position % HUES.length] as (typeof HUES)[number]];
  // Marks need less contrast than text does, and brighter hues are easier to tell apart.
  const color = scheme === 'dark' ? dark : Color(light).mix(Color(dark), 0.3).hex();
  return position < HUES.length ? color : paler(color, scheme);
}

/** Gives items their colours, and keeps which are hidden. `loneColor` is for an item that has no others beside it. */
export function useLegend<T extends { id: string }>(
  items: readonly T[],
  weightOf: (item: T) => number,
  loneColor: string,
): Legend<T> {
  const { scheme } = useAppearance();
  const [hiddenIds, setHiddenIds] = useState<string[]>([]);
  return useMemo(() => {
    const layers = legendOf(items, weightOf).map((entry, position) => {
      if (items.length === 1) return { ...entry, color: accentIn(scheme, loneColor) };
      return {
        ...entry,
        color: entry.item ? colorAt(position, scheme) : paler(ACCENTS.grey[scheme], scheme),
      };
    });
    const unhidden = layers.filter(({ id }) => !hiddenIds.includes(id));
    const shown = unhidden.length > 0 ? unhidden : layers;
    const toggle = (toggled: Layer<T>): void =>
      setHiddenIds(
        layers.filter((layer) => shown.includes(layer) === (layer === toggled)).map(({ id }) => id),
      );
    return { layers, shown, toggle };
  }, [items, weightOf, loneColor, scheme, hiddenIds]);
}
