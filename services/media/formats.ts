import { latin1toString } from '@exodus/bytes/single-byte.js';
import type { MediaKind } from '@rowlark/core';
import type { FileBytes } from '../files/files';
import { boxesOf } from './boxes';

const SIGNATURE_BYTES = 12;
const JPEG_MARKERS = { prefix: 0xff, startOfScan: 0xda, endOfImage: '\xff\xd9' };
const WEBM_SEGMENT = '\x18\x53\x80\x67';
const WEBM_HEADER_BYTES = 1_024;

interface MediaFormat {
  kind: MediaKind;
  extension: string;
  signature: RegExp;
  /** False for a file that was cut short, as by a download or a recording that broke off. */
  isWhole?(file: FileBytes): Promise<boolean>;
}

async function isWholeJpeg(file: FileBytes): Promise<boolean> {
  const text = latin1toString(await file.read(0, file.size));
  const { prefix, startOfScan, endOfImage } = JPEG_MARKERS;
  // The segments before the scan are skipped, since Exif holds a thumbnail with an end of its own.
  let offset = 2;
  while (text.charCodeAt(offset) === prefix && ![prefix, startOfScan].includes(text.charCodeAt(offset + 1)))
    offset += 2 + text.charCodeAt(offset + 2) * 256 + text.charCodeAt(offset + 3);
  return text.includes(endOfImage, offset);
}

async function isWholePng(file: FileBytes): Promise<boolean> {
  return latin1toString(await file.read(0, file.size)).includes('IEND');
}

/** A player needs both the frames and their index. */
async function isWholeMp4(file: FileBytes): Promise<boolean> {
  const needed = new Set(['mdat', 'moov']);
  for await (const { type } of boxesOf(file)) if (needed.delete(type) && needed.size === 0) return true;
  return false;
}

/** The segment's size is an EBML number: its leading zeros count its further bytes, and all ones mean "unknown". */
async function isWholeWebm(file: FileBytes): Promise<boolean> {
  const head = await file.read(0, WEBM_HEADER_BYTES);
  const segment = latin1toString(head).indexOf(WEBM_SEGMENT);
  if (segment < 0) return false;
  const sizeStart = segment + WEBM_SEGMENT.length;
  const [first = 0, ...following] = head.subarray(sizeStart, sizeStart + 8);
  const further = following.slice(0, Math.clz32(first << 24));
  const mask = 0x7f >> further.length;
  const isUnknown = (first & mask) === mask && further.every((byte) => byte === 0xff);
  const size = further.reduce((sum, byte) => sum * 256 + byte, first & mask);
  return isUnknown || sizeStart + 1 + further.length + size <= file.size;
}

/** The formats that the server takes. The first that matches counts. */
const FORMATS: MediaFormat[] = [
  { kind: 'picture', extension: 'jpg', signature: /^\xff\xd8\xff/, isWhole: isWholeJpeg },
  { kind: 'picture', extension: 'png', signature: /^\x89PNG/, isWhole: isWholePng },
  { kind: 'picture', extension: 'gif', signature: /^GIF8/ },
  { kind: 'picture', extension: 'webp', signature: /^RIFF.{4}WEBP/s },
  { kind: 'picture', extension: 'avif', signature: /^.{4}ftypavi/s },
  { kind: 'movie', extension: 'mov', signature: /^.{4}(ftypqt|moov|mdat|free|wide)/s, isWhole: isWholeMp4 },
  { kind: 'movie', extension: '3gp', signature: /^.{4}ftyp3g/s, isWhole: isWholeMp4 },
  { kind: 'movie', extension: 'mp4', signature: /^.{4}ftyp/s, isWhole: isWholeMp4 },
  { kind: 'movie', extension: 'webm', signature: /^\x1aE\xdf\xa3/, isWhole: isWholeWebm },
];

/** The format that a file's first bytes show. */
export function formatOf(head: Uint8Array): MediaFormat | undefined {
  const text = latin1toString(head.subarray(0, SIGNATURE_BYTES));
  return FORMATS.find(({ signature }) => signature.test(text));
}

/** Asked before a picked file takes the place of a good one. Only the server decodes a picture, and may still refuse it. */
export async function findFault(
  kind: MediaKind,
  file: FileBytes,
): Promise<'wrongType' | 'damaged' | undefined> {
  const format = file.size > 0 ? formatOf(await file.read(0, SIGNATURE_BYTES)) : undefined;
  if (format?.kind !== kind) return 'wrongType';
  return (await format.isWhole?.(file)) === false ? 'damaged' : undefined;
}
