import { nameKey, uniqueName } from '@rowlark/core';
import { Zip, ZipDeflate, ZipPassThrough } from 'fflate';
import { safeFileName, type StreamedFile } from '../files';

// Without a JIT, as on a phone, even level 1 makes a backup take five times as long.
const DEFLATE_LEVEL = 0;

export interface NewZipEntry {
  path: string;
  content: AsyncIterable<Uint8Array>;
  /** For what is compressed already, such as a picture. */
  isStored?: boolean;
  /** For what is worth that time, such as a workbook's XML. */
  isCompressed?: boolean;
}

type Entries = Iterable<NewZipEntry> | AsyncIterable<NewZipEntry>;

async function* zipChunks(entries: Entries): AsyncGenerator<Uint8Array> {
  const written: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    written.push(chunk);
  });
  for await (const { path, content, isStored, isCompressed } of entries) {
    const entry = isStored
      ? new ZipPassThrough(path)
      : new ZipDeflate(path, { level: isCompressed ? 1 : DEFLATE_LEVEL });
    zip.add(entry);
    for await (const chunk of content) {
      entry.push(chunk);
      yield* written.splice(0);
    }
    entry.push(new Uint8Array(), true);
  }
  zip.end();
  yield* written;
}

/** Each entry is asked for only once the one before it is written, so memory holds one chunk at a time. */
export function zipFile(title: string, entries: Entries): StreamedFile {
  return { title, extension: 'zip', mimeType: 'application/zip', content: zipChunks(entries) };
}

/** Files that would share a name are numbered. */
export function entriesOfFiles(files: readonly StreamedFile[]): NewZipEntry[] {
  const taken = new Set<string>();
  return files.map(({ title, extension, content }) => {
    const name = uniqueName(safeFileName(title), taken, Infinity);
    taken.add(nameKey(name));
    return { path: `${name}.${extension}`, content };
  });
}
