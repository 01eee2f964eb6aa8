import { Inflate, ZipPassThrough } from 'fflate';
import { chunksOf, type FileBytes } from '../files';
import { inTurns } from '../steps';
import { holds, LOCAL_HEADER, viewOf, type ZipEntry } from './zipDirectory';
import { ZipError } from './zipError';

const METHODS = { stored: 0, deflate: 8 };
// Deflate can unpack to a thousand times its size.
const PACKED_CHUNK_BYTES = 16 * 1024;

async function packedBytes(file: FileBytes, { path, offset, packedSize }: ZipEntry): Promise<FileBytes> {
  const header = await viewOf(file, offset, LOCAL_HEADER.length);
  if (!holds(header, 0, LOCAL_HEADER)) throw new ZipError('damaged', path);
  const start = offset + LOCAL_HEADER.length + header.getUint16(26, true) + header.getUint16(28, true);
  if (start + packedSize > file.size) throw new ZipError('damaged', path);
  return { size: packedSize, read: (at, length) => file.read(start + at, length) };
}

async function* inflated(packed: FileBytes, path: string): AsyncGenerator<Uint8Array> {
  const unpacked: Uint8Array[] = [];
  const inflate = new Inflate((chunk) => unpacked.push(chunk));
  let remaining = packed.size;
  for await (const chunk of chunksOf(packed, PACKED_CHUNK_BYTES)) {
    remaining -= chunk.length;
    try {
      inflate.push(chunk, remaining === 0);
    } catch {
      throw new ZipError('damaged', path);
    }
    yield* unpacked.splice(0);
  }
}

/** Never gives more than `entry.size` bytes. They can be trusted only once the last has come without an error. */
export async function* readZipEntry(file: FileBytes, entry: ZipEntry): AsyncGenerator<Uint8Array> {
  const { path, method } = entry;
  if (entry.isEncrypted || !Object.values(METHODS).includes(method)) throw new ZipError('unsupported', path);
  const packed = await packedBytes(file, entry);
  // It works out the size and CRC of what passes through it.
  const tally = new ZipPassThrough(path);
  tally.ondata = () => undefined;
  for await (const chunk of inTurns(method === METHODS.stored ? chunksOf(packed) : inflated(packed, path))) {
    if (tally.size + chunk.length > entry.size) throw new ZipError('damaged', path);
    tally.push(chunk);
    yield chunk;
  }
  tally.push(new Uint8Array(), true);
  if (tally.size !== entry.size || tally.crc >>> 0 !== entry.crc) throw new ZipError('damaged', path);
}
