import { memoize } from '@rowlark/core';
import type { TFunction } from 'i18next';
import { asPart, type Steps } from '../async/steps';
import type { ClassData } from '../store/snapshot';
import { createPlanner, createViewEngine, formatterFor } from '../views';
import { isObstacle, resolveAnswer } from './resolveAnswer';
import { captionOf, obstacleText } from './wording';
import { workOut, type AnswerOutcome } from './workOut';

export interface Caption {
  text: string;
  /** The text says why there is no figure, in place of what the figure is. */
  isObstacle: boolean;
}

/** With the caption that it belongs to, since a newer one may be on screen by now. */
export type CaptionedOutcome = AnswerOutcome & { caption: string };

export interface Answerer {
  /** It reads no object, so it can be shown at once. Undefined where nothing is pinned. */
  captionOf(dataClass: ClassData, now: number): Caption | undefined;
  /** By class id. */
  outcomesOf(classes: readonly ClassData[], now: number): Steps<ReadonlyMap<string, CaptionedOutcome>>;
}

/** Keep it between runs in one time zone: each redoes only the classes, and the rows, that have changed. */
export function createAnswerer(locale: string, firstWeekday: number, t: TFunction): Answerer {
  const formatter = formatterFor(locale, firstWeekday);
  const planOf = createPlanner(formatter);
  const engineOf = memoize((_classId: string) => createViewEngine(locale, firstWeekday));
  const known = new WeakMap<ClassData, { now: number; outcome: CaptionedOutcome }>();

  function* outcomeOf(dataClass: ClassData, now: number): Steps<CaptionedOutcome | undefined> {
    const last = known.get(dataClass);
    if (last?.now === now) return last.outcome;
    const resolved = dataClass.answer && resolveAnswer(dataClass, dataClass.answer);
    if (!resolved || isObstacle(resolved)) return undefined;
    const context = { engine: engineOf(dataClass.id), planOf, formatter, now };
    const outcome = {
      ...(yield* workOut(resolved, dataClass, context)),
      caption: captionOf(resolved, dataClass.properties, context, t),
    };
    known.set(dataClass, { now, outcome });
    return outcome;
  }

  return {
    captionOf(dataClass, now) {
      if (!dataClass.answer) return undefined;
      const resolved = resolveAnswer(dataClass, dataClass.answer);
      if (isObstacle(resolved)) return { text: obstacleText(resolved, t), isObstacle: true };
      return { text: captionOf(resolved, dataClass.properties, { planOf, now }, t), isObstacle: false };
    },

    *outcomesOf(classes, now) {
      const outcomes = new Map<string, CaptionedOutcome>();
      for (const [position, dataClass] of classes.entries()) {
        const outcome = yield* asPart(position, classes.length, outcomeOf(dataClass, now));
        if (outcome) outcomes.set(dataClass.id, outcome);
      }
      return outcomes;
    },
  };
}
