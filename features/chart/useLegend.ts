import { useMemo, useState } from 'react';
import { useAppearance } from '../../context/appearance';
import { createPainter, legendOf, type Colorable, type Layer } from '../../services/charts';

interface Legend<T> {
  layers: Layer<T>[];
  shown: Layer<T>[];
  /** Hiding the last one that is shown brings all of them back. */
  toggle(layer: Layer<T>): void;
}

/** Gives items their colours, and keeps which are hidden. */
export function useLegend<T extends Colorable>(
  items: readonly T[],
  weightOf: (item: T) => number,
): Legend<T> {
  const { scheme } = useAppearance();
  const [paint] = useState(createPainter);
  const [hiddenIds, setHiddenIds] = useState<string[]>([]);
  return useMemo(() => {
    const layers = paint(legendOf(items, weightOf), scheme);
    const unhidden = layers.filter(({ id }) => !hiddenIds.includes(id));
    const shown = unhidden.length > 0 ? unhidden : layers;
    const hidden = layers.filter((layer) => !shown.includes(layer)).map(({ id }) => id);
    const toggle = ({ id }: Layer<T>): void =>
      setHiddenIds(hidden.includes(id) ? hidden.filter((other) => other !== id) : [...hidden, id]);
    return { layers, shown, toggle };
  }, [items, weightOf, paint, scheme, hiddenIds]);
}
