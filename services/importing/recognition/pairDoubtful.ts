import { holdsFractions, holdsStrings } from '@rowlark/core';
import type { OriginCodec } from '../origins';
import type { Steps } from '../../async/steps';
import type { CheckedTable } from '../reading';
import { createComparer, type Comparison } from './comparer';
import { digestRows } from './digests';
import type { DoubtJudge } from './doubts';
import { pairByKey } from './keys';
import { pairCertain, pairSimilar, type Accepts, type OnPair, type Singles } from './pairing';

const MOST_CONFLICTS = 8;
// Debit, Credit and Balance.
const MOST_AMOUNT_COLUMNS = 3;

/** Makes the pairs that the user is asked about. Near misses go first, so that a far one cannot take their object. */
export function* pairDoubtful(
  singles: Singles,
  judge: DoubtJudge,
  isRuledOut: (comparison: Comparison) => boolean,
  onPair: OnPair,
): Steps<void> {
  const { columns } = singles.comparer;
  const name = singles.likeness.name?.column;
  const amounts = columns.filter(({ property }) => holdsFractions(property)).slice(0, MOST_AMOUNT_COLUMNS);
  const unlessRuledOut =
    (accepts: Accepts): Accepts =>
    (comparison, row, object) =>
      !isRuledOut(comparison) && accepts(comparison, row, object);
  const isDoubtful = unlessRuledOut(judge.isWorthAsking);

  yield* pairSimilar(singles, 1, isDoubtful, onPair);
  if (name && holdsStrings(name.property) && judge.holdsMostObjects)
    yield* pairByKey(singles, name, onPair, isDoubtful);
  for (const amount of amounts)
    yield* pairByKey(singles, amount, onPair, unlessRuledOut(judge.mayBeBookedLater(amount)));
  const mostConflicts = Math.min(MOST_CONFLICTS, Math.ceil(columns.length / 2));
  if (mostConflicts > 1) yield* pairSimilar(singles, mostConflicts, isDoubtful, onPair);
}

/** Pairs the rows that would be known if their day and month were read as in the last file. */
export function* pairSwappedDates(
  singles: Singles,
  reading: CheckedTable,
  codec: OriginCodec,
  onPair: OnPair,
): Steps<void> {
  if (!reading.columns.some(({ inEarlierOrder }) => inEarlierOrder)) return;
  const { objects, compare } = singles.comparer;
  const columns = reading.columns.map((column) =>
    column.inEarlierOrder ? { ...column, values: column.inEarlierOrder } : column,
  );
  const earlier = { ...reading, columns };
  const comparer = yield* createComparer(earlier, yield* digestRows(earlier), objects, codec);
  yield* pairCertain({ ...singles, comparer }, (_, row, object) => onPair(compare(row, object), row, object));
}
