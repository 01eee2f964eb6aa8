import { afterRefusal, afterSave, afterSubmit, shownForm, type PendingObject } from './openForms';

const pending = {} as PendingObject;
const twoSaving = afterSubmit(afterSubmit([{ number: 0 }], 0, pending), 1, pending);

test('the next form opens while those before it are being saved', () => {
  expect(shownForm(twoSaving)).toEqual({ number: 2 });
  expect(afterSave(afterSave(twoSaving, 0), 1)).toEqual([{ number: 2 }]);
});

test('refused forms come back one after the other', () => {
  const refused = afterRefusal(afterRefusal(twoSaving, 0), 1);
  expect(refused).toEqual([{ number: 0 }, { number: 1 }]);
  expect(afterSave(afterSubmit(refused, 0, pending), 0)).toEqual([{ number: 1 }]);
});
