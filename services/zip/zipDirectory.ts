// fflate's streaming reader goes by the headers between the entries, which can also occur inside a movie, and
// checks no CRC. So entries are found here, by the directory at the end of the archive (PKWARE's APPNOTE 4.3).
import { strFromU8 } from 'fflate';
import type { FileBytes } from '../files/files';
import { lookUpIn, viewOf, type Lookup } from './lookup';
import { ZipError } from './zipError';

const LOCAL_HEADER = { signature: 0x04034b50, length: 30 };
const DIRECTORY_ENTRY = { signature: 0x02014b50, length: 46 };
const END = { signature: 0x06054b50, length: 22 };
const END_64 = { signature: 0x06064b50, length: 56 };
const END_64_LOCATOR = { signature: 0x07064b50, length: 20 };

const LONGEST_COMMENT = 0xffff;
const LONGEST_DIRECTORY = 32 * 1024 * 1024;
const IN_ZIP64_FIELD = 0xffffffff;
const ZIP64_FIELD_ID = 1;

export const METHODS = { stored: 0, deflate: 8 };

export interface ZipEntry {
  path: string;
  isEncrypted: boolean;
  method: number;
  crc: number;
  size: number;
  packedSize: number;
  /** Of its local header. */
  offset: number;
}

function holds(view: DataView, at: number, { signature, length }: typeof END): boolean {
  return at >= 0 && at + length <= view.byteLength && view.getUint32(at, true) === signature;
}

function uint64(view: DataView, at: number): number {
  return view.getUint32(at, true) + view.getUint32(at + 4, true) * 2 ** 32;
}

function* locateDirectory(fileSize: number): Lookup<{ offset: number; length: number }> {
  const tailLength = Math.min(fileSize, END_64_LOCATOR.length + END.length + LONGEST_COMMENT);
  const tail = yield* viewOf(fileSize - tailLength, tailLength);
  let end = tailLength - END.length;
  while (end >= 0 && !holds(tail, end, END)) end--;
  if (end < 0) {
    const startsAsZip = holds(yield* viewOf(0, LOCAL_HEADER.length), 0, LOCAL_HEADER);
    throw new ZipError(startsAsZip ? 'incomplete' : 'notZip');
  }

  const locator = end - END_64_LOCATOR.length;
  if (!holds(tail, locator, END_64_LOCATOR))
    return { length: tail.getUint32(end + 12, true), offset: tail.getUint32(end + 16, true) };
  const end64 = yield* viewOf(uint64(tail, locator + 8), END_64.length);
  if (!holds(end64, 0, END_64)) throw new ZipError('incomplete');
  return { length: uint64(end64, 40), offset: uint64(end64, 48) };
}

/** Past 4 GB, the figures that no longer fit are in an extra field. */
function readZip64Figures(entry: ZipEntry, view: DataView, from: number, to: number): void {
  for (let field = from; field + 4 <= to; field += 4 + view.getUint16(field + 2, true)) {
    if (view.getUint16(field, true) !== ZIP64_FIELD_ID) continue;
    const moved = (['size', 'packedSize', 'offset'] as const).filter(
      (name) => entry[name] === IN_ZIP64_FIELD,
    );
    if (field + 4 + moved.length * 8 > to) throw new ZipError('incomplete');
    moved.forEach((name, i) => (entry[name] = uint64(view, field + 4 + i * 8)));
  }
}

export function* findEntries(fileSize: number): Lookup<ZipEntry[]> {
  const { offset, length } = yield* locateDirectory(fileSize);
  const view = yield* viewOf(offset, Math.min(length, LONGEST_DIRECTORY));
  const entries: ZipEntry[] = [];
  for (let at = 0; at < length;) {
    if (!holds(view, at, DIRECTORY_ENTRY)) throw new ZipError('incomplete');
    const name = at + DIRECTORY_ENTRY.length;
    const extra = name + view.getUint16(at + 28, true);
    const comment = extra + view.getUint16(at + 30, true);
    if (comment > view.byteLength) throw new ZipError('incomplete');
    const entry = {
      // Some Windows tools write backslashes.
      path: strFromU8(new Uint8Array(view.buffer, view.byteOffset + name, extra - name)).replaceAll(
        '\\',
        '/',
      ),
      isEncrypted: (view.getUint16(at + 8, true) & 1) === 1,
      method: view.getUint16(at + 10, true),
      crc: view.getUint32(at + 16, true),
      packedSize: view.getUint32(at + 20, true),
      size: view.getUint32(at + 24, true),
      offset: view.getUint32(at + 42, true),
    };
    readZip64Figures(entry, view, extra, comment);
    entries.push(entry);
    at = comment + view.getUint16(at + 32, true);
  }
  return entries;
}

export function listZipEntries(file: FileBytes): Promise<ZipEntry[]> {
  return lookUpIn(file, findEntries(file.size));
}

/** Where an entry's packed bytes start. */
export function* findPackedBytes(fileSize: number, { path, offset, packedSize }: ZipEntry): Lookup<number> {
  const header = yield* viewOf(offset, LOCAL_HEADER.length);
  if (!holds(header, 0, LOCAL_HEADER)) throw new ZipError('damaged', path);
  const start = offset + LOCAL_HEADER.length + header.getUint16(26, true) + header.getUint16(28, true);
  if (start + packedSize > fileSize) throw new ZipError('damaged', path);
  return start;
}
