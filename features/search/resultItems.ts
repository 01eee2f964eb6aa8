import type { DataObject } from '@rowlark/core';
import type { ClassMatches } from '../../services/search/classSearch';
import type { ClassData } from '../../services/store/snapshot';

/** So that one class with many matches does not bury the others. */
const SHOWN_AT_FIRST = 5;

export type ResultItem = { key: string; dataClass: ClassData } & (
  { kind: 'class' | 'more'; count: number } | { kind: 'object'; object: DataObject }
);

export function resultItems(found: readonly ClassMatches[], unfoldedIds: readonly string[]): ResultItem[] {
  return found.flatMap(({ dataClass, objects }): ResultItem[] => {
    const { id } = dataClass;
    const count = objects.length;
    const showsAll = found.length === 1 || count <= SHOWN_AT_FIRST + 1 || unfoldedIds.includes(id);
    const shown = showsAll ? objects : objects.slice(0, SHOWN_AT_FIRST);
    return [
      { kind: 'class', key: `class ${id}`, dataClass, count },
      ...shown.map((object) => ({ kind: 'object' as const, key: object.id, dataClass, object })),
      ...(showsAll ? [] : [{ kind: 'more' as const, key: `more ${id}`, dataClass, count }]),
    ];
  });
}
