import { propertyValue, type Key } from '@rowlark/core';
import type { Column } from './columns';
import type { Row } from './rows';

/** A value as a row shows it. */
export interface Figure {
  column: Column;
  value: Key;
  /** What a bare number is a number of. */
  caption: string | undefined;
  text: string;
}

/** A text may run to many pages, of which a row has room for two lines. */
export function shortened(text: string): string {
  return text.slice(0, 300).replace(/[\r\n]+/g, ' ');
}

export function spoken({ caption, text }: Figure): string {
  return caption ? `${caption} ${text}` : text;
}

export function figureOf({ keys, object }: Row, column: Column): Figure | undefined {
  const key = keys[column.index] ?? null;
  if (key === null) return undefined;
  const { property } = column;
  return {
    column,
    value: key,
    caption: column.needsCaption ? property.name : undefined,
    text: shortened(column.format(key, propertyValue(object, property))),
  };
}
