import type { MediaKind } from '@rowlark/core';
import fc from 'fast-check';
import { readFileSync } from 'node:fs';
import { crc32 } from 'node:zlib';
import sharp from 'sharp';
import {
  box,
  COORDINATES,
  holdsLatitude,
  PLACED_EXIF,
  PLACED_MOVIE,
} from '../../../test/support/placedMedia';
import { blankPositions } from '.';

const XMP = `<x:xmpmeta xmlns:x="adobe:ns:meta/"><rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#">
<rdf:Description exif:GPSLatitude="48,51.504N" xmp:Rating="5"><exif:GPSLongitude>2,17.67E</exif:GPSLongitude>
</rdf:Description></rdf:RDF></x:xmpmeta>`;

async function blanked(kind: MediaKind, original: Buffer) {
  const read = async (offset: number, length: number) =>
    Uint8Array.from(original.subarray(offset, offset + length));
  const result = Buffer.from(original);
  for (const { offset, bytes } of await blankPositions(kind, { size: original.length, read }))
    result.set(bytes, offset);
  return result;
}

function picture() {
  const pixels = Buffer.from(Array.from({ length: 32 * 16 * 3 }, (_, index) => index * 7));
  return sharp(pixels, { raw: { width: 32, height: 16, channels: 3 } });
}

function placedPicture(format: 'jpeg' | 'png' | 'webp' | 'avif') {
  return picture()
    .withMetadata({ orientation: 6 })
    .withExif(PLACED_EXIF)
    .withXmp(XMP)
    .toFormat(format)
    .toBuffer();
}

test.each(['jpeg', 'png', 'webp', 'avif'] as const)(
  'a %s loses its position and keeps its pixels',
  async (format) => {
    const original = await placedPicture(format);
    const before = await sharp(original).metadata();
    expect(holdsLatitude(before.exif!)).toBe(true);
    expect(String(before.xmp)).toMatch(/51\.504N.*17\.67E/);

    const result = await blanked('picture', original);
    expect(holdsLatitude(result)).toBe(false);
    expect(String((await sharp(result).metadata()).xmp)).not.toMatch(/51\.504N|17\.67E/);
    const upright = (bytes: Buffer) => sharp(bytes, { autoOrient: true, failOn: 'warning' }).raw().toBuffer();
    expect(await upright(result)).toEqual(await upright(original));
  },
);

test("a PNG's checksums stay right", async () => {
  const result = await blanked('picture', await placedPicture('png'));
  for (let start = 8; start < result.length; start += 12 + result.readUInt32BE(start)) {
    const end = start + 8 + result.readUInt32BE(start);
    expect(result.readUInt32BE(end)).toBe(crc32(result.subarray(start + 4, end)));
  }
});

test('Exif in the byte order of Android and iOS loses its position', async () => {
  const header = '4d4d002a 00000008 0001 8825 0004 00000001 0000001a 00000000';
  const gps = '0001 0002 0005 00000001 0000002c 00000000 00049d51 00002710';
  const fromHex = (text: string) => Buffer.from(text.replaceAll(' ', ''), 'hex');
  expect(await blanked('picture', fromHex(header + gps))).toEqual(fromHex(header + gps.replace(/\w/g, '0')));
});

test('a motion photo loses the positions of its second picture and its movie too', async () => {
  const still = await placedPicture('jpeg');
  const result = await blanked('picture', Buffer.concat([still, still, PLACED_MOVIE]));
  expect([holdsLatitude(result), result.includes(COORDINATES)]).toEqual([false, false]);
  expect([result.includes('Larkcam'), result.includes('xmp:Rating="5"')]).toEqual([true, true]);
});

test('a movie loses its position, and what plays stays where it was', async () => {
  const result = await blanked('movie', PLACED_MOVIE);
  expect(result.includes('48.8584')).toBe(false);
  for (const kept of [box('mdat', 'the frames'), box('mvhd', 'the duration'), box('tkhd', 'the rotation')])
    expect(result.indexOf(kept)).toBe(PLACED_MOVIE.indexOf(kept));
});

test('boxes with a 64-bit size, or none, are followed', async () => {
  const frames = Buffer.from('\0\0\0\x01mdat\0\0\0\0\0\0\0\x14abcd', 'latin1');
  const movieWith = (last: Buffer) => Buffer.concat([frames, box('moov', last).fill(0, 0, 4)]);
  expect(await blanked('movie', movieWith(box('udta', 'here')))).toEqual(movieWith(box('free', '\0\0\0\0')));
});

test.each([COORDINATES, '+8.5+2.29/'])('a WebM loses %s in its tags, and nothing else', async (place) => {
  const movie = readFileSync('test/support/movie.webm');
  const tagged = (value: string) =>
    Buffer.concat([movie.subarray(0, 200), Buffer.from(`LOCATION${value}`), movie.subarray(200)]);
  expect(await blanked('movie', tagged(place))).toEqual(tagged(' '.repeat(place.length)));
});

test.each(['jpeg', 'png', 'gif', 'webp', 'avif'] as const)(
  'a %s without a position is not changed',
  async (format) => {
    const original = await picture().toFormat(format).toBuffer();
    expect(await blanked('picture', original)).toEqual(original);
  },
);

test('a damaged or cut file is never written past its end, and is left for the server to judge', async () => {
  const samples = [
    ['picture', await placedPicture('jpeg')],
    ['picture', await placedPicture('png')],
    ['movie', PLACED_MOVIE],
  ] as const;
  const damages = fc.array(fc.tuple(fc.nat(), fc.nat(255)), { maxLength: 30, size: 'max' });
  await fc.assert(
    fc.asyncProperty(fc.constantFrom(...samples), damages, fc.nat(), async ([kind, sample], changes, cut) => {
      const damaged = Buffer.from(sample.subarray(0, sample.length - (cut % sample.length)));
      for (const [at, value] of changes) damaged[at % damaged.length] = value;
      expect(await blanked(kind, damaged)).toHaveLength(damaged.length);
    }),
    { seed: 13, numRuns: 500 },
  );
});
