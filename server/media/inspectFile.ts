import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { MAX_PICTURE_PIXELS, type MediaKind } from '@rowlark/core';
import { fileTypeFromFile } from 'file-type';
import sharp from 'sharp';
import { MediaError } from './failures';

// Nothing that can hold a script or point at other files, such as SVG, HTML or a playlist.
const CONTENT_TYPES: Record<MediaKind, string[]> = {
  picture: ['image/jpeg', 'image/png', 'image/apng', 'image/gif', 'image/webp', 'image/avif'],
  movie: ['video/mp4', 'video/x-m4v', 'video/quicktime', 'video/3gpp', 'video/webm'],
};

const PREVIEW_EDGE = 1_080;
const THUMBNAIL_EDGE = 192;

// Each file is read once, so libvips's cache would only hold on to memory and open files.
sharp.cache(false);

function refuseAsDamaged(): never {
  throw new MediaError('damaged');
}

async function writeSmallerSizes(original: string): Promise<void> {
  const header = await sharp(original, { limitInputPixels: false }).metadata().catch(refuseAsDamaged);
  if (header.width * header.height > MAX_PICTURE_PIXELS) throw new MediaError('tooManyPixels');

  // Cameras write files that draw warnings, on which sharp would fail by default.
  const { data, info } = await sharp(original, { autoOrient: true, failOn: 'truncated' })
    .resize(PREVIEW_EDGE, PREVIEW_EDGE, { fit: 'inside', withoutEnlargement: true })
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(refuseAsDamaged);
  const preview = sharp(data, { raw: { width: info.width, height: info.height, channels: info.channels } });
  const thumbnail = preview.clone().resize(THUMBNAIL_EDGE, THUMBNAIL_EDGE, { fit: 'cover' });
  for (const [size, picture] of Object.entries({ preview, thumbnail })) {
    const bytes = await picture.webp({ effort: 2 }).toBuffer();
    await writeFile(path.join(original, '..', size), bytes, { flush: true });
  }
}

/** Gives the type that the file's first bytes show. A picture's smaller sizes are written beside it. */
export async function inspectFile(original: string, kind: MediaKind): Promise<string> {
  const contentType = (await fileTypeFromFile(original))?.mime;
  if (!contentType || !CONTENT_TYPES[kind].includes(contentType)) throw new MediaError('wrongType');
  if (kind === 'picture') await writeSmallerSizes(original);
  return contentType;
}
