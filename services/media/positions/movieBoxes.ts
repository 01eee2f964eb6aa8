import { latin1fromString } from '@exodus/bytes/single-byte.js';
import type { FileBytes, BytePatch } from '../../files/files';
import { boxesOf, SIZE_BYTES } from '../boxes';
import { offsetsOf } from './texts';

const CONTAINERS = ['moov', 'trak'];
/** Android notes the position in `udta`, iOS in `meta`, and cameras and editors in a `uuid` of their own. */
const METADATA = ['udta', 'meta', 'uuid'];

/** Turns each box of metadata into an empty `free` box of the same size, which players skip. */
export async function blankMetadataBoxes(
  file: FileBytes,
  start: number,
  end = file.size,
): Promise<BytePatch[]> {
  const patches: BytePatch[] = [];
  for await (const box of boxesOf(file, start, end)) {
    if (CONTAINERS.includes(box.type))
      patches.push(...(await blankMetadataBoxes(file, box.contentStart, box.end)));
    if (METADATA.includes(box.type)) {
      patches.push(
        { offset: box.start + SIZE_BYTES, bytes: latin1fromString('free') },
        { offset: box.contentStart, bytes: new Uint8Array(box.end - box.contentStart) },
      );
    }
  }
  return patches;
}

/** A motion photo has a movie after its picture. Boxes at the very start are an AVIF, which needs its `meta`. */
export function findEmbeddedMovies(text: string): number[] {
  return offsetsOf(text, 'ftyp')
    .map((type) => type - SIZE_BYTES)
    .filter((start) => start > 0);
}
