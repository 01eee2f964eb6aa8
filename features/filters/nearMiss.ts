import { holdsStrings, memoize, readerOf, rulesOf, type DataObject, type Property } from '@rowlark/core';
import { foldForSearch, type Condition } from '../../services/views';

interface Spellings {
  exact: ReadonlySet<unknown>;
  /** Folding is slow, and most operands are exact. */
  folded(): ReadonlyMap<string, string>;
}

const spellingsIn = memoize(
  (objects: readonly DataObject[]) =>
    memoize((property: Property): Spellings => {
      const exact = new Set(objects.map(readerOf(property)).filter((value) => typeof value === 'string'));
      let folded: Map<string, string> | undefined;
      return {
        exact,
        folded: () => (folded ??= new Map([...exact].map((value) => [foldForSearch(value), value]))),
      };
    }, new WeakMap()),
  new WeakMap(),
);

/** The value that an "equal to" or "not equal to" misses only by case or accents, if it meets none. */
export function nearMissOf(
  { filter: { op, operand }, column: { property } }: Condition,
  objects: readonly DataObject[],
): string | undefined {
  const typed = operand.trim();
  if ((op !== 'eq' && op !== 'neq') || typed === '') return undefined;
  if (!holdsStrings(property) || rulesOf(property).partsOf) return undefined;
  const { exact, folded } = spellingsIn(objects)(property);
  return exact.has(typed) ? undefined : folded().get(foldForSearch(typed));
}
