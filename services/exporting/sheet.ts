import type { Value, ValueType } from '@rowlark/core';

export interface SheetColumn<Item> {
  name: string;
  valueType: ValueType;
  /** As it is stored. */
  cellOf(item: Item): Value;
  /** Written in place of a blank, whatever the column holds. */
  blankLabel?: string;
}

/** One row for each item. */
export interface Sheet<Item = unknown> {
  columns: readonly SheetColumn<Item>[];
  items: readonly Item[];
}

export interface NamedSheet extends Sheet {
  /** Any text. */
  name: string;
}

/** What one file holds. */
export type Sheets = readonly [NamedSheet, ...NamedSheet[]];
