import { z } from 'zod';
import { sha256Of } from '../hash';
import { createId } from '../ids';
import { LIMITS } from '../limits';
import { httpUrlSchema } from '../urls';

const MEDIA_KEY = /^(?:url|file)-[A-Za-z0-9]{16,32}$/;

export const mediaKindSchema = z.enum(['picture', 'movie']);
export const pictureSizeSchema = z.enum(['thumbnail', 'preview', 'original']);
export const mediaKeySchema = z.string().regex(MEDIA_KEY, 'Expected a media key.');

export const mediaSourceSchema = z.object({ kind: mediaKindSchema, sourceUrl: httpUrlSchema });

/** Why a file that has arrived is not kept, whether it was uploaded or downloaded. */
export const fileFailureSchema = z.enum([
  'tooLarge',
  'overQuota',
  'wrongType',
  'damaged',
  'tooManyPixels',
  'notStored',
]);

const mediaFailureSchema = z.enum([
  ...fileFailureSchema.options,
  'badAddress',
  'privateAddress',
  'tooManyRedirects',
  'unreachable',
  'stalled',
  'notFound',
  'forbidden',
  'hostBusy',
  'hostError',
  'removed',
  'missing',
]);

/** An address on our server, from which a movie can be played for a while without a token. */
export const mediaLinkSchema = z.object({ path: z.string().startsWith('/media/') });

export const mediaAssetSchema = z.object({
  key: mediaKeySchema,
  kind: mediaKindSchema,
  sourceUrl: z.string().nullable(),
  byteSize: z.int(),
  status: z.enum(['pending', 'stored', 'failed']),
  failure: mediaFailureSchema.nullable(),
});

export type MediaKind = z.infer<typeof mediaKindSchema>;
export type PictureSize = z.infer<typeof pictureSizeSchema>;
export type FileFailure = z.infer<typeof fileFailureSchema>;
export type MediaFailure = z.infer<typeof mediaFailureSchema>;
export type MediaSource = z.infer<typeof mediaSourceSchema>;
export type MediaAsset = z.infer<typeof mediaAssetSchema>;

export const MEDIA_BYTE_LIMITS: Record<MediaKind, number> = {
  picture: LIMITS.pictureBytes,
  movie: LIMITS.movieBytes,
};

export const MAX_PICTURE_PIXELS = LIMITS.pictureMegapixels * 1_000_000;

export function isMediaKind(type: string): type is MediaKind {
  return Object.hasOwn(mediaKindSchema.enum, type);
}

export function isMediaKey(text: string): boolean {
  return MEDIA_KEY.test(text);
}

/** The same URL always gets the same key, so it is downloaded once and a second import finds it unchanged. */
export function mediaKeyForUrl({ kind, sourceUrl }: MediaSource): string {
  return `url-${sha256Of(`${kind} ${sourceUrl}`).slice(0, 24)}`;
}

export function createUploadKey(): string {
  return `file-${createId()}`;
}

/** False for a key whose file comes from a URL. */
export function isUploadKey(key: string): boolean {
  return key.startsWith('file-');
}

export function pendingAssetFor(source: MediaSource): MediaAsset {
  return { ...source, key: mediaKeyForUrl(source), byteSize: 0, status: 'pending', failure: null };
}
