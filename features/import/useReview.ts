import { useMemo, useState } from 'react';
import { useSteps } from '../../hooks/useSteps';
import type { ImportReading } from '../../services/importing';
import { recognizeRows, type Verdict } from '../../services/importing/recognition';
import { NEW_CLASS, withAnswer, type Answers, type Review } from './ledger';

export type OnAnswer = (rows: readonly number[], verdict: Verdict) => void;

interface Reviewing {
  /** While `isWorking`, this is still the one from before the latest choice. */
  review: Review | undefined;
  isWorking: boolean;
  keyPropertyId: string | null;
  chooseKey(propertyId: string | null): void;
  answer: OnAnswer;
}

/** Holds a reading against its class in the background, and again whenever either changes. */
export function useReview(reading: ImportReading | undefined, dataClass = NEW_CLASS): Reviewing {
  const { properties, objects, deletedObjects } = dataClass;
  const [keyPropertyId = reading?.plan.keyPropertyId ?? null, chooseKey] = useState<string | null>();
  const [answers, setAnswers] = useState<Answers>(new Map());

  const start = useMemo(
    () =>
      reading &&
      function* () {
        const known = { properties, objects, deletedObjects };
        return { reading, ...(yield* recognizeRows(reading, known, keyPropertyId)) };
      },
    [reading, properties, objects, deletedObjects, keyPropertyId],
  );
  const { result, isWorking } = useSteps(start);
  const review = useMemo(() => start && result && { ...result, answers }, [start, result, answers]);
  const answer: OnAnswer = (rows, verdict) => review && setAnswers(withAnswer(review, rows, verdict));
  return { review, isWorking, keyPropertyId, chooseKey, answer };
}
