import { isDeepEqual, MINUTE_MS } from '@rowlark/core';
import { isComposite } from '../conflicts/replayChange';
import type { HistoryEntry, NewEntry } from './entries';

const TYPING_PAUSE_MS = MINUTE_MS;

interface ChangedPart {
  /** Such as `slots/2/filters/0/operand/`. */
  path: string;
  value: unknown;
}

/** The innermost parts that differ. */
function changedParts(before: unknown, after: unknown, path = ''): ChangedPart[] {
  if (!isComposite(before) || !isComposite(after)) return before === after ? [] : [{ path, value: after }];
  return Object.keys({ ...before, ...after }).flatMap((key) =>
    changedParts(before[key], after[key], `${path}${key}/`),
  );
}

function solePartOf({ lead, undoes }: HistoryEntry): ChangedPart | undefined {
  const parts = lead.kind === 'views' && !undoes ? changedParts(lead.before, lead.after) : [];
  return parts.length === 1 ? parts[0] : undefined;
}

/** View settings are saved at each keystroke. Saves in a row that change the same part of a view stay one entry. */
export function foldedInto(last: HistoryEntry | undefined, next: NewEntry): NewEntry {
  const { entry, revisions } = next;
  if (!last || revisions.length > 1 || last.lead.id !== entry.lead.id) return next;
  const [earlier, later] = [solePartOf(last), solePartOf(entry)];
  if (!earlier || !later?.path.startsWith(earlier.path)) return next;
  const lead = { ...entry.lead, before: last.lead.before };
  const goesOn =
    later.value !== undefined &&
    !isComposite(later.value) &&
    Date.parse(entry.savedAt) - Date.parse(last.savedAt) < TYPING_PAUSE_MS &&
    isDeepEqual(last.lead.after, entry.lead.before) &&
    !isDeepEqual(lead.before, lead.after);
  return goesOn ? { entry: { ...entry, id: last.id, lead }, revisions: [lead] } : next;
}
