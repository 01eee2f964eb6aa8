import type { ImportPlan } from '@rowlark/core';
import { plannedColumns, UNEVEN_ROWS } from './plans';
import { headerKey, type SourceTable } from './table';

function hasLostLines(
  { lines, leftOut, unevenLines, layout }: SourceTable,
  { layout: fixed }: ImportPlan,
): boolean {
  const { leavesOut = [], tableCount = 1, headerLine = 0 } = fixed;
  const foreseen = [...leavesOut, 'repeatedHeader', ...(headerLine > 1 ? ['aboveHeader'] : [])];
  const isCutOff = unevenLines.includes(lines.at(-1) ?? 0) && !foreseen.includes(UNEVEN_ROWS);
  return (
    (layout.tableCount ?? 1) !== tableCount ||
    leftOut.some(({ reason, text }) => text !== '' && !foreseen.includes(reason)) ||
    isCutOff
  );
}

/** Whether half of the mapped columns are gone and unknown ones have come, as when an API answers `{ id, error }`. */
function hasOtherColumns({ columns }: SourceTable, plan: ImportPlan): boolean {
  const planned = plannedColumns([plan]);
  const found = new Set(columns.map(({ key }) => headerKey(key)));
  const mapped = [...planned].filter(([, { propertyId }]) => propertyId !== null);
  const missing = mapped.filter(([key]) => !found.has(key));
  return missing.length * 2 >= mapped.length && [...found].some((key) => !planned.has(key));
}

/** Whether a table that was read by `plan` shows signs that rows are missing from it. */
export function isPartial(table: SourceTable, plan: ImportPlan): boolean {
  return hasLostLines(table, plan) || hasOtherColumns(table, plan);
}
