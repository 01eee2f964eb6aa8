export { createAnswerer, type Caption } from './answerer';
export { filterDigestOf } from './filterDigest';
export type { AnswerOutcome } from './workOut';
export { answerMeasureLabel } from './wording';
