export { adaptViews } from './adaptViews';
export { aggregate } from './aggregations';
export {
  createColumns,
  createValueColumn,
  filledColumns,
  isKeyed,
  type Column,
  type Columns,
  type ValueColumn,
} from './columns';
export {
  columnToCompare,
  isApplied,
  prepareTest,
  readCondition,
  type Condition,
  type Moment,
} from './conditions';
export { defaultViews, viewsOf, type NewView } from './defaultViews';
export { createViewEngine, type ViewEngine, type ViewQuery, type ViewResult } from './engine';
export { exampleAverage, exampleKey } from './examples';
export { figureOf, shortened, spoken, type Figure } from './figures';
export {
  addFilter,
  changeFilter,
  conditionsOfSlot,
  filterEditBetween,
  filtersIn,
  mapConditions,
  mapOperands,
  placeAfterChange,
  countHighlights,
  reassignSlot,
  releasedFilters,
  removeFilter,
  withoutBlanks,
  withoutFilters,
  type Filtered,
  type FilterEdit,
  type FilterPlace,
} from './filterEdits';
export { foldForSearch, keywordsOf } from './folding';
export { formatterFor, type Formatter } from './formatter';
export type { Group, Summary } from './group';
export { highlightIn, readHighlight } from './highlights';
export {
  aggregateLabel,
  conditionLabel,
  directionLabel,
  filterLabels,
  formatAggregate,
  groupLabel,
  hintedKind,
  kindHint,
  kindLabel,
  matchLabel,
  operandLabel,
  operatorLabel,
  rowOrderLabel,
  viewLabel,
  wordedFor,
} from './labels';
export { OPERATORS, type OperandKind } from './operators';
export { optionColorOf } from './optionColors';
export {
  createPlanner,
  groupOrderOf,
  type FilterCondition,
  type PlannedView,
  type Planner,
  type ViewPlan,
} from './plan';
export { rowComparison, type Row, type RowOrder } from './rows';
export { changeSlot, fittingPrecision, holdsAlike, mapSlots, raisePrecisions, type Slots } from './slots';
export {
  changeTableColumn,
  columnSettingOf,
  tableColumnOf,
  tablePropertiesOf,
  totalAggregationOf,
  type TotalledColumn,
} from './tableColumns';
