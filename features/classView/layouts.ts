import type { Layout, ViewSetting } from '@rowlark/core';
import type { ComponentType } from 'react';
import type { IconName } from '../../components/ui';
import { GalleryLayout } from './gallery/GalleryLayout';
import type { LayoutProps } from './layoutProps';
import { RowsLayout } from './rows/RowsLayout';
import { TableLayout } from './table/TableLayout';

interface LayoutKind {
  name: Layout;
  icon: IconName;
  Component: ComponentType<LayoutProps>;
}

/** In the menu's order. A new layout is a row here and a folder beside this file. */
export const LAYOUTS: readonly [LayoutKind, ...LayoutKind[]] = [
  { name: 'rows', icon: 'list-outline', Component: RowsLayout },
  { name: 'table', icon: 'grid-outline', Component: TableLayout },
  { name: 'gallery', icon: 'images-outline', Component: GalleryLayout },
];

export function layoutOf({ layout }: ViewSetting): LayoutKind {
  return LAYOUTS.find(({ name }) => name === layout) ?? LAYOUTS[0];
}
