import { memoize, sumOf } from '../collections';
import { LIMITS } from '../limits';
import type { Value } from '../values/value';
import type { Cells } from './columns';
import type { CompiledFormula } from './compile';
import type { BlankReason, FormulaData, Step } from './step';
import { familyOf } from './types';

/** A formula's results for all objects of its class. */
export interface Evaluation {
  values: Cells<Value>;
  /** What other formulas read. */
  passedOn: Cells;
  /** Undefined where the formula has a mistake. */
  whyBlank(row: number): BlankReason | undefined;
}

export function allBlank(count: number, reason?: BlankReason): Evaluation {
  const values = new Array<Value>(count).fill(null);
  return { values, passedOn: values, whyBlank: () => reason };
}

const countCharacters = memoize(
  (texts: Cells) => sumOf(texts, (text) => (typeof text === 'string' ? text.length : 0)),
  new WeakMap(),
);

/** Runs the steps, each of which redoes only what has changed since it last ran. */
export function evaluate(
  { steps, result, passedOn }: CompiledFormula,
  classId: string,
  data: FormulaData,
): Evaluation {
  const outputs = new Map<Step, Cells>();
  const outputOf = (step: Step): Cells => outputs.get(step) as Cells;
  let characters = 0;
  for (const step of steps) {
    // No step writes much more text than it reads, so this bounds both time and memory.
    const texts = step.inputs.filter(
      ({ type, constant }) => familyOf(type) === 'text' && constant === undefined,
    );
    characters += sumOf(texts.map(outputOf), countCharacters);
    if (characters > LIMITS.formulaCharactersRead)
      return allBlank(data.idsOf(classId).length, { cause: 'tooMuchText' });
    outputs.set(step, step.run(step.inputs.map(outputOf), data));
  }

  function whyBlank(blankRow: number): BlankReason {
    for (let step = result, row = blankRow; ;) {
      const found = step.whyBlank(row, step.inputs.map(outputOf));
      if ('cause' in found) return found;
      step = step.inputs[found.input] as Step;
      row = found.row;
    }
  }
  return { values: outputOf(result) as Cells<Value>, passedOn: outputOf(passedOn), whyBlank };
}
