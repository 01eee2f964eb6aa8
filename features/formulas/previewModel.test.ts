import { createWorkbench, type Trial } from '../../services/formulas';
import { createI18n } from '../../services/i18n';
import { formatterFor } from '../../services/views';
import { classOf } from '../../test/support/formulas';
import { latestResult, previewOf } from './previewModel';

const bank = classOf('Bank', { Day: 'date', Amount: 'integer', New: 'string' }, [
  ['2024-03-01', 100],
  ['2024-03-03', 0],
  ['2024-03-02', -30],
  ['2024-02-01', 5],
]);
const trialOf = (formula: string) =>
  createWorkbench(bank.properties[2], bank, [], 0).tryOut(formula) as Trial;
const formatter = formatterFor('en');

test('entries made out of order are previewed by their dates', () => {
  const balance = trialOf('RUNNINGSUM([Amount], [Day])');
  expect(latestResult(balance, bank, formatter)).toBe('75');
  const { lines } = previewOf(balance, bank, formatter, createI18n('en').t);
  expect(lines.map(({ text }) => text)).toEqual(['75', '75', '105']);
});

test('an offer shows a zero only where it has no other result', () => {
  expect(latestResult(trialOf('[Amount] * 2'), bank, formatter)).toBe('-60');
  expect(latestResult(trialOf('[Amount] * 0'), bank, formatter)).toBe('0');
});
