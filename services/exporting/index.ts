export { csvFile, csvText, csvTextInSteps, type Dialect, type Sheet } from './csv';
export { fullSheet } from './objectSheet';
export * from './viewSheets';
