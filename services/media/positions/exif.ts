import type { BytePatch } from '../../files/files';
import { offsetsOf } from './texts';

const TIFF_HEADERS = [
  { marker: 'II*\0', isLittleEndian: true },
  { marker: 'MM\0*', isLittleEndian: false },
];
const GPS_DIRECTORY_TAG = 0x8825;
const ENTRY_BYTES = 12;
/** A value of up to this size stands in its entry, and a longer one where the entry points. */
const INLINE_BYTES = 4;
/** By the number of the TIFF field type. */
const BYTES_PER_VALUE = [0, 1, 1, 2, 4, 8, 1, 1, 2, 4, 8, 4, 8, 4];

interface Entry {
  tag: number;
  size: number;
  target: number;
}

function blankGpsDirectory(view: DataView, header: number, isLittleEndian: boolean): BytePatch[] {
  const fits = (offset: number, size: number): boolean => offset + size <= view.byteLength;
  const targetOf = (pointer: number): number => header + view.getUint32(pointer, isLittleEndian);

  function entriesOf(directory: number): Entry[] {
    const count = fits(directory, 2) ? view.getUint16(directory, isLittleEndian) : 0;
    if (!fits(directory + 2, count * ENTRY_BYTES)) return [];
    return Array.from({ length: count }, (_, index) => {
      const entry = directory + 2 + index * ENTRY_BYTES;
      const bytesPerValue = BYTES_PER_VALUE[view.getUint16(entry + 2, isLittleEndian)] ?? 0;
      return {
        tag: view.getUint16(entry, isLittleEndian),
        size: bytesPerValue * view.getUint32(entry + 4, isLittleEndian),
        target: targetOf(entry + 8),
      };
    });
  }

  if (!fits(header, 8)) return [];
  const pointer = entriesOf(targetOf(header + 4)).find(
    ({ tag, size }) => tag === GPS_DIRECTORY_TAG && size === INLINE_BYTES,
  );
  const entries = pointer ? entriesOf(pointer.target) : [];
  if (!pointer || entries.length === 0) return [];
  const longValues = entries.filter(({ target, size }) => size > INLINE_BYTES && fits(target, size));
  // Zeros make a valid directory with no entries.
  const directory = { target: pointer.target, size: 2 + entries.length * ENTRY_BYTES };
  return [directory, ...longValues].map(({ target, size }) => ({
    offset: target,
    bytes: new Uint8Array(size),
  }));
}

/** Exif is found by its own header: JPEG, WebP and AVIF wrap it differently, and a file may hold several pictures. */
export function blankExifPositions(text: string, bytes: Uint8Array): BytePatch[] {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  return TIFF_HEADERS.flatMap(({ marker, isLittleEndian }) =>
    offsetsOf(text, marker).flatMap((header) => blankGpsDirectory(view, header, isLittleEndian)),
  );
}
