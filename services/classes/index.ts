export { currencyOrUnitOf } from './alteration';
export { planClassEdit, planNewClass } from './classEdits';
export {
  changeSettings,
  storedFieldsOf,
  type ClassDesign,
  type PropertyDesign,
  type PropertySettings,
} from './design';
export { formulaClassOf, objectsUnder } from './draftClass';
export { createLinkTargets, type Surroundings } from './linkTargets';
export { rebaseDesign } from './mergeDesigns';
export { nameError } from './names';
export {
  addOptions,
  countLabels,
  createRelabeller,
  findCaseVariants,
  mostUsedLabels,
  relabelOption,
  withOptions,
  type LabelCounts,
} from './options';
export { withOutgrownResults } from './outgrownResults';
export { countOf, isReshaped, planValues, valuesAs, type Loss, type ValuePlan } from './planValues';
export { recodeViews } from './recodeViews';
export { everyObjectOf, pinZone, valuesOf } from './retyping';
