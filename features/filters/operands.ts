import { NEUTRAL_NOTATION, parseValue, rulesOf, withFractions } from '@rowlark/core';
import type { Drafts } from '../../components/fields';
import type { ValueColumn } from '../../services/views';

// A view syncs to devices with other locales, so a number or date is stored in one form whatever was typed.

/** The operand to store for what was typed. Text that is no number or date, such as "today", stays as it is. */
export function storedOperand(typed: string, column: ValueColumn, drafts: Drafts): string {
  const operandType = withFractions(column.property);
  const value = drafts.read(operandType, typed);
  if (value === undefined) return typed.trim();
  return value === null ? '' : rulesOf(operandType).write(value, NEUTRAL_NOTATION);
}

/** A stored operand as this device's user would type it. */
export function typedOperand(stored: string, column: ValueColumn, drafts: Drafts): string {
  const operandType = withFractions(column.property);
  const value = parseValue(operandType, stored, NEUTRAL_NOTATION) ?? null;
  const isStoredForm = value !== null && rulesOf(operandType).write(value, NEUTRAL_NOTATION) === stored;
  return isStoredForm ? drafts.write(operandType, value).replace(/\s/g, ' ') : stored;
}
