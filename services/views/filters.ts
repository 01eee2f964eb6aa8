import { memoize, type Results } from '@rowlark/core';
import { isKeyed, type ValueColumn } from './columns';
import { isApplied, prepareTest, type Condition } from './conditions';
import { OPERATORS } from './operators';
import type { Row } from './rows';

/** A row passes all of its tests. A signature is equal for two tests, or filters, that let the same rows pass. */
export interface RowFilter {
  signature: string;
  tests: readonly { signature: string; passes(row: Row): boolean }[];
}

let resultCount = 0;
/** A number that stands for a calculated property's results in a signature, and changes when they do. */
const numberOf = memoize((_results: Results) => ++resultCount, new WeakMap());

/** A calculated value that rows keep no key for can change while its row stays the same. */
function sourceOf(column: ValueColumn): unknown {
  if (isKeyed(column)) return column.index;
  const { id, calculation } = column.property;
  return [id, column.grain, calculation && numberOf(calculation.results())];
}

/**
 * The tests that the `earlier` filter had keep their order and go first, so that while one operand is being typed only
 * its own test runs again. Among the others, comparing goes before folding text, which is far dearer.
 */
export function createRowFilter(conditions: readonly Condition[], earlier: RowFilter | undefined): RowFilter {
  const costOf = ({ filter }: Condition): number => Number(OPERATORS[filter.op].takes === 'text');
  const given = conditions
    .filter(isApplied)
    .sort((a, b) => costOf(a) - costOf(b))
    .map((condition) => ({
      signature: JSON.stringify([sourceOf(condition.column), condition.filter.op, condition.operands]),
      passes: prepareTest(condition),
    }));
  const known = (earlier?.tests ?? []).flatMap(
    ({ signature }) => given.find((test) => test.signature === signature) ?? [],
  );
  const tests = [...new Set([...known, ...given])];
  return { signature: tests.map(({ signature }) => signature).join(), tests };
}
