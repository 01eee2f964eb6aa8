export { createAnswerer, type Answerer, type Caption, type CaptionedOutcome } from './answerer';
export { filterDigestOf } from './filterDigest';
export type { Outcome } from './workOut';
export { measureLabel } from './wording';
