import { defineTable } from '../records/table';

export const feedTable = defineTable('feeds', {
  columns: {
    changedAt: ['changed_at', 'jsonb'],
    classId: ['class_id', 'text'],
    url: ['url', 'text'],
    intervalSec: ['interval_sec', 'integer'],
    format: ['format', 'text'],
    mode: ['mode', 'text'],
    state: ['state', 'text'],
    lastRunAt: ['last_run_at', 'timestamptz'],
    lastMessage: ['last_message', 'text'],
    options: ['options', 'jsonb'],
  },
});
