import { openLocalStore } from '../../test/support/localStore';
import { createI18n } from '../i18n';
import { planTemplate, TEMPLATE_NAMES, TEMPLATES } from '.';

const { t } = createI18n('en-US');

test.each(TEMPLATE_NAMES)(
  '%s makes an empty class whose three views apply as they are written',
  async (template) => {
    const store = await openLocalStore();
    const { change } = planTemplate(template, t);
    await store.save(change);
    const { objects, views } = store.snapshot().classes[0]!;
    expect(objects).toEqual([]);
    expect(views).toMatchObject(change.views!);
    expect(views.map(({ slots }) => slots.filter(({ propertyId }) => propertyId).length)).toEqual(
      TEMPLATES[template].views.map(({ slots }) => slots.filter(([property]) => property).length),
    );
  },
);

test('a second class from the same template is numbered', () => {
  expect(planTemplate('books', t, ['books']).change.classes).toMatchObject([{ name: 'Books (2)' }]);
});
