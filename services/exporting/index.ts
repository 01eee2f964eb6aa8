export { csvFile, csvText, csvTextInTurns, type Dialect } from './csv/writeCsv';
export { fullSheet } from './objectSheet';
export type { NamedSheet, Sheet, Sheets } from './sheet';
export * from './viewSheets';
export { WRITERS, type Writer, type WriterName } from './writers';
export { workbookFile } from './xlsx/writeWorkbook';
