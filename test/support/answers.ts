import { captionOf, isObstacle, obstacleText, readQuestion, workOut } from '../../services/answers';
import { createI18n } from '../../services/i18n';
import { runNow } from '../../services/steps';
import type { ClassData } from '../../services/store/snapshot';
import { createViewEngine, formatterFor } from '../../services/views';

const { t } = createI18n('en-US');

/** What a class's card shows. */
export function cardOf(dataClass: ClassData, now: number, engine = createViewEngine('en-US')) {
  const question = readQuestion(dataClass, dataClass.answer!);
  if (isObstacle(question)) return { caption: obstacleText(question, t) };
  const context = { engine, formatter: formatterFor('en-US'), now };
  const caption = captionOf(question, dataClass.properties, context, t);
  const outcome = runNow(workOut(question, dataClass, context));
  return { ...outcome, caption, text: outcome.text?.replace(/\s/g, ' ') };
}
