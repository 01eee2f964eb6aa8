export { bindFormulas } from './bind';
export * from './calculation';
export * from './catalog';
export { incremental, rowsById, type Cells } from './columns';
export { compileFormula } from './compile';
export { allBlank, evaluate, type Evaluation } from './evaluate';
export { FORMULA_FUNCTIONS, signatureOf, type FunctionName } from './functions';
export {
  catchMistake,
  describeMistake,
  FORMULA_MISTAKES,
  isMistake,
  type Mistake,
  type Span,
} from './mistakes';
export { add as addWithoutNoise, withoutNoise } from './noise';
export type { Pitfall } from './pitfalls';
export * from './program';
export type { BlankCause, BlankReason, FormulaData, Outcome } from './step';
export { mapFormulaIds, writeReference } from './syntax';
export { dimensionOf, rateType, SHARE } from './types';
