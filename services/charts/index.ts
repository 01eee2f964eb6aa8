export { centreInFrame, clamp, LABEL_GAP, LINE_HEIGHT } from './axes';
export { createPainter, type Colorable, type Layer } from './colors';
export {
  buildGroupChart,
  groupBarsOf,
  groupMeasureOf,
  isGroupKind,
  sectorAt,
  sectorColumnOf,
  sectorsOf,
  totalOf,
  valuesOfSign,
  type GroupChart,
  type GroupValue,
  type ShareRange,
} from './groups';
export {
  describeGroupChart,
  formatGroupValue,
  formatShare,
  readGroup,
  readSector,
  summarizeSectors,
} from './groupWording';
export { layOutSeries, nearestSpot, spotId, type Point, type SeriesLayout, type Spot } from './layout';
export { legendOf } from './legend';
export { moveRuler, rulerTypeOn, rulerValue, scaleOn, suggestRuler, turnRuler } from './rulers';
export { buildSeriesChart, plotOf, type Plot, type Series, type SeriesChart } from './series';
export { describeSeriesChart, readSpot, seriesLabel, summarizeSeries } from './seriesWording';
export { barsPath, dotsPath, thinLine } from './shapes';
export {
  listNames,
  measureLabel,
  rowLabel,
  type Description,
  type Language,
  type TapDetails,
} from './wording';
