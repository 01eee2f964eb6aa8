import { MONDAY } from '@rowlark/core';
import { createAnswerer } from '../../services/answers';
import { createI18n } from '../../services/i18n';
import { runNow } from '../../services/async/steps';
import type { ClassData } from '../../services/store/snapshot';

export const newAnswerer = () => createAnswerer('en-US', MONDAY, createI18n('en-US').t);

/** What a class's card shows. */
export function cardOf(dataClass: ClassData, now: number, answerer = newAnswerer()) {
  const outcome = runNow(answerer.outcomesOf([dataClass], now)).get(dataClass.id);
  const caption = answerer.captionOf(dataClass, now)?.text;
  return { ...outcome, caption, text: outcome?.text?.replace(/\s/g, ' ') };
}
