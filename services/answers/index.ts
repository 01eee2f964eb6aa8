export { createAnswerer, type Answerer, type Caption, type CaptionedOutcome } from './answerer';
export { filterDigestOf } from './filterDigest';
export type { AnswerOutcome } from './workOut';
export { answerMeasureLabel } from './wording';
