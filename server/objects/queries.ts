import { defineTable } from '../records/table';

export const objectTable = defineTable('objects', {
  columns: {
    classId: ['class_id', 'text'],
    feedId: ['feed_id', 'text'],
    origin: ['origin', 'text'],
    writtenAs: ['written_as', 'jsonb'],
    values: ['property_values', 'jsonb'],
  },
  derived: { byte_size: 'pg_column_size("values")' },
});
