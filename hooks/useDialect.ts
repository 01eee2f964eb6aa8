import { usePreference } from '../context/preference';
import type { Dialect } from '../services/exporting';

/** Remembered on the device, since it follows from the spreadsheet that its owner uses. */
export function useDialect(): [Dialect, (dialect: Dialect) => void] {
  return usePreference('rowlark.csvDialect', ['comma', 'semicolon']);
}
