import { nameKey, uniqueName } from '@rowlark/core';
import { Zip, ZipDeflate, ZipPassThrough } from 'fflate';
import { safeFileName, type StreamedFile } from '../files/files';

/**
 * `stored` is for what is compressed already, such as a picture. `framed` deflates without compressing: with no JIT, as on
 * a phone, even level 1 makes a backup take five times as long.
 */
const PACKINGS = {
  stored: (path: string) => new ZipPassThrough(path),
  framed: (path: string) => new ZipDeflate(path, { level: 0 }),
  compressed: (path: string) => new ZipDeflate(path, { level: 1 }),
};

export interface NewZipEntry {
  path: string;
  content: AsyncIterable<Uint8Array>;
  packing?: keyof typeof PACKINGS;
}

type Entries = Iterable<NewZipEntry> | AsyncIterable<NewZipEntry>;

async function* zipChunks(entries: Entries): AsyncGenerator<Uint8Array> {
  const written: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    written.push(chunk);
  });
  for await (const { path, content, packing = 'framed' } of entries) {
    const entry = PACKINGS[packing](path);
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
