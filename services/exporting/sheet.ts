import type { Value, ValueType } from '@rowlark/core';

export interface ExportColumn<Item> {
  name: string;
  valueType: ValueType;
  /** As it is stored. */
  cellOf(item: Item): Value;
  /** Written in place of a blank, whatever the column holds. */
  blankLabel?: string;
}

/** One row for each item. */
export interface ExportSheet<Item = unknown> {
  columns: readonly ExportColumn<Item>[];
  items: readonly Item[];
}

export interface NamedSheet extends ExportSheet {
  /** Any text. */
  name: string;
}

/** What one file holds. */
export type ExportSheets = readonly [NamedSheet, ...NamedSheet[]];
