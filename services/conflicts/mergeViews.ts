import { viewSchema, type Patch } from '@rowlark/core';
import { replayChange } from './replayChange';

/** The fields of a view that hold many settings, so that two devices can change them without clashing. */
export const VIEW_LISTS = ['slots', 'filters', 'rulers'] as const;

type ViewList = (typeof VIEW_LISTS)[number];

/** A view that neither device had stored before started without any conditions or rulers. */
function asItStarted({ slots }: Patch): Pick<Patch, ViewList> {
  const bareSlots = slots?.map((slot) => ({ ...slot, filters: [], highlights: slot.highlights && [] }));
  return { slots: bareSlots as Patch['slots'] };
}

/** The later version's list, with those of the earlier one's changes that do not clash with it or pass a limit. */
export function mergeViewList(
  field: ViewList,
  base: Patch | undefined,
  earlier: Patch,
  later: Patch,
): unknown {
  const start = base ?? asItStarted(earlier);
  const merged = replayChange(field, start[field] ?? null, earlier[field] ?? null, later[field] ?? null);
  return viewSchema.shape[field].safeParse(merged).success ? merged : later[field];
}
