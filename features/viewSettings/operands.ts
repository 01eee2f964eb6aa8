import { isCalendarDay, isStoredDate, parseValue, type Notation } from '@rowlark/core';
import { DATE_PRECISIONS, plainWallTime, toWallTime, type Column } from '../../services/views';

// A view syncs to devices with other locales, so a number or date is stored in one form whatever was typed.

/** The operand to store for what was typed. Text that is no number or date is kept as it is. */
export function storedOperand(typed: string, column: Column, notation: Notation): string {
  if (column.family === 'date') return String(parseValue('date', typed, notation) ?? typed.trim());
  const number = parseValue('double', typed, notation);
  if (number !== undefined) return String(number ?? '');
  // "1.200" reads two ways on a German phone. The mark keeps it from being taken for the stored form.
  return column.readOperand(typed, 0) === undefined ? typed : `${typed}?`;
}

/** A stored operand as this device's user would type it. */
export function typedOperand(stored: string, column: Column, { decimalMark }: Notation): string {
  if (column.family === 'number')
    return Number.isNaN(Number(stored)) ? stored : stored.replace('.', decimalMark);
  const isInstant = isStoredDate(stored) && !isCalendarDay(stored);
  return isInstant ? plainWallTime(toWallTime(stored), DATE_PRECISIONS.minute).replace('T', ' ') : stored;
}
