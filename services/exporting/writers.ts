import type { StreamedFile } from '../files/files';
import type { Progress } from '../async/steps';
import { csvFile, type Dialect } from './csv/writeCsv';
import type { ExportSheets } from './sheet';
import { workbookFile } from './xlsx/writeWorkbook';

interface WriteOptions {
  dialect: Dialect;
  onProgress?: Progress;
}

export interface Writer {
  /** It can be copied, and has a dialect. Its numbers are rounded, since it has no formats that could show them so. */
  isText: boolean;
  /** It gets the objects and their summary, where another format gets the one that was chosen. */
  holdsSeveralSheets: boolean;
  write(title: string, sheets: ExportSheets, options: WriteOptions): StreamedFile;
}

/** The formats that sheets can be written in, the default first. */
export const WRITERS = {
  csv: {
    isText: true,
    holdsSeveralSheets: false,
    write: (title, [sheet], { dialect, onProgress }) => csvFile(title, sheet, dialect, onProgress),
  },
  xlsx: {
    isText: false,
    holdsSeveralSheets: true,
    write: (title, sheets, { onProgress }) => workbookFile(title, sheets, onProgress),
  },
} satisfies Record<string, Writer>;

export type WriterName = keyof typeof WRITERS;
