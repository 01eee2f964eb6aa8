import type { WrittenValues } from '@rowlark/core';

type Source = Partial<WrittenValues> | undefined;

export function isBlankAt(source: Source, id: string): boolean {
  return (source?.values?.[id] ?? null) === null;
}

/** Whether both hold the same value for the property. Unlike `hasSameValue`, it takes a missing value for a blank. */
export function agreeAt(a: Source, b: Source, id: string): boolean {
  if (isBlankAt(a, id)) return isBlankAt(b, id);
  return a?.values?.[id] === b?.values?.[id] && a?.writtenAs?.[id]?.retypeId === b?.writtenAs?.[id]?.retypeId;
}

/** The values of these properties, with a blank for each that is missing. */
export function writtenAt(source: Source, ids: readonly string[]): WrittenValues {
  const picked: WrittenValues = { values: {}, writtenAs: {} };
  for (const id of ids) {
    picked.values[id] = source?.values?.[id] ?? null;
    const written = source?.writtenAs?.[id];
    if (written) picked.writtenAs[id] = written;
  }
  return picked;
}
