import type { Steps } from '../async/steps';
import { readCsvTable } from './csv/csvTable';
import type { ImportSource } from './decode';
import { readJsonTable, startsAsJson } from './json/jsonTable';
import type { FoundTable, KnownHeaders, LayoutChoices } from './table';
import { startsAsWorkbook } from './xlsx/otherFormats';
import { readWorkbookTable } from './xlsx/workbookTable';

interface BinaryReader {
  takes: 'bytes';
  recognizes(bytes: Uint8Array): boolean;
  read(bytes: Uint8Array, layout: LayoutChoices, knownHeaders: KnownHeaders): Steps<FoundTable>;
}

interface TextReader {
  takes: 'text';
  recognizes(start: string): boolean;
  read(
    text: string,
    layout: LayoutChoices,
    knownHeaders: KnownHeaders,
    source: ImportSource,
  ): Steps<FoundTable>;
}

/** A file's content decides its format, never its name. The first reader that recognizes it reads it. */
export const READERS = {
  xlsx: { takes: 'bytes', recognizes: startsAsWorkbook, read: readWorkbookTable },
  json: { takes: 'text', recognizes: startsAsJson, read: readJsonTable },
  csv: { takes: 'text', recognizes: () => true, read: readCsvTable },
} satisfies Record<string, BinaryReader | TextReader>;

export type FileFormat = keyof typeof READERS;

type FormatOf<Reader> = { [F in FileFormat]: (typeof READERS)[F] extends Reader ? F : never }[FileFormat];

const FORMATS = Object.keys(READERS) as FileFormat[];

export function binaryFormatOf(source: ImportSource): FormatOf<BinaryReader> | undefined {
  return FORMATS.find((format): format is FormatOf<BinaryReader> => {
    const reader = READERS[format];
    return reader.takes === 'bytes' && typeof source !== 'string' && reader.recognizes(source);
  });
}

export function textFormatOf(start: string): FormatOf<TextReader> {
  return FORMATS.find((format) => {
    const reader = READERS[format];
    return reader.takes === 'text' && reader.recognizes(start);
  }) as FormatOf<TextReader>;
}
