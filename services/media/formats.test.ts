import { readFileSync } from 'node:fs';
import type { MediaKind } from '@rowlark/core';
import fc from 'fast-check';
import sharp from 'sharp';
import { box, PLACED_MOVIE } from '../../test/support/placedMedia';
import { findFault } from './formats';

const WEBM = readFileSync('test/support/movie.webm');

const faultOf = (kind: MediaKind, bytes: Uint8Array) =>
  findFault(kind, {
    size: bytes.length,
    read: async (offset, length) => Uint8Array.from(bytes.subarray(offset, offset + length)),
  });

const picture = (format: keyof sharp.FormatEnum | 'avif') =>
  sharp({ create: { width: 300, height: 200, channels: 3, background: 'teal' } })
    .toFormat(format)
    .toBuffer();

const webm = (size: string, content: string) =>
  Buffer.from(`\x1aE\xdf\xa3\x80\x18\x53\x80\x67${size}${content}`, 'latin1');

test.each(['jpeg', 'png', 'gif', 'webp', 'avif'] as const)(
  'a %s is a picture and no movie',
  async (format) => {
    const bytes = await picture(format);
    expect([await faultOf('picture', bytes), await faultOf('movie', bytes)]).toEqual([
      undefined,
      'wrongType',
    ]);
  },
);

test('a TIFF, a web page and an empty file are neither', async () => {
  for (const bytes of [await picture('tiff'), Buffer.from('<!doctype html>'), Buffer.alloc(0)])
    expect([await faultOf('picture', bytes), await faultOf('movie', bytes)]).toEqual([
      'wrongType',
      'wrongType',
    ]);
});

test('whole files pass, also with a trailer or with a length that their recorder left open', async () => {
  const trailer = Buffer.from('\xff\xda a maker’s own notes', 'latin1');
  expect(await faultOf('picture', Buffer.concat([await picture('jpeg'), trailer]))).toBeUndefined();
  const open = [webm('\xff', 'frames'), webm(`\x01${'\xff'.repeat(7)}`, 'frames')];
  for (const movie of [WEBM, webm('\x40\x06', 'frames'), ...open, Buffer.concat([PLACED_MOVIE, trailer])])
    expect(await faultOf('movie', movie)).toBeUndefined();
});

test('a file that was cut short is damaged', async () => {
  const jpeg = await picture('jpeg');
  const thumbnail = Buffer.from('\xff\xd8\xff\xe1\x00\x06\xff\xd8\xff\xd9', 'latin1');
  for (const whole of [jpeg, Buffer.concat([thumbnail, jpeg.subarray(2)]), await picture('png')])
    expect(await faultOf('picture', whole.subarray(0, -20))).toBe('damaged');
  const [type, index, frames] = [box('ftyp', 'mp42'), box('moov', 'the index'), box('mdat', 'the frames')];
  const movies = [Buffer.concat([type, index, frames]), Buffer.concat([type, frames, index])];
  for (const whole of [...movies, webm('\x40\x06', 'frames')])
    expect(await faultOf('movie', whole.subarray(0, -1))).toBe('damaged');
});

test('any bytes after a signature get an answer', async () => {
  const start = fc.constantFrom('\xff\xd8\xff', '\0\0\0\x10ftyp', '\x1aE\xdf\xa3\x18\x53\x80\x67');
  const property = fc.asyncProperty(start, fc.uint8Array(), async (signature, rest) => {
    const bytes = Buffer.concat([Buffer.from(signature, 'latin1'), rest]);
    expect([undefined, 'damaged']).toContain(
      await faultOf(signature.length > 3 ? 'movie' : 'picture', bytes),
    );
  });
  await fc.assert(property, { seed: 3, numRuns: 200 });
});
