export { csvFile, csvText, csvTextInTurns, type Dialect } from './csv/writeCsv';
export { fullSheet } from './objectSheet';
export type { NamedSheet, ExportSheet, ExportSheets } from './sheet';
export * from './viewSheets';
export { WRITERS, type Writer, type WriterName } from './writers';
export { workbookFile } from './xlsx/writeWorkbook';
