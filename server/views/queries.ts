import { defineTable } from '../records/table';

export const viewTable = defineTable('views', {
  columns: {
    changedAt: ['changed_at', 'jsonb'],
    classId: ['class_id', 'text'],
    index: ['position', 'smallint'],
    name: ['name', 'text'],
    slots: ['slots', 'jsonb'],
    displayMode: ['display_mode', 'text'],
    chartKind: ['chart_kind', 'text'],
    sectorMode: ['sector_mode', 'text'],
    sectorSlot: ['sector_slot', 'smallint'],
    plotsExtraSlots: ['plots_extra_slots', 'boolean'],
    rulers: ['rulers', 'jsonb'],
    layout: ['layout', 'text'],
    filters: ['filters', 'jsonb'],
    rowOrder: ['row_order', 'jsonb'],
    groupOrder: ['group_order', 'jsonb'],
    tableColumns: ['table_columns', 'jsonb'],
  },
});
