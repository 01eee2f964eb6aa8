export { planClassEdit, planNewClass, type ClassDesign, type PropertyDesign } from './classEdits';
export { clearedValues, lossesOf, type Loss } from './losses';
export { nameError } from './names';
