import type { Feed, ImportPlan } from '@rowlark/core';
import {
  createReader,
  isPartial,
  NO_CHOICES,
  readWithPlan,
  settledLayout,
  type ImportSource,
  type ImportTarget,
  type CheckedTable,
  type TargetProperty,
} from '../importing';
import type { Steps } from '../async/steps';
import { lacksOrder } from './ages';
import type { OrFailure } from './outcome';

type Mapping = Feed['options']['mapping'];

export interface ReadReply {
  rows: CheckedTable;
  /** Some lines were not read, so a row that seems gone may still be in the reply. */
  isPartial: boolean;
  /** Set when this reply settled how the next ones are read. */
  newMapping?: Mapping;
}

/** Maps as Import's preview would before any tap. The table chosen for an earlier address is tried first. */
function* suggestPlan(
  body: ImportSource,
  { format, options }: Feed,
  target: ImportTarget,
): Steps<ImportPlan | undefined> {
  const plans = options.mapping ? [options.mapping.plan] : [];
  const earlier = plans.map(({ layout: { location, encoding } }) => ({ format, location, encoding }));
  const read = createReader(body);
  for (const layout of [...earlier, { format }]) {
    const { reading } = yield* read({ ...target, plans, addsProperties: false }, { ...NO_CHOICES, layout });
    if (reading && reading.rowCount > 0 && reading.columns.length > 0) return reading.plan;
  }
  return undefined;
}

/** Many APIs leave out a key that has no value, so a property that no column fills yet waits for its name. */
function withAwaitedColumns(plan: ImportPlan, properties: readonly TargetProperty[]): ImportPlan {
  const decided = plan.columns.filter(
    ({ propertyId, isDeclined }) => isDeclined || properties.some(({ id }) => id === propertyId),
  );
  const awaited = properties
    .filter(({ id }) => !decided.some(({ propertyId }) => propertyId === id))
    .map(({ id, name }) => ({ header: name, propertyId: id, format: null, isDeclined: false }));
  // Of several entries for one header, the first counts.
  return { ...plan, columns: [...decided, ...awaited, ...plan.columns] };
}

/** The plan with the awaited columns that have come. Where none has, it is the same plan. */
function withArrivedColumns(plan: ImportPlan, { columns }: CheckedTable): ImportPlan {
  const arrived = columns
    .filter(({ property }) => !plan.columns.some(({ propertyId }) => propertyId === property.id))
    .map(({ source, property, format }) => ({
      header: source.key,
      propertyId: property.id,
      format,
      isDeclined: false,
    }));
  if (arrived.length === 0) return plan;
  const others = plan.columns.filter(({ header }) => !arrived.some((column) => column.header === header));
  return { ...plan, columns: [...arrived, ...others] };
}

/** A CSV plan that does not say which lines are left out takes that from its next reply with rows. */
function withSettledLayout(plan: ImportPlan, { table, rowCount }: CheckedTable): ImportPlan {
  const isOpen = plan.layout.format === 'csv' && !plan.layout.leavesOut && rowCount > 0;
  return isOpen ? { ...plan, layout: settledLayout(table) } : plan;
}

export function* readReply(
  body: ImportSource,
  feed: Feed,
  target: ImportTarget,
): Steps<OrFailure<ReadReply>> {
  const { url, format, options } = feed;
  const { mapping, keyPropertyId, fetchTimePropertyId } = options;
  const properties = target.properties.filter(({ id }) => id !== fetchTimePropertyId);

  const isSettled = mapping?.url === url && mapping.plan.layout.format === format;
  const plan = isSettled ? mapping.plan : yield* suggestPlan(body, feed, { ...target, properties });
  const fullPlan = withAwaitedColumns(plan ?? { layout: { format }, columns: [], keyPropertyId }, properties);
  const { reading: rows, problem } = yield* readWithPlan(
    body,
    fullPlan,
    properties,
    target.notation,
    target.classes,
  );
  if (problem) return { failure: { code: 'unreadable', problem } };

  const hasKey = rows.columns.some(({ property }) => property.id === keyPropertyId);
  if (keyPropertyId !== null && rows.rowCount > 0 && !hasKey) return { failure: { code: 'keyMissing' } };
  if (lacksOrder({ ...options, mode: feed.mode }, rows)) return { failure: { code: 'orderUnknown' } };
  const latest = plan && withSettledLayout(withArrivedColumns(plan, rows), rows);
  return {
    rows,
    isPartial: isPartial(rows.table, latest ?? fullPlan),
    newMapping: latest && latest !== mapping?.plan ? { url, plan: latest } : undefined,
  };
}
