import { CLASS_DEFAULTS, createShortId, holdsStrings } from '@rowlark/core';
import { storedFieldsOf, type ClassDesign, type PropertySettings } from '../../services/classes';

/** The name stands apart, so that typing it leaves the settings, and all that is worked out from them, alone. */
export interface RowValues {
  name: string;
  settings: PropertySettings;
}

/** What the formula editor holds of a row, before Done has made it the row's formula. */
export interface TypedFormula {
  id: string;
  text: string;
}

/** Rows are kept by id, apart from their order, so that moving or deleting one renders none of the others' inputs. */
export interface ClassForm extends Omit<ClassDesign, 'properties'> {
  order: string[];
  rows: Record<string, RowValues>;
  typedFormula: TypedFormula | null;
}

export function blankRow(): RowValues {
  return { name: '', settings: { id: createShortId(), type: 'string' } };
}

/** A row that was added and never filled in is left out, rather than held against the user. */
export function isBlankRow({ name, settings }: RowValues): boolean {
  return name.trim() === '' && holdsStrings(settings) && !settings.format && !settings.formula;
}

/** So that settings which were changed and changed back equal the first ones. */
export function withoutUnset(settings: PropertySettings): PropertySettings {
  return Object.fromEntries(Object.entries(settings).filter(([, value]) => value)) as PropertySettings;
}

/** What the editor decides of a saved class. */
export function savedDesignOf({ name, icon, color, properties }: ClassDesign): ClassDesign {
  return { name, icon, color, properties: properties.map(storedFieldsOf) };
}

export function classFormOf(
  design: ClassDesign | undefined,
  typedFormula: TypedFormula | null = null,
): ClassForm {
  const { name, icon, color } = design ?? { ...CLASS_DEFAULTS, name: '' };
  const rows = design?.properties.map(({ name, ...settings }) => ({ name, settings })) ?? [blankRow()];
  return {
    name,
    icon,
    color,
    order: rows.map(({ settings }) => settings.id),
    rows: Object.fromEntries(rows.map((row) => [row.settings.id, row])),
    typedFormula,
  };
}

/** The design exactly as it is typed, with its blank rows and untrimmed name. */
export function typedDesignOf({ order, rows, name, icon, color }: ClassForm): ClassDesign {
  const properties = order
    .flatMap((id) => rows[id] ?? [])
    .map((row) => ({ ...row.settings, name: row.name }));
  return { name, icon, color, properties };
}

/** The design as Save stores it. */
export function designOf(form: ClassForm): ClassDesign {
  const order = form.order.filter((id) => form.rows[id] && !isBlankRow(form.rows[id]));
  return typedDesignOf({ ...form, name: form.name.trim(), order });
}

/** A copy with the item at `from` put at `to`. */
export function moved<T>(items: readonly T[], from: number, to: number): T[] {
  const result = [...items];
  result.splice(to, 0, ...result.splice(from, 1));
  return result;
}

/** Where a row lands after being dragged `distance` down: past each row whose middle it has crossed. */
export function dropIndex(heights: readonly number[], from: number, distance: number): number {
  const step = distance < 0 ? -1 : 1;
  let index = from;
  let remaining = Math.abs(distance);
  let nextHeight = heights[index + step];
  while (nextHeight !== undefined && remaining > nextHeight / 2) {
    remaining -= nextHeight;
    index += step;
    nextHeight = heights[index + step];
  }
  return index;
}
