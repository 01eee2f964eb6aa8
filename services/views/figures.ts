import { propertyValue, type Key } from '@rowlark/core';
import { type Column, type ValueColumn } from './columns';
import type { Row } from './rows';

/** A value as a row shows it. */
export interface Figure<C extends ValueColumn = Column> {
  column: C;
  value: Key;
  /** What a bare number is a number of. */
  caption: string | undefined;
  text: string;
}

/** A text may run to many pages, of which a row has room for two lines. */
export function shortened(text: string): string {
  return text.slice(0, 300).replace(/[\r\n]+/g, ' ');
}

export function spoken({ caption, text }: Figure<ValueColumn>): string {
  return caption ? `${caption} ${text}` : text;
}

export function figureOf<C extends ValueColumn>(row: Row, column: C): Figure<C> | undefined {
  const key = column.keyIn(row);
  if (key === null) return undefined;
  const { property } = column;
  return {
    column,
    value: key,
    caption: column.needsCaption ? property.name : undefined,
    text: shortened(column.format(key, propertyValue(row.object, property))),
  };
}
