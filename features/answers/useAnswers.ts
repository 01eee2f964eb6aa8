import { useIsFocused } from 'expo-router';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRegion } from '../../context/locale';
import { useCurrentMinute } from '../../hooks/useCurrentMinute';
import { useSteps } from '../../hooks/useSteps';
import { createAnswerer, type Caption, type AnswerOutcome } from '../../services/answers';
import { nextTurn } from '../../services/async/steps';
import type { ClassData } from '../../services/store/snapshot';

export interface ShownAnswer {
  caption: Caption;
  /** Undefined until it is worked out. */
  outcome: AnswerOutcome | undefined;
}

/** An effect alone may run before the first frame is drawn. */
function useHasPainted(): boolean {
  const [hasPainted, setPainted] = useState(false);
  useEffect(() => {
    const frame = requestAnimationFrame(() => void nextTurn().then(() => setPainted(true)));
    return () => cancelAnimationFrame(frame);
  }, []);
  return hasPainted;
}

/** Gives each class's answer. Figures are worked out in slices, after the first paint and only on the screen in front. */
export function useAnswers(classes: readonly ClassData[]): (dataClass: ClassData) => ShownAnswer | undefined {
  const region = useRegion();
  const { t } = useTranslation();
  const now = useCurrentMinute();
  const isFocused = useIsFocused();
  const isWanted = useHasPainted() && isFocused && classes.some(({ answer }) => answer);
  const answerer = useMemo(() => createAnswerer(region.locale, region.firstWeekday, t), [region, t]);
  const start = useCallback(() => answerer.outcomesOf(classes, now), [answerer, classes, now]);
  const { result: outcomes } = useSteps(isWanted ? start : undefined);

  return (dataClass) => {
    const caption = answerer.captionOf(dataClass, now);
    const outcome = outcomes?.get(dataClass.id);
    return caption && { caption, outcome: outcome?.caption === caption.text ? outcome : undefined };
  };
}
