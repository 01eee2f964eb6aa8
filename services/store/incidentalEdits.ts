import { justAfter, type AccountState, type IdentifiedEdit, type RecordKind } from '@rowlark/core';

/** Fields that change as a side effect, or at a glance. */
const INCIDENTAL_FIELDS: Partial<Record<RecordKind, string>> = {
  classes: 'importPlans',
  properties: 'order',
  views: 'displayMode',
};

/**
 * A record is sent whole, so an edit would take back a rename or a deletion that this device has not pulled yet.
 * One that changes nothing of weight is stamped just past its base instead, and so loses to them.
 */
export function backdateIncidental(
  kind: RecordKind,
  edits: IdentifiedEdit<RecordKind>[],
  account: AccountState,
): IdentifiedEdit<RecordKind>[] {
  const incidentalField = INCIDENTAL_FIELDS[kind];
  if (!incidentalField) return edits;
  return edits.map((edit) => {
    const stored = account.find(kind, edit.id);
    if (!stored) return edit;
    const isIncidental = Object.entries({ presence: 'live', ...edit }).every(
      ([field, value]) => field === incidentalField || value === stored[field as keyof typeof stored],
    );
    return isIncidental ? { ...edit, updatedAt: justAfter(stored) } : edit;
  });
}
