export {
  planClassEdit,
  planNewClass,
  rebaseDesign,
  type ClassDesign,
  type PropertyDesign,
} from './classEdits';
export { pinZone } from './retyping';
export { clearedValues, lossesOf, type Loss } from './losses';
export { nameError } from './names';
