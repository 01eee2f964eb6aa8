import { sumOf } from '@rowlark/core';
import fc from 'fast-check';
import { createImporter } from '../../test/support/importer';

const NAMES = ['Date', 'Payee', 'Amount', 'Category', 'Balance'];
const PROPERTIES = 'Date:date,Payee:string,Amount:double,Category:string,Balance:double';
const RUNS = { seed: 14, numRuns: 60 };

// Few values, so that equal and nearly equal rows are the rule.
const CELLS = {
  Date: fc.constantFrom('2026-03-01', '2026-03-02', '2026-03-03'),
  Payee: fc.constantFrom('Café', 'Tram', 'Shop'),
  Amount: fc.constantFrom(-3, -2.9, 40),
  Category: fc.constantFrom('Food', 'Travel', null),
  Balance: fc.constantFrom(1, 2, null),
};
const payments = fc.array(fc.record(CELLS), { minLength: 1, maxLength: 12, size: 'max' });
const edits = fc.array(
  fc.constantFrom(...NAMES).chain((name) => fc.tuple(fc.nat(), fc.constant(name), CELLS[name])),
  { maxLength: 4 },
);
const fileOf = (rows, names = NAMES) => JSON.stringify(rows, names);
const sorted = (rows) => rows.map(String).sort();

it('a file, or an export, changes nothing the second time, whatever was edited and however it is ordered', async () => {
  const columnOrder = fc.shuffledSubarray(NAMES, { minLength: NAMES.length });
  await fc.assert(
    fc.asyncProperty(payments, edits, columnOrder, async (rows, changes, names) => {
      const expenses = await createImporter(PROPERTIES);
      await expenses.import(fileOf(rows));
      for (const [index, name, value] of changes) await expenses.edit(index % rows.length, name, value);
      const exported = expenses.dataClass().objects.map(({ values }) => values);
      for (const again of [rows, exported])
        expect(expenses.counts(fileOf([...again].reverse(), names))).toEqual({ known: rows.length });
    }),
    RUNS,
  );
});

it('overlapping statements give each payment once, with its balance and with the user’s category', async () => {
  await fc.assert(
    fc.asyncProperty(payments, fc.nat(), fc.nat(), fc.nat(), async (drawn, a, b, c) => {
      const rows = drawn.map((row, index) => ({ ...row, Balance: 100 + index }));
      const [start, pendingFrom, last] = [a, b, c].map((n) => n % rows.length).sort((x, y) => x - y);
      const first = rows
        .slice(0, last + 1)
        .map((row, i) => (i < pendingFrom ? row : { ...row, Balance: null }));
      const expenses = await createImporter(PROPERTIES);
      await expenses.import(fileOf(first));
      await expenses.edit(last, 'Category', 'Mine');

      // A payment that is like one from before the overlap is asked about.
      await expenses.import(fileOf(rows.slice(start)), { answer: 'add' });
      rows[last].Category = 'Mine';
      expect(sorted(expenses.rows())).toEqual(sorted(rows.map(Object.values)));
    }),
    RUNS,
  );
});

it('every row of any file is counted once, and no value is replaced without a key or an answer', async () => {
  await fc.assert(
    fc.asyncProperty(
      payments,
      payments,
      payments,
      fc.constantFrom('same', 'add'),
      async (typed, a, b, answer) => {
        const expenses = await createImporter(PROPERTIES);
        await expenses.import(fileOf(a));
        await expenses.type(...typed.map(Object.values));
        await expenses.remove(0);
        const before = expenses.dataClass().objects;
        const { unanswered: _, ...counts } = expenses.counts(fileOf(b));
        expect(sumOf(Object.values(counts), Number)).toBe(b.length);

        const { summary } = await expenses.import(fileOf(b), { answer });
        const after = new Map(expenses.dataClass().objects.map(({ id, values }) => [id, values]));
        expect(after.size - before.length).toBe(parseInt(summary));
        for (const { id, values } of before)
          for (const name of NAMES)
            if (values[name] !== null) expect(after.get(id)![name]).toBe(values[name]);
        expect(expenses.counts(fileOf(b))).not.toHaveProperty('added');
      },
    ),
    RUNS,
  );
});
