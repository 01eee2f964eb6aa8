import { Inflate } from 'fflate';
import { chunksOf, type FileBytes } from '../files/files';
import { inTurns } from '../async/steps';
import { crc32 } from './crc32';
import { lookUpIn, lookUpNow } from './lookup';
import { findPackedBytes, METHODS, type ZipEntry } from './zipDirectory';
import { ZipError } from './zipError';

// Deflate can unpack to a thousand times its size.
const PACKED_CHUNK_BYTES = 16 * 1024;
const PACKED_BYTES_PER_STEP = 4 * 1024;
const UNPACKED_BYTES_PER_STEP = 64 * 1024;

interface Unpacker {
  /** Takes the next packed bytes. Never gives more than the entry's stated size in all. */
  unpack(packed: Uint8Array): Generator<Uint8Array>;
  /** Throws unless all of the entry has come, and unchanged. */
  verify(): void;
}

function createUnpacker(entry: ZipEntry, chunkBytes = Infinity): Unpacker {
  const { path, method } = entry;
  if (entry.isEncrypted || !Object.values(METHODS).includes(method)) throw new ZipError('unsupported', path);
  const inflated: Uint8Array[] = [];
  const inflate = new Inflate((chunk) => inflated.push(chunk));
  let remaining = entry.packedSize;
  let size = 0;
  let crc = 0;

  function inflateNext(packed: Uint8Array): Uint8Array[] {
    remaining -= packed.length;
    try {
      inflate.push(packed, remaining === 0);
    } catch {
      throw new ZipError('damaged', path);
    }
    return inflated.splice(0);
  }

  return {
    *unpack(packed) {
      for (const bytes of method === METHODS.stored ? [packed] : inflateNext(packed)) {
        size += bytes.length;
        if (size > entry.size) throw new ZipError('damaged', path);
        for (let from = 0; from < bytes.length; from += chunkBytes) {
          const chunk = bytes.subarray(from, from + chunkBytes);
          crc = crc32(chunk, crc);
          yield chunk;
        }
      }
    },
    verify() {
      if (size !== entry.size || crc !== entry.crc) throw new ZipError('damaged', path);
    },
  };
}

/** Never gives more than `entry.size` bytes. They can be trusted only once the last has come without an error. */
export async function* readZipEntry(file: FileBytes, entry: ZipEntry): AsyncGenerator<Uint8Array> {
  const { unpack, verify } = createUnpacker(entry);
  const start = await lookUpIn(file, findPackedBytes(file.size, entry));
  const packed: FileBytes = { size: entry.packedSize, read: (at, length) => file.read(start + at, length) };
  const chunkBytes = entry.method === METHODS.stored ? undefined : PACKED_CHUNK_BYTES;
  for await (const chunk of inTurns(chunksOf(packed, chunkBytes))) yield* unpack(chunk);
  verify();
}

/** The same for an archive in memory, in chunks that are small enough for one step of work. */
export function* unpackZipEntry(archive: Uint8Array, entry: ZipEntry): Generator<Uint8Array> {
  const { unpack, verify } = createUnpacker(entry, UNPACKED_BYTES_PER_STEP);
  const start = lookUpNow(archive, findPackedBytes(archive.length, entry));
  const packed = archive.subarray(start, start + entry.packedSize);
  for (let from = 0; from < packed.length; from += PACKED_BYTES_PER_STEP)
    yield* unpack(packed.subarray(from, from + PACKED_BYTES_PER_STEP));
  verify();
}
