export { csvFile, csvText, csvTextInTurns, type Dialect, type Sheet } from './csv';
export { fullSheet } from './objectSheet';
export * from './viewSheets';
