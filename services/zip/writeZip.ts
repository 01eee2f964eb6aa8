import { nameKey, uniqueName } from '@rowlark/core';
import { Deflate, Zip, type ZipInputFile } from 'fflate';
import { safeFileName, type StreamedFile } from '../files/files';
import { crc32 } from './crc32';
import { METHODS } from './zipDirectory';

/**
 * `stored` is for what is compressed already, such as a picture. `framed` deflates without compressing: with no JIT, as on
 * a phone, even level 1 makes a backup take five times as long.
 */
const DEFLATE_LEVELS = { stored: undefined, framed: 0, compressed: 1 } as const;

type Packing = keyof typeof DEFLATE_LEVELS;

/** Does what fflate's `ZipDeflate` and `ZipPassThrough` do, with a checksum that takes a third of the time. */
class EntryStream implements ZipInputFile {
  size = 0;
  crc = 0;
  readonly compression: number;
  /** Set by the archive that it is added to. */
  ondata?: ZipInputFile['ondata'];
  private readonly deflate: Deflate | undefined;

  constructor(
    readonly filename: string,
    packing: Packing,
  ) {
    const level = DEFLATE_LEVELS[packing];
    if (level !== undefined)
      this.deflate = new Deflate({ level }, (chunk, isLast) => this.ondata?.(null, chunk, isLast));
    this.compression = this.deflate ? METHODS.deflate : METHODS.stored;
  }

  push(chunk: Uint8Array, isLast = false): void {
    this.size += chunk.length;
    this.crc = crc32(chunk, this.crc);
    if (this.deflate) this.deflate.push(chunk, isLast);
    else this.ondata?.(null, chunk as Uint8Array<ArrayBuffer>, isLast);
  }
}

export interface NewZipEntry {
  path: string;
  content: AsyncIterable<Uint8Array>;
  packing?: Packing;
}

type Entries = Iterable<NewZipEntry> | AsyncIterable<NewZipEntry>;

async function* zipChunks(entries: Entries): AsyncGenerator<Uint8Array> {
  const written: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    written.push(chunk);
  });
  for await (const { path, content, packing = 'framed' } of entries) {
    const entry = new EntryStream(path, packing);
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
