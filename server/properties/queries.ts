import { defineTable } from '../records/table';

export const propertyTable = defineTable('properties', {
  columns: {
    changedAt: ['changed_at', 'jsonb'],
    classId: ['class_id', 'text'],
    name: ['name', 'text'],
    type: ['type', 'text'],
    format: ['format', 'jsonb'],
    default: ['default_value', 'jsonb'],
    required: ['required', 'boolean'],
    isTitle: ['is_title', 'boolean'],
    formula: ['formula', 'text'],
    order: ['position', 'integer'],
    retypes: ['retypes', 'jsonb'],
  },
  afterErase: ({ db, ownerId, version }, properties) =>
    db.query(
      `UPDATE objects
       SET property_values = property_values - $3::text[], written_as = written_as - $3::text[],
         value_bytes = value_bytes(property_values - $3::text[]), last_patch = NULL, version = $2
       WHERE owner_id = $1 AND class_id = ANY($4) AND property_values ?| $3`,
      [ownerId, version, properties.map(({ id }) => id), properties.map(({ classId }) => classId)],
    ),
});
