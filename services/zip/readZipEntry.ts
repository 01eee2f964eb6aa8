import { Inflate } from 'fflate';
import { chunksOf, type FileBytes } from '../files/files';
import { inTurns } from '../async/steps';
import { crc32 } from './crc32';
import { lookUpIn, lookUpNow } from './lookup';
import { findPackedBytes, METHODS, type ZipEntry } from './zipDirectory';
import { ZipError } from './zipError';

// Deflate can unpack to a thousand times its size.
const PACKED_PIECE_BYTES = 16 * 1024;
const PACKED_BYTES_PER_STEP = 4 * 1024;
const UNPACKED_BYTES_PER_STEP = 64 * 1024;

interface Unpacker {
  /** Takes the next packed bytes. Never gives more than the entry's stated size in all. */
  unpack(packed: Uint8Array): Generator<Uint8Array>;
  /** Throws unless all of the entry has come, and unchanged. */
  verify(): void;
}

function* piecesOf(bytes: Uint8Array, size: number): Generator<Uint8Array> {
  for (let from = 0; from < bytes.length; from += size) yield bytes.subarray(from, from + size);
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
        for (const chunk of piecesOf(bytes, chunkBytes)) {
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
  const pieceBytes = entry.method === METHODS.stored ? Infinity : PACKED_PIECE_BYTES;
  // Each read of the file has its price, so one read gives many pieces.
  async function* pieces(): AsyncGenerator<Uint8Array> {
    for await (const chunk of chunksOf(packed)) yield* piecesOf(chunk, pieceBytes);
  }
  for await (const piece of inTurns(pieces())) yield* unpack(piece);
  verify();
}

/** The same for an archive in memory, in chunks that are small enough for one step of work. */
export function* unpackZipEntry(archive: Uint8Array, entry: ZipEntry): Generator<Uint8Array> {
  const { unpack, verify } = createUnpacker(entry, UNPACKED_BYTES_PER_STEP);
  const start = lookUpNow(archive, findPackedBytes(archive.length, entry));
  const packed = archive.subarray(start, start + entry.packedSize);
  for (const piece of piecesOf(packed, PACKED_BYTES_PER_STEP)) yield* unpack(piece);
  verify();
}
