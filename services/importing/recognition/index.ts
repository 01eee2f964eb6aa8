export { additionOf, updateOf, writtenColumns } from './objectEdits';
export {
  originCodecFor,
  recognizeRows,
  type KnownClass,
  type Match,
  type Recognition,
  type Verdict,
} from './recognizeRows';
