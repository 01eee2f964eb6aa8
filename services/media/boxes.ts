import { latin1toString } from '@exodus/bytes/single-byte.js';
import type { FileBytes } from '../files/files';

// MP4, MOV and 3GP are nested boxes, each with its size and then its type in front (ISO/IEC 14496-12).

export const SIZE_BYTES = 4;
const HEADER_BYTES = 8;
const LONG_HEADER_BYTES = 16;
const SPECIAL_SIZES = { toTheEnd: 0, long: 1 };

/** The places are offsets in the file. */
interface Box {
  type: string;
  start: number;
  contentStart: number;
  end: number;
}

async function readBox(file: FileBytes, start: number, end: number): Promise<Box | undefined> {
  const header = new Uint8Array(LONG_HEADER_BYTES);
  header.set(await file.read(start, LONG_HEADER_BYTES));
  const view = new DataView(header.buffer);
  const shortSize = view.getUint32(0);
  const isLong = shortSize === SPECIAL_SIZES.long;
  const headerBytes = isLong ? LONG_HEADER_BYTES : HEADER_BYTES;
  const statedSize = isLong ? Number(view.getBigUint64(HEADER_BYTES)) : shortSize;
  const size = shortSize === SPECIAL_SIZES.toTheEnd ? end - start : statedSize;
  if (size < headerBytes || start + size > end) return undefined;
  const type = latin1toString(header.subarray(SIZE_BYTES, HEADER_BYTES));
  return { type, start, contentStart: start + headerBytes, end: start + size };
}

/** The boxes that follow each other in a part of the file, up to the first that is cut short. */
export async function* boxesOf(file: FileBytes, start = 0, end = file.size): AsyncGenerator<Box> {
  let offset = start;
  while (offset < end) {
    const box = await readBox(file, offset, end);
    if (!box) return;
    yield box;
    offset = box.end;
  }
}
