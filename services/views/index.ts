export { aggregate } from './aggregations';
export { createColumns, filledColumns, type Column, type Columns } from './columns';
export { adaptViews, defaultViews, viewsOf, type NewView } from './defaultViews';
export { createViewEngine, type ViewEngine, type ViewQuery, type ViewResult } from './engine';
export { figureOf, shortened, spoken, type Figure } from './figures';
export { OPERATORS, readConditions, type Condition } from './filters';
export { formatterFor, type Formatter } from './formatter';
export type { Group, Summary } from './group';
export {
  aggregateLabel,
  formatAggregate,
  groupLabel,
  matchLabel,
  operandLabel,
  viewLabel,
  wordedFor,
} from './labels';
export { rowComparison, type Row } from './rows';
export { foldForSearch } from './search';
export { assignSlot, changeSlot, editSlot, mapSlots, type Slots } from './slots';
