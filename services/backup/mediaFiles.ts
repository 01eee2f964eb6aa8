import { isMediaKind, type MediaAsset, type MediaKind, type Property, type Values } from '@rowlark/core';
import { formatOf } from '../media/formats';

const USUAL_EXTENSIONS: Record<MediaKind, string> = { picture: 'jpg', movie: 'mp4' };

interface Table {
  properties: readonly Pick<Property, 'id' | 'type'>[];
  objects: readonly { values: Values }[];
}

interface MediaCell {
  key: string;
  kind: MediaKind;
  values: Values;
  propertyId: string;
}

/** Every place where an object holds a picture or a movie. */
export function mediaCellsOf({ properties, objects }: Table): MediaCell[] {
  return properties.flatMap(({ id, type: kind }) =>
    isMediaKind(kind)
      ? objects.flatMap(({ values }) =>
          values[id] ? { key: `${values[id]}`, kind, values, propertyId: id } : [],
        )
      : [],
  );
}

export type UsedMedia = Pick<MediaAsset, 'key' | 'kind' | 'sourceUrl' | 'byteSize'>;

/** Each picture and movie once. One that has not reached the server has no size yet. */
export function usedMedia(tables: readonly Table[], assets: ReadonlyMap<string, MediaAsset>): UsedMedia[] {
  const kinds = new Map(tables.flatMap(mediaCellsOf).map(({ key, kind }) => [key, kind]));
  return Array.from(kinds, ([key, kind]) => assets.get(key) ?? { key, kind, sourceUrl: null, byteSize: 0 });
}

/** Names the file by its first bytes, so that it opens once the archive is unpacked. */
export async function withExtension(
  kind: MediaKind,
  chunks: AsyncGenerator<Uint8Array>,
): Promise<{ extension: string; content: AsyncIterable<Uint8Array> }> {
  const first: Uint8Array = (await chunks.next()).value ?? new Uint8Array();
  const extension = formatOf(first)?.extension ?? USUAL_EXTENSIONS[kind];
  async function* content(): AsyncGenerator<Uint8Array> {
    yield first;
    yield* chunks;
  }
  return { extension, content: content() };
}
