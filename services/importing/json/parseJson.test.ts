import fc from 'fast-check';
import { runNow } from '../../async/steps';
import { ImportError } from '../messages';
import { parseJsonInSteps } from './parseJson';

function outcomeOf(text: string, pieceLength: number) {
  try {
    return JSON.stringify(runNow(parseJsonInSteps(text, pieceLength)));
  } catch (error) {
    if (!(error instanceof ImportError)) throw error;
    return { ...error.problem, text: undefined };
  }
}

const documents = fc
  .tuple(fc.array(fc.jsonValue({ maxDepth: 4 })), fc.constantFrom(0, 1))
  .map(([value, indent]) => JSON.stringify(value, null, indent));

it('gives the same value wherever a document is cut into pieces', () => {
  fc.assert(
    fc.property(documents, fc.nat(40), (text, pieceLength) => {
      expect(outcomeOf(text, pieceLength)).toBe(outcomeOf(text, Infinity));
    }),
    { seed: 15, numRuns: 500 },
  );
});

it.each([
  ['{"a":["x","y"],"a":["z","w"]}', '{"a":["z","w"]}'],
  ['{"7":["x","y"],"7":1}', '{"7":1}'],
  ['{"a":"x","__proto__":{"b":"y","c":1}}', '{"a":"x","__proto__":{"b":"y","c":1}}'],
  ['[{"a":"x",},12345678901234567890,]', '[{"a":"x"},"12345678901234567890"]'],
  ['{"a":"x","b":1},\n{"a":"y","b":2}', '[{"a":"x","b":1},{"a":"y","b":2}]'],
  ['{"rows":[\n"x",\n"y",\n"z" "w",\n"v"]}', { code: 'invalidJson', line: 4 }],
  ['["x",,"y"]', { code: 'invalidJson', line: 1 }],
  ['{"rows":["x","y",', { code: 'jsonCutOff' }],
])('reads %j in pieces as it does whole', (text, outcome) => {
  for (const pieceLength of [0, 8, Infinity]) expect(outcomeOf(text, pieceLength)).toEqual(outcome);
});
