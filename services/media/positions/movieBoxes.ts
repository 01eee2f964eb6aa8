import { latin1fromString, latin1toString } from '@exodus/bytes/single-byte.js';
import type { FileBytes, BytePatch } from '../../files';
import { offsetsOf } from './texts';

// MP4, MOV and 3GP are nested boxes, each with its size and then its type in front (ISO/IEC 14496-12).

const SIZE_BYTES = 4;
const HEADER_BYTES = 8;
const LONG_HEADER_BYTES = 16;
const SPECIAL_SIZES = { toTheEnd: 0, long: 1 };
const CONTAINERS = ['moov', 'trak'];
/** Android notes the position in `udta`, iOS in `meta`, and cameras and editors in a `uuid` of their own. */
const METADATA = ['udta', 'meta', 'uuid'];

interface Box {
  type: string;
  headerBytes: number;
  size: number;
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
  return { type: latin1toString(header.subarray(SIZE_BYTES, HEADER_BYTES)), headerBytes, size };
}

/** Turns each box of metadata into an empty `free` box of the same size, which players skip. */
export async function blankMetadataBoxes(
  file: FileBytes,
  start: number,
  end = file.size,
): Promise<BytePatch[]> {
  const patches: BytePatch[] = [];
  let offset = start;
  while (offset < end) {
    const box = await readBox(file, offset, end);
    if (!box) break;
    const content = offset + box.headerBytes;
    if (CONTAINERS.includes(box.type))
      patches.push(...(await blankMetadataBoxes(file, content, offset + box.size)));
    if (METADATA.includes(box.type)) {
      patches.push(
        { offset: offset + SIZE_BYTES, bytes: latin1fromString('free') },
        { offset: content, bytes: new Uint8Array(box.size - box.headerBytes) },
      );
    }
    offset += box.size;
  }
  return patches;
}

/** A motion photo has a movie after its picture. Boxes at the very start are an AVIF, which needs its `meta`. */
export function findEmbeddedMovies(text: string): number[] {
  return offsetsOf(text, 'ftyp')
    .map((type) => type - SIZE_BYTES)
    .filter((start) => start > 0);
}
