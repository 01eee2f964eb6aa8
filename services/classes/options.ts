import {
  groupBy,
  joinTags,
  labelsIn,
  LIMITS,
  nameKey,
  optionsOf,
  type Format,
  type Key,
  type Option,
  type Value,
  type ValueType,
} from '@rowlark/core';
import { ACCENTS, OPTION_ACCENTS } from '../../theme';
import type { PropertySettings, Relabel } from './design';

const OPTION_COLORS = OPTION_ACCENTS.map((name) => ACCENTS[name].light);

/** How many objects have each label. */
export type LabelCounts = ReadonlyMap<string, number>;

export function withOptions<S extends PropertySettings>(settings: S, options: readonly Option[]): S {
  return { ...settings, format: { ...settings.format, options } as Format };
}

export function countLabels(property: ValueType, values: readonly Value[]): LabelCounts {
  const counts = new Map<string, number>();
  for (const value of values)
    for (const label of labelsIn(property, value)) counts.set(label, (counts.get(label) ?? 0) + 1);
  return counts;
}

/** As many as a list can hold. */
export function mostUsedLabels(counts: LabelCounts): string[] {
  const mostUsed = [...counts].sort(([, a], [, b]) => b - a).slice(0, LIMITS.optionsPerProperty);
  return mostUsed.map(([label]) => label);
}

/** With the labels that are not listed yet at the end, as far as there is room, each in the least used colour. */
export function addOptions<S extends PropertySettings>(settings: S, labels: readonly string[]): S {
  const options = [...(optionsOf(settings) ?? [])];
  const listed = new Set(options.map(({ label }) => label));
  for (const label of new Set(labels)) {
    if (options.length >= LIMITS.optionsPerProperty) break;
    if (listed.has(label)) continue;
    const uses = OPTION_COLORS.map((color) => options.filter((option) => option.color === color).length);
    options.push({ label, color: OPTION_COLORS[uses.indexOf(Math.min(...uses))] });
  }
  return withOptions(settings, options);
}

export function createRelabeller(property: ValueType, relabels: readonly Relabel[]): (value: Key) => Value {
  const renamed = new Map(relabels);
  return (value) => {
    const labels = renamed.size > 0 ? labelsIn(property, value) : [];
    if (!labels.some((label) => renamed.has(label))) return value;
    const kept = labels.flatMap((label) => (renamed.has(label) ? (renamed.get(label) ?? []) : label));
    return joinTags(kept) || null;
  };
}

/** Renames an option, in the list and the default now and in the objects at Save. A label that is taken merges the two. */
export function relabelOption<S extends PropertySettings>(settings: S, [from, to]: Relabel): S {
  if (from === to) return settings;
  const options = optionsOf(settings) ?? [];
  const leavesList = to === null || options.some(({ label }) => label === to);
  const remaining = options.flatMap((option) => {
    if (option.label !== from) return option;
    return leavesList ? [] : { ...option, label: to };
  });

  const relabels = (settings.relabels ?? []).map(([first, last]): Relabel => [
    first,
    last === from ? to : last,
  ]);
  // After A was renamed to B and C to A, renaming A is about C's objects. Those stored with A still become B.
  if (!relabels.some(([first]) => first === from)) relabels.push([from, to]);

  const relabelled = { ...withOptions(settings, remaining), relabels };
  if (settings.default?.kind !== 'value') return relabelled;
  const value = createRelabeller(settings, [[from, to]])(settings.default.value);
  return { ...relabelled, default: value === null ? null : { kind: 'value', value } };
}

/** The merges that leave, of labels that differ only in case, the one that is used most. */
export function findCaseVariants(options: readonly Option[], counts: LabelCounts): Relabel[] {
  const labels = options
    .map(({ label }) => label)
    .sort((a, b) => (counts.get(b) ?? 0) - (counts.get(a) ?? 0));
  return [...groupBy(labels, nameKey).values()].flatMap(([usual = null, ...others]) =>
    others.map((label): Relabel => [label, usual]),
  );
}
