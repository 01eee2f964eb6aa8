/** A position as phones write it into a movie. */
export const COORDINATES = '+48.8584+002.2945+035.000/';

export function box(type: string, ...content: (Buffer | string)[]): Buffer {
  const parts = ['size', type, ...content];
  const bytes = Buffer.concat(
    parts.map((part) => (typeof part === 'string' ? Buffer.from(part, 'latin1') : part)),
  );
  bytes.writeUInt32BE(bytes.length);
  return bytes;
}

/** The boxes of a movie, with a position wherever Android, iOS and editors put one. */
export const PLACED_MOVIE = Buffer.concat([
  box('ftyp', 'mp42\0\0\0\0isommp42'),
  box('mdat', 'the frames'),
  box(
    'moov',
    box('mvhd', 'the duration'),
    box('udta', box('©xyz', COORDINATES)),
    box('trak', box('tkhd', 'the rotation'), box('udta', box('loci', COORDINATES))),
    box('meta', box('keys', 'com.apple.quicktime.location.ISO6709'), box('ilst', box('data', COORDINATES))),
  ),
  box('uuid', `<rdf:RDF exif:GPSCoordinates="${COORDINATES}"/>`),
]);

/** For sharp's `withExif`. */
export const PLACED_EXIF = {
  IFD0: { Make: 'Larkcam' },
  IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '48/1 51/1 302417/10000' },
};

/** Whether the seconds of that latitude are anywhere in the bytes, in either byte order. */
export function holdsLatitude(bytes: Buffer): boolean {
  const seconds = Buffer.alloc(4);
  seconds.writeUInt32BE(302_417);
  return bytes.includes(seconds) || bytes.includes(seconds.reverse());
}

/** The least that passes for a JPEG where nothing decodes it. */
export const BARE_JPEG = [0xff, 0xd8, 0xff, 0xda, 0xff, 0xd9];
