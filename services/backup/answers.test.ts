import { cardOf } from '../../test/support/answers';
import { createKeeper } from '../../test/support/backups';
import { createI18n } from '../i18n';
import { exampleObjectsOf, planTemplate } from '../templates';

test('a restored class has its answer, unless that lacked its property', async () => {
  const setting = { t: createI18n('en-US').t, regionCode: 'US', now: Date.now() };
  const plan = planTemplate('clients', setting);
  const objects = plan.classes.flatMap((one) => exampleObjectsOf(one.source.examples, one, plan, setting));
  const keeper = await createKeeper();
  await keeper.store.save({ ...plan.change, objects });
  async function restoredHours() {
    const other = await createKeeper();
    await other.restore(await keeper.backUp());
    return other.store.snapshot().classes.find(({ name }) => name === 'Hours')!;
  }

  expect(cardOf(await restoredHours(), setting.now)).toMatchObject({
    text: '$575.00',
    caption: 'Pay, Unbilled',
  });
  const id = plan.classes[1]!.dataClass.answer!.propertyId!;
  await keeper.store.save({ properties: [{ id, presence: 'deleted' }] });
  expect((await restoredHours()).answer).toBeNull();
});
