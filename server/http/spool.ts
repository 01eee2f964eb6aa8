import { randomUUID } from 'node:crypto';
import { open, unlink, type FileHandle } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { orUnavailable } from './errors';

/** More than this goes to a file. */
export const SPOOL_MEMORY_BYTES = 1024 * 1024;

const CHUNK_BYTES = 256 * 1024;

/** The file is unlinked at once, so it is gone as soon as it is closed or the process dies. */
async function openNamelessFile(): Promise<FileHandle> {
  const name = path.join(tmpdir(), `rowlark-${randomUUID()}`);
  const file = await open(name, 'wx+', 0o600);
  await unlink(name);
  return file;
}

/** Bytes on their way between a caller and the database, so that neither waits for the other. */
export class Spool {
  size = 0;

  private file: FileHandle | undefined;
  private fileSize = 0;
  private tail: Buffer[] = [];

  /** One call at a time. Reads may go on meanwhile. */
  async append(bytes: Buffer): Promise<void> {
    this.tail.push(bytes);
    this.size += bytes.length;
    if (this.size - this.fileSize > SPOOL_MEMORY_BYTES)
      await orUnavailable(this.flush(), 'noRoom', 'The server has no room for so much data at the moment.');
  }

  async read(start: number, end: number): Promise<Buffer> {
    const bytes = Buffer.alloc(end - start);
    let at = this.fileSize;
    for (const piece of this.tail) {
      if (at < end && at + piece.length > start)
        piece.copy(bytes, Math.max(at - start, 0), Math.max(start - at, 0));
      at += piece.length;
    }
    if (start < this.fileSize) await this.file?.read(bytes, 0, Math.min(end, this.fileSize) - start, start);
    return bytes;
  }

  async *chunks(start: number, end: number): AsyncGenerator<Buffer> {
    for (let at = start; at < end; at += CHUNK_BYTES) yield this.read(at, Math.min(at + CHUNK_BYTES, end));
  }

  async close(): Promise<void> {
    await this.file?.close();
  }

  private async flush(): Promise<void> {
    this.file ??= await openNamelessFile();
    await this.file.appendFile(Buffer.concat(this.tail));
    this.fileSize = this.size;
    this.tail = [];
  }
}

export async function withSpool<T>(work: (spool: Spool) => Promise<T>): Promise<T> {
  const spool = new Spool();
  try {
    return await work(spool);
  } finally {
    await spool.close();
  }
}
