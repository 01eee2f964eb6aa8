import type { Key } from '../../values/kinds';
import { eachRow, eachRowOfMany, type Cell } from '../columns';
import { orderingOf } from '../ordering';
import { eitherType, TRUTH } from '../types';
import type { FormulaFunction, Need } from './operation';

const TAKES_BLANKS = { takesBlanks: true };

function isBlank(cell: Cell): boolean {
  return cell === null || cell === '';
}

function connective(example: string, holds: (conditions: Cell[]) => boolean): FormulaFunction {
  return {
    takes: { condition: 'condition' },
    repeats: true,
    example,
    gives: () => TRUTH,
    calculate: () => eachRowOfMany((conditions) => Number(holds(conditions))),
  };
}

/** The value comes first, then each case with its result, and perhaps a result for all other cases. */
function needInSwitch(index: number, count: number): Need {
  return index === 0 || (index % 2 === 1 && index < count - 1) ? 'compared' : 'result';
}

export const LOGIC_FUNCTIONS = {
  IF: {
    takes: { condition: 'condition', then: 'result', otherwise: 'result' },
    optional: 1,
    example: 'IF([Amount] < 0, "out", "in")',
    gives: (_condition, ...results) => eitherType(...results),
    calculate: () =>
      eachRow(
        (condition: Cell, then: Cell, otherwise: Cell = null) => (condition ? then : otherwise),
        TAKES_BLANKS,
      ),
    whyBlank([condition, , otherwise]) {
      if (condition) return 1;
      return otherwise === undefined ? 'noCase' : 2;
    },
  },
  IFBLANK: {
    takes: { value: 'result', instead: 'result' },
    example: 'IFBLANK([Discount], 0)',
    gives: eitherType,
    calculate: () =>
      eachRow((value: Cell, instead: Cell) => (isBlank(value) ? instead : value), TAKES_BLANKS),
    // The first part may be blank, so it is the second that is missing.
    whyBlank: () => 1,
  },
  ISBLANK: {
    takes: { value: 'any' },
    example: 'ISBLANK([End])',
    gives: () => TRUTH,
    calculate: () => eachRow((value: Cell) => Number(isBlank(value)), TAKES_BLANKS),
  },
  AND: connective('AND([Paid], [Amount] > 100)', (conditions) => conditions.every(Boolean)),
  OR: connective('OR([Paid], [Amount] = 0)', (conditions) => conditions.some(Boolean)),
  NOT: {
    takes: { condition: 'condition' },
    example: 'NOT([Paid])',
    gives: () => TRUTH,
    calculate: () => eachRow((condition: Cell) => Number(!condition), TAKES_BLANKS),
  },
  SWITCH: {
    takes: { value: 'compared', case: 'compared', result: 'result' },
    repeats: true,
    needAt: needInSwitch,
    example: 'SWITCH([Size], "S", 3, "M", 4, 5)',
    gives: (...parts) => eitherType(...parts.filter((_, at) => needInSwitch(at, parts.length) === 'result')),
    calculate(type) {
      const { keyOf } = orderingOf(type);
      return eachRowOfMany(([value, ...rest]) => {
        const matches = (cell: Cell | undefined): boolean =>
          value !== null && cell !== null && keyOf(cell as Key) === keyOf(value as Key);
        let at = 0;
        while (at + 1 < rest.length && !matches(rest[at])) at += 2;
        return rest[at + 1 < rest.length ? at + 1 : at] ?? null;
      });
    },
    impossible: 'noCase',
  },
} satisfies Record<string, FormulaFunction>;
