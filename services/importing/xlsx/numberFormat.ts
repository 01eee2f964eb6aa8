import type { ValueType, Zone } from '@rowlark/core';

/** What a number format makes of a cell. */
export interface NumberFormat {
  /** Spells the number so that the column's reader gets all of it back, and sees what kind it is. */
  spell(value: number): string;
  holds: 'number' | 'time' | 'text' | 'error';
  /** It spells 0.15 as "15%". */
  isPercent?: boolean;
  /** Where the spelling alone might not show it. */
  statedType?: ValueType;
}

/** How a workbook's numbers are to be taken. */
export interface Conventions {
  countsFrom1904: boolean;
  /** Rowlark wrote it, so no digit is noise. */
  isOwnExport: boolean;
  /** Its times are those of another zone than the device's. */
  zone?: Zone;
}
