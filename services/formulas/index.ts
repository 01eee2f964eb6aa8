export type { FormulaObject } from './calculator';
export { findOffers } from './offers';
export * from './recipes';
export * from './references';
export * from './wording';
export * from './workbench';
