import {
  convertsValues,
  holdsDates,
  isComparable,
  isDeepEqual,
  linkedClassIdOf,
  rulesOf,
  type DataClass,
  type Property,
  type PropertyDefault,
  type ValueType,
} from '@rowlark/core';

/** The class's own fields that the Class editor sets. */
export const LOOKS = ['name', 'icon', 'color'] as const;

/** Those of a property's fields that are stored and merged one by one. Its type, format and formula go together. */
export const SINGLE_FIELDS = ['name', 'default', 'required', 'isTitle'] as const;

const STORED_FIELDS = ['id', 'type', 'format', 'formula', ...SINGLE_FIELDS] as const;

/** A label as the objects have it, and what it becomes. Null takes it from them. */
export type Relabel = [from: string, to: string | null];

/** How the values that are there get into a property's new shape. */
export interface Transition {
  /** What a bare 1 stands for as a percentage or a duration. */
  unitSize?: number;
  relabels?: Relabel[];
  /** Whether a link gets a new object for each title that its class lacks. */
  createsTargets?: boolean;
}

export type PropertyDesign = Pick<Property, (typeof STORED_FIELDS)[number]> & Transition;

/** What a property's own screen decides. */
export type PropertySettings = Omit<PropertyDesign, 'name'>;

/** What the Class editor decides. */
export interface ClassDesign extends Pick<DataClass, (typeof LOOKS)[number]> {
  properties: readonly PropertyDesign[];
}

/** A field that is missing, null or false is unset, and one that has become unset is given as null. */
export function changedFields<T, Field extends keyof T>(
  before: NoInfer<T> | undefined,
  after: T,
  fields: readonly Field[],
): Partial<Pick<T, Field>> {
  const orNull = (value: unknown): unknown => (value === false ? null : (value ?? null));
  const changed = fields.filter((field) => !isDeepEqual(orNull(before?.[field]), orNull(after[field])));
  return Object.fromEntries(changed.map((field) => [field, orNull(after[field])])) as Partial<Pick<T, Field>>;
}

/** The fields that a property and its design have in common, without those that are unset. */
export function storedFieldsOf(property: PropertyDesign): PropertyDesign {
  return changedFields(undefined, property, STORED_FIELDS) as PropertyDesign;
}

export function byId<P extends { id: string }>(properties: readonly P[]): Map<string, P> {
  return new Map(properties.map((property) => [property.id, property]));
}

/** Whether a default that was chosen for `from` means the same for `to`. */
export function defaultCarriesOver(chosen: PropertyDefault, from: ValueType, to: ValueType): boolean {
  if (chosen.kind === 'today' || chosen.kind === 'now') return holdsDates(to);
  if (chosen.kind !== 'value') return isComparable(to);
  if (!convertsValues(from, to)) return linkedClassIdOf(from) === linkedClassIdOf(to);
  return !rulesOf(from).isCoded && !rulesOf(to).isCoded && rulesOf(to).check(chosen.value) === chosen.value;
}

/** The settings with a change laid over them, and without a default that no longer fits. */
export function changeSettings<S extends PropertySettings>(
  settings: S,
  change: Partial<PropertySettings>,
): S {
  const changed = { ...settings, ...change };
  const keepsDefault =
    'default' in change || !settings.default || defaultCarriesOver(settings.default, settings, changed);
  return keepsDefault ? changed : { ...changed, default: null };
}
