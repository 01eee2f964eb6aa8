import { FORMAT_TYPES, VIEW_DEFAULTS, viewIdOf } from '@rowlark/core';
import type { DataObject, Format, Property, PropertyType, Slot, Value, ViewSetting } from '@rowlark/core';
import { mapSlots } from '../../services/views';

const classId = 'class';
const createdAt = '2024-01-01T00:00:00.000Z';
const base = { classId, presence: 'live', createdAt, updatedAt: createdAt, changeId: 'change' } as const;

/** A class in memory. Each property's id is its name, and the rows are in creation order. */
export function tableOf(
  types: Record<string, PropertyType | Format>,
  rows: Value[][],
): { properties: Property[]; objects: DataObject[] } {
  const properties = Object.entries(types).map(([name, type], order) => ({
    ...base,
    id: name,
    name,
    ...(typeof type === 'string' ? { type } : { type: FORMAT_TYPES[type.kind][0], format: type }),
    order,
    retypes: [],
  }));
  const objects = rows.map((row, position) => ({
    ...base,
    id: `object${String(position).padStart(6, '0')}`,
    values: Object.fromEntries(properties.map(({ id }, column) => [id, row[column] ?? null])),
    feedId: null,
  }));
  return { properties, objects };
}

/** A view from its slots, the group first. A slot is null, a property id, or the settings that differ from the default. */
export function viewOf(
  slots: (Partial<Slot> | string | null)[],
  settings: Partial<ViewSetting> = {},
): ViewSetting {
  return {
    ...base,
    ...VIEW_DEFAULTS,
    id: viewIdOf(classId, settings.index ?? 0),
    index: 0,
    slots: mapSlots(VIEW_DEFAULTS.slots, (slot, index) => {
      const given = slots[index];
      return { ...slot, ...(typeof given === 'string' ? { propertyId: given } : given) };
    }),
    ...settings,
  };
}
