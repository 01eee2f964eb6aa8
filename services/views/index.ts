export { aggregate } from './aggregations';
export {
  createColumns,
  createValueColumn,
  filledColumns,
  type Column,
  type Columns,
  type ValueColumn,
} from './columns';
export { columnToCompare, isApplied, readCondition, type Condition } from './conditions';
export { adaptViews, defaultViews, viewsOf, type NewView } from './defaultViews';
export { createViewEngine, type ViewEngine, type ViewQuery, type ViewResult } from './engine';
export { figureOf, shortened, spoken, type Figure } from './figures';
export {
  addFilter,
  changeFilter,
  filterEditBetween,
  mapConditions,
  mapOperands,
  placeAfterChange,
  releasedFilters,
  removeFilter,
  withoutBlanks,
  withoutFilters,
  type Filtered,
  type FilterEdit,
  type FilterPlace,
} from './filterEdits';
export { foldForSearch } from './folding';
export { formatterFor, type Formatter } from './formatter';
export type { Group, Summary } from './group';
export {
  aggregateLabel,
  conditionLabel,
  filterLabels,
  formatAggregate,
  groupLabel,
  matchLabel,
  operandLabel,
  viewLabel,
  wordedFor,
} from './labels';
export { OPERATORS } from './operators';
export type { FilterCondition, PlannedView } from './plan';
export { rowComparison, type Row, type RowOrder } from './rows';
export {
  assignSlot,
  changeSlot,
  editSlot,
  fittingPrecision,
  holdsAlike,
  mapSlots,
  type Slots,
} from './slots';
export {
  changeTableColumn,
  columnSettingOf,
  tableColumnOf,
  tableColumnsOf,
  tablePropertiesOf,
  totalAggregationOf,
  type TotalledColumn,
} from './tableColumns';
