export { aggregate } from './aggregations';
export { createColumns, filledColumns, type Column, type Columns, type Key } from './columns';
export { countDecimals, roundDecimal } from './decimals';
export { adaptViews, defaultViews, viewsOf, type NewView } from './defaultViews';
export { createViewEngine, type ViewEngine, type ViewQuery, type ViewResult } from './engine';
export { figureOf, shortened, spoken, type Figure } from './figures';
export { OPERATORS, type Condition } from './filters';
export { formatterFor, type Formatter } from './formatter';
export type { Group, Summary } from './group';
export { aggregateLabel, formatAggregate, groupLabel, matchLabel, viewLabel } from './labels';
export { addMonths, readRelativeDate } from './relativeDates';
export { rowComparison, type Row } from './rows';
export { foldForSearch } from './search';
export { assignSlot, changeSlot, editSlot, mapSlots, type Slots } from './slots';
export {
  calendarDayAt,
  DATE_PRECISIONS,
  GRANULARITIES,
  granularityOf,
  plainWallTime,
  toWallTime,
  truncateWallTime,
  type WallTime,
} from './wallTime';
