import { holdsFractions, holdsStrings } from '@rowlark/core';
import type { OriginCodec } from '../origins';
import type { Steps } from '../../async/steps';
import type { CheckedTable } from '../reading';
import { createComparer, type ObjectComparison } from './comparer';
import { digestRows } from './digests';
import type { DoubtJudge } from './doubts';
import { pairByKey } from './keys';
import { pairCertain, pairSimilar, type Accepts, type OnPair, type Unpaired } from './pairing';

const MOST_CONFLICTS = 8;
// Enough for a statement's Debit, Credit and Balance.
const MOST_AMOUNT_COLUMNS = 3;

/** Makes the pairs that the user is asked about. Near misses go first, so that a far one cannot take their object. */
export function* pairDoubtful(
  unpaired: Unpaired,
  judge: DoubtJudge,
  isRuledOut: (comparison: ObjectComparison) => boolean,
  onPair: OnPair,
): Steps<void> {
  const { columns } = unpaired.comparer;
  const name = unpaired.likeness.name?.column;
  const amounts = columns.filter(({ property }) => holdsFractions(property)).slice(0, MOST_AMOUNT_COLUMNS);
  const unlessRuledOut =
    (accepts: Accepts): Accepts =>
    (comparison, row, object) =>
      !isRuledOut(comparison) && accepts(comparison, row, object);
  const isDoubtful = unlessRuledOut(judge.isWorthAsking);

  yield* pairSimilar(unpaired, 1, isDoubtful, onPair);
  if (name && holdsStrings(name.property) && judge.holdsMostObjects)
    yield* pairByKey(unpaired, name, onPair, isDoubtful);
  for (const amount of amounts)
    yield* pairByKey(unpaired, amount, onPair, unlessRuledOut(judge.mayBeBookedLater(amount)));
  const mostConflicts = Math.min(MOST_CONFLICTS, Math.ceil(columns.length / 2));
  if (mostConflicts > 1) yield* pairSimilar(unpaired, mostConflicts, isDoubtful, onPair);
}

/** Pairs the rows that would be known if their day and month were read as in the last file. */
export function* pairSwappedDates(
  unpaired: Unpaired,
  reading: CheckedTable,
  codec: OriginCodec,
  onPair: OnPair,
): Steps<void> {
  if (!reading.columns.some(({ inEarlierOrder }) => inEarlierOrder)) return;
  const { objects, compare } = unpaired.comparer;
  const columns = reading.columns.map((column) =>
    column.inEarlierOrder ? { ...column, values: column.inEarlierOrder } : column,
  );
  const earlier = { ...reading, columns };
  const comparer = yield* createComparer(earlier, yield* digestRows(earlier), objects, codec);
  yield* pairCertain({ ...unpaired, comparer }, (_, row, object) =>
    onPair(compare(row, object), row, object),
  );
}
