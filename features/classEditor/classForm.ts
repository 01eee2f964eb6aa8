import { CLASS_DEFAULTS, createShortId, holdsStrings } from '@rowlark/core';
import type { ClassDesign, PropertyDesign } from '../../services/classes';

/** Rows are kept by id, apart from their order, so that moving or deleting one renders none of the others' inputs. */
export interface ClassForm extends Omit<ClassDesign, 'properties'> {
  order: string[];
  rows: Record<string, PropertyDesign>;
}

export function blankRow(): PropertyDesign {
  return { id: createShortId(), name: '', type: 'string' };
}

/** A row that was added and never filled in is left out, rather than held against the user. */
export function isBlankRow({ name, type }: PropertyDesign): boolean {
  return name.trim() === '' && holdsStrings({ type });
}

export function formOf(design: ClassDesign | undefined): ClassForm {
  const { name, icon, color, properties } = design ?? {
    ...CLASS_DEFAULTS,
    name: '',
    properties: [blankRow()],
  };
  const rows = Object.fromEntries(properties.map(({ id, name, type }) => [id, { id, name, type }]));
  return { name, icon, color, order: properties.map(({ id }) => id), rows };
}

/** With its blank rows and untrimmed name. */
export function typedDesignOf({ order, rows, name, icon, color }: ClassForm): ClassDesign {
  return { name, icon, color, properties: order.flatMap((id) => rows[id] ?? []) };
}

export function designOf(form: ClassForm): ClassDesign {
  const typed = typedDesignOf(form);
  return {
    ...typed,
    name: typed.name.trim(),
    properties: typed.properties.filter((row) => !isBlankRow(row)),
  };
}

export function moved<T>(items: readonly T[], from: number, to: number): T[] {
  const result = [...items];
  result.splice(to, 0, ...result.splice(from, 1));
  return result;
}

/** Where a row lands after being dragged `distance` down: past each row whose middle it has crossed. */
export function dropIndex(heights: readonly number[], from: number, distance: number): number {
  const step = distance < 0 ? -1 : 1;
  let index = from;
  let left = Math.abs(distance);
  for (
    let next = heights[index + step];
    next !== undefined && left > next / 2;
    next = heights[index + step]
  ) {
    left -= next;
    index += step;
  }
  return index;
}
