import { useState } from 'react';
import { useServices } from '../context/services';
import type { Dialect } from '../services/exporting';

const DIALECT_KEY = 'rowlark.csvDialect';

/** Remembered on the device, since it follows from the spreadsheet that its owner uses. */
export function useDialect(): [Dialect, (dialect: Dialect) => void] {
  const { preferences } = useServices();
  const [dialect, setDialect] = useState<Dialect>(() =>
    preferences.get(DIALECT_KEY) === 'semicolon' ? 'semicolon' : 'comma',
  );

  function choose(chosen: Dialect): void {
    setDialect(chosen);
    preferences.set(DIALECT_KEY, chosen);
  }

  return [dialect, choose];
}
