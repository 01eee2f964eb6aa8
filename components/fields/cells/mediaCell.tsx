import type { MediaKind } from '@rowlark/core';
import type { ComponentType } from 'react';
import { MediaThumbnail } from '../../media';
import type { CellProps } from '../props';

export function mediaCell(kind: MediaKind): ComponentType<CellProps> {
  return function MediaCell({ property, value }) {
    return <MediaThumbnail kind={kind} mediaKey={String(value)} label={property.name} />;
  };
}
