import { useFocusEffect } from 'expo-router';
import { useCallback, useMemo, useState } from 'react';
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

/** The latest `work` that the screen has been drawn with while in front. Leaving the screen renders nothing. */
function useAfterPaint<Work>(work: Work): Work | undefined {
  const [painted, setPainted] = useState<Work>();
  useFocusEffect(
    useCallback(() => {
      // An effect alone may run before the frame is drawn.
      const frame = requestAnimationFrame(() => void nextTurn().then(() => setPainted(() => work)));
      return () => cancelAnimationFrame(frame);
    }, [work]),
  );
  return painted;
}

/** Gives each class's answer. Figures are worked out in slices, after the first paint and only on the screen in front. */
export function useAnswers(classes: readonly ClassData[]): (dataClass: ClassData) => ShownAnswer | undefined {
  const region = useRegion();
  const { t } = useTranslation();
  const now = useCurrentMinute();
  const answerer = useMemo(() => createAnswerer(region.locale, region.firstWeekday, t), [region, t]);
  const start = useCallback(() => answerer.outcomesOf(classes, now), [answerer, classes, now]);
  const { result: outcomes } = useSteps(
    useAfterPaint(classes.some(({ answer }) => answer) ? start : undefined),
  );

  return (dataClass) => {
    const caption = answerer.captionOf(dataClass, now);
    const outcome = outcomes?.get(dataClass.id);
    return caption && { caption, outcome: outcome?.caption === caption.text ? outcome : undefined };
  };
}
