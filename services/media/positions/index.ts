import { latin1toString } from '@exodus/bytes/single-byte.js';
import type { MediaKind } from '@rowlark/core';
import type { FileBytes, BytePatch } from '../../files/files';
import { formatOf } from '../formats';
import { blankExifPositions } from './exif';
import { blankMetadataBoxes, findEmbeddedMovies } from './movieBoxes';
import { blankPngPositions, isPng } from './png';
import { blankCoordinates, blankXmpPositions } from './texts';

/** A WebM's tags come before its first frame. */
const WEBM_HEAD_BYTES = 64 * 1024;

async function patchesForPicture(file: FileBytes): Promise<BytePatch[]> {
  const bytes = await file.read(0, file.size);
  const text = latin1toString(bytes);
  if (isPng(text)) return blankPngPositions(text, bytes);
  const patches = [blankExifPositions(text, bytes), blankXmpPositions(text)];
  for (const start of findEmbeddedMovies(text)) patches.push(await blankMetadataBoxes(file, start));
  return patches.flat();
}

async function patchesForMovie(file: FileBytes): Promise<BytePatch[]> {
  const head = await file.read(0, WEBM_HEAD_BYTES);
  return formatOf(head)?.extension === 'webm'
    ? blankCoordinates(latin1toString(head))
    : blankMetadataBoxes(file, 0);
}

/**
 * The changes that make a file forget where it was taken. Nothing moves and nothing is encoded again, so its quality
 * and the offsets within it stay as they are.
 */
export function blankPositions(kind: MediaKind, file: FileBytes): Promise<BytePatch[]> {
  return kind === 'picture' ? patchesForPicture(file) : patchesForMovie(file);
}
