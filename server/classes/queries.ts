import { defineTable } from '../records/table';

export const classTable = defineTable('classes', {
  columns: {
    changedAt: ['changed_at', 'jsonb'],
    name: ['name', 'text'],
    icon: ['icon', 'text'],
    color: ['color', 'text'],
    importPlans: ['import_plans', 'jsonb'],
    answer: ['answer', 'jsonb'],
  },
  // The class's tombstone tells devices that all of these are gone.
  afterErase: ({ db, ownerId }, classes) =>
    db.query(
      `WITH o AS (DELETE FROM objects WHERE owner_id = $1 AND class_id = ANY($2)),
            p AS (DELETE FROM properties WHERE owner_id = $1 AND class_id = ANY($2)),
            v AS (DELETE FROM views WHERE owner_id = $1 AND class_id = ANY($2))
       DELETE FROM feeds WHERE owner_id = $1 AND class_id = ANY($2)`,
      [ownerId, classes.map(({ id }) => id)],
    ),
});
