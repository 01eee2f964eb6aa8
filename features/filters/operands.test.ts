import { notationOfLocale } from '@rowlark/core';
import { createDrafts } from '../../components/fields/drafts';
import { createColumns, formatterFor } from '../../services/views';
import { inTimeZone } from '../../test/support/timeZone';
import { tableOf, viewOf } from '../../test/support/viewFixtures';
import { storedOperand, typedOperand } from './operands';

const { properties } = tableOf({ Amount: 'double', When: 'date' }, []);
const [amount, when] = createColumns(viewOf(['Amount', 'When']).slots, properties, formatterFor('en-US'));
const [american, german] = ['en-US', 'de-DE'].map((locale) => createDrafts(locale, notationOfLocale(locale)));

test.each([
  ['1,5', '1.5', amount],
  ['1.200', '1200', amount],
  ['1.234,5', '1234.5', amount],
  ['3.4.2024', 'Apr 3, 2024', when],
  ['3.4.2024 17:30', 'Apr 3, 2024 5:30 PM', when],
  ['30 days ago', '30 days ago', when],
  ['', '', amount],
])('"%s" from a German phone means the same on an American one, as "%s"', (typed, shown, column) => {
  inTimeZone('Europe/Berlin', () => {
    const stored = storedOperand(typed, column, german);
    expect(typedOperand(stored, column, american)).toBe(shown);
    expect(storedOperand(shown, column, american)).toBe(stored);
  });
});

test.each([
  ['1,5', amount, american],
  ['31.02.24', when, german],
  ['13/10/24', when, american],
])('"%s" is not applied where the device cannot read it', (typed, column, drafts) => {
  expect(drafts.read(column.property, typed)).toBeUndefined();
  expect(column.readOperand(storedOperand(typed, column, drafts), 0)).toBeUndefined();
});
