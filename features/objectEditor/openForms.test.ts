import { afterRefusal, afterSubmit, shownForm, withoutForm, type PendingObject } from './openForms';

const pending = {} as PendingObject;
const twoSaving = afterSubmit(afterSubmit([{ number: 0 }], 0, pending), 1, pending);

test('the next form opens while those before it are being saved', () => {
  expect(shownForm(twoSaving)).toEqual({ number: 2 });
  expect(withoutForm(withoutForm(twoSaving, 0), 1)).toEqual([{ number: 2 }]);
});

test('refused forms come back one after the other, and then the one that had opened', () => {
  const refused = afterRefusal(afterRefusal(twoSaving, 0), 1);
  expect(refused).toEqual([{ number: 0 }, { number: 1 }, { number: 2 }]);
  expect(withoutForm(afterSubmit(refused, 0, pending), 0)).toEqual([{ number: 1 }, { number: 2 }]);
});
