import { isStoredDate } from '@rowlark/core';
import type { Drafts } from '../../components/fields';
import type { Column } from '../../services/views';

// A view syncs to devices with other locales, so a number or date is stored in one form whatever was typed.

/** The operand to store for what was typed. Text that is no number or date, such as "today", stays as it is. */
export function storedOperand(typed: string, column: Column, drafts: Drafts): string {
  const value = drafts.read(column.family === 'date' ? 'date' : 'double', typed);
  if (value !== undefined) return String(value ?? '');
  // "1.200" reads two ways on a German phone. The mark keeps it from being taken for the stored form.
  const isMistakable = column.family === 'number' && column.readOperand(typed, 0) !== undefined;
  return isMistakable ? `${typed}?` : typed.trim();
}

/** A stored operand as this device's user would type it. */
export function typedOperand(stored: string, column: Column, drafts: Drafts): string {
  if (column.family === 'date')
    return isStoredDate(stored) ? drafts.write('date', stored).replace(/\s/g, ' ') : stored;
  return String(Number(stored)) === stored ? drafts.write('double', Number(stored)) : stored;
}
