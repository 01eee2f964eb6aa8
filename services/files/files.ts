import { cleanText } from '@rowlark/core';
import { inTurns } from '../async/steps';

const CHUNK_BYTES = 512 * 1024;

// Besides what file systems refuse, "%" and "#" have a meaning in the file's URI, and Android refuses a URI with
// "[", "]" or "^".
const UNFIT_FOR_A_NAME = /[\u0000-\u001f\u007f/\\:*?"<>|%#[\]^]+/g;

/** A file on its way out of the app. */
export interface OutgoingFile {
  /** Any text, such as a class's name. */
  title: string;
  extension: string;
  mimeType: string;
  /** Chunks are written as they come, so a file may be larger than memory. */
  content: string | Uint8Array | AsyncIterable<Uint8Array>;
}

/** A share sheet has only `offered` a file: it ends alike whether the user chose a place or closed it. */
export type ShareOutcome = 'saved' | 'offered';

export type StreamedFile = Omit<OutgoingFile, 'content'> & { content: AsyncIterable<Uint8Array> };

/** A file that is read by ranges, and never as a whole. */
export interface FileBytes {
  size: number;
  /** Gives fewer bytes where the file ends sooner. */
  read(offset: number, length: number): Promise<Uint8Array>;
}

/** Bytes to put over those at an offset in a file. */
export interface BytePatch {
  offset: number;
  bytes: Uint8Array;
}

/** The title as every file system takes it. */
export function safeFileName(title: string): string {
  const words = cleanText(title.replace(UNFIT_FOR_A_NAME, ' ').replace(/\s+/g, ' ').slice(0, 80));
  return words.replace(/^[. ]+|[. ]+$/g, '') || 'Rowlark';
}

export function fileNameOf({ title, extension }: OutgoingFile): string {
  return `${safeFileName(title)}.${extension}`;
}

export async function* chunksOf(file: FileBytes): AsyncGenerator<Uint8Array> {
  for (let offset = 0; offset < file.size; offset += CHUNK_BYTES)
    yield await file.read(offset, Math.min(CHUNK_BYTES, file.size - offset));
}

export async function* encodeInTurns(parts: Iterable<string>): AsyncGenerator<Uint8Array> {
  const encoder = new TextEncoder();
  for await (const part of inTurns(parts)) yield encoder.encode(part);
}
