export { BrokenFormulasNotice } from './BrokenFormulasNotice';
export { FormulaScreen } from './FormulaScreen';
export { LiveResults } from './LiveResults';
