export { ENCODINGS, TOO_LARGE, type ImportSource } from './decode';
export type { LinkDoubts, LinkedClass, NewTarget, RepeatedTitle } from './links';
export {
  isCalculatedColumn,
  withChoice,
  type ColumnChoice,
  type Destination,
  type ImportTarget,
} from './mapping';
export { matchRows } from './matchRows';
export { asList, describeMessage, type ImportNotice, type ImportProblem } from './messages';
export { leftOutNotices } from './notices';
export * from './read';
export { binaryFormatOf } from './readers';
export { holdsTable } from './xlsx/workbookTable';
export * from './reading';
export {
  rowCellsOf,
  chosenSheetOf,
  columnLabel,
  skippedLines,
  type LayoutChoices,
  type LeftOutLines,
  type SheetChoice,
  type SourceColumn,
  type SourceTable,
} from './table';
export * from './wording';
export { isPartial } from './partial';
export { possibleJoins } from './suggestJoins';
export { rememberPlan, settledLayout } from './plans';
export { blankPropertyIdsOf, propertyEditsFor } from './propertyEdits';
