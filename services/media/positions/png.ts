import { latin1fromString } from '@exodus/bytes/single-byte.js';
import { ZipPassThrough } from 'fflate';
import type { BytePatch } from '../../files/files';
import { blankExifPositions } from './exif';

const SIGNATURE = '\x89PNG\r\n\x1a\n';
const EXIF_CHUNK = 'eXIf';
/** These may hold Exif or XMP, and may be compressed, so they go whole. */
const TEXT_CHUNKS = ['tEXt', 'zTXt', 'iTXt'];
/** By the case of its letters, a private chunk that readers skip. */
const SKIPPED_CHUNK = 'skIp';
/** The size of a chunk's length, of its type, and of the checksum after its data. */
const FIELD_BYTES = 4;

// A `chunk` below runs from its type to the end of its checksum.

function withoutGps(chunk: string): Uint8Array {
  const bytes = latin1fromString(chunk);
  for (const patch of blankExifPositions(chunk, bytes)) bytes.set(patch.bytes, patch.offset);
  return withChecksum(bytes);
}

function emptied(chunk: string): Uint8Array {
  return withChecksum(latin1fromString(SKIPPED_CHUNK.padEnd(chunk.length, '\0')));
}

function withChecksum(bytes: Uint8Array): Uint8Array {
  // PNG has the same checksum as ZIP.
  const tally = new ZipPassThrough('');
  tally.ondata = () => undefined;
  tally.push(bytes.subarray(0, -FIELD_BYTES), true);
  new DataView(bytes.buffer, bytes.byteOffset).setUint32(bytes.length - FIELD_BYTES, tally.crc);
  return bytes;
}

export function isPng(text: string): boolean {
  return text.startsWith(SIGNATURE);
}

export function blankPngPositions(text: string, bytes: Uint8Array): BytePatch[] {
  const view = new DataView(bytes.buffer, bytes.byteOffset);
  const patches: BytePatch[] = [];
  let next = SIGNATURE.length;
  while (next + FIELD_BYTES <= text.length) {
    const offset = next + FIELD_BYTES;
    next += view.getUint32(next) + 3 * FIELD_BYTES;
    if (next > text.length) break;
    const type = text.slice(offset, offset + FIELD_BYTES);
    if (type === EXIF_CHUNK) patches.push({ offset, bytes: withoutGps(text.slice(offset, next)) });
    if (TEXT_CHUNKS.includes(type)) patches.push({ offset, bytes: emptied(text.slice(offset, next)) });
  }
  return patches;
}
