import { fnv1a, optionsOf, type ValueType } from '@rowlark/core';
import { ACCENTS, OPTION_ACCENTS } from '../../theme';

/** A label's own colour as it is stored, or else one by its place. A label outside the list has one by its text. */
export function optionColorOf(property: ValueType, label: string): string {
  const options = optionsOf(property) ?? [];
  const place = options.findIndex((option) => option.label === label);
  const turn = place < 0 ? Math.abs(fnv1a(label)) : place;
  return options[place]?.color ?? ACCENTS[OPTION_ACCENTS[turn % OPTION_ACCENTS.length] ?? 'blue'].light;
}
