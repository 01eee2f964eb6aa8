import { isMediaKind, mediaKindSchema, type MediaKind, type Property } from '@rowlark/core';
import { filledColumns, type Columns } from '../../../services/views';

const LEAST_TILE_WIDTH = 138;
/** Past a phone's width, tiles are given more room each. */
const ROOMY_TILE_WIDTH = 190;

export const TILE_GAP = 12;

/** Large text gets fewer and wider tiles. */
export function tilesPerLine(width: number, fontScale: number): number {
  const fitting = (tile: number): number =>
    Math.floor((width + TILE_GAP) / (tile * Math.max(fontScale, 1) + TILE_GAP));
  return Math.max(1, Math.min(2, fitting(LEAST_TILE_WIDTH)), fitting(ROOMY_TILE_WIDTH));
}

export type CoverProperty = Property & { type: MediaKind };

const isCover = (property: Property): property is CoverProperty => isMediaKind(property.type);

/** Where a tile looks for its picture, in this order: the view's slots, the class's pictures, its movies. */
export function coverProperties(properties: readonly Property[], columns: Columns): CoverProperty[] {
  const rankOf = ({ type }: CoverProperty): number => mediaKindSchema.options.indexOf(type);
  const inSlots = filledColumns(columns).map(({ property }) => property);
  const others = properties.filter(isCover).sort((a, b) => rankOf(a) - rankOf(b));
  return [...new Set([...inSlots.filter(isCover), ...others])];
}

/** The first letter or digit, which stands in for a picture. */
export function initialOf(title: string): string | undefined {
  return /[\p{L}\p{N}]/u.exec(title)?.[0].toUpperCase();
}
