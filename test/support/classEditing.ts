import { CLASS_DEFAULTS, notationOfLocale, type Value, type ValueKind, type ValueType } from '@rowlark/core';
import { chooseKind, type PropertyContext } from '../../features/classEditor/chooseKind';
import { savedDesignOf } from '../../features/classEditor/classForm';
import { rankCurrencies } from '../../services/i18n/currencies';
import { describeValues } from '../../features/classEditor/lossTexts';
import { everyObjectOf, planClassEdit, planNewClass, type PropertySettings } from '../../services/classes';
import { createI18n } from '../../services/i18n';
import { formatterFor } from '../../services/views';
import { openLocalStore } from './localStore';

/** The class "work", with `values` in its property "a" beside a string "b", and the Class editor's means to change it. */
export async function openWork(shape: ValueType, values: Value[], { locale = 'en-US', room = 100 } = {}) {
  const store = await openLocalStore();
  const notation = notationOfLocale(locale);
  const formatter = formatterFor(locale);
  const classOf = (classId = 'work') => store.snapshot().classes.find(({ id }) => id === classId)!;

  async function addClass(classId: string, properties: (ValueType & { id: string })[], firsts: Value[]) {
    const named = properties.map((property) => ({ ...property, name: property.id }));
    const { change } = planNewClass({ ...CLASS_DEFAULTS, name: classId, properties: named }, classId);
    const objects = firsts.map((value, at) => ({
      id: `${classId}${at}`,
      classId,
      values: { [properties[0]!.id]: value },
    }));
    await store.save({ ...change, objects });
  }
  await addClass(
    'work',
    [
      { id: 'a', ...shape },
      { id: 'b', type: 'string' },
    ],
    values,
  );

  const context = (at = 0): PropertyContext => ({
    name: classOf().properties[at]!.name,
    saved: classOf().properties[at],
    objects: everyObjectOf(classOf()),
    notation,
    compareText: formatter.compareText,
    currencies: rankCurrencies([], locale.slice(-2)),
    classes: [...store.snapshot().classes.filter(({ id }) => id !== 'work'), classOf()],
  });
  const settings = (at = 0) => savedDesignOf(classOf()).properties[at]!;

  function plan(changed: PropertySettings | PropertySettings[], opened = savedDesignOf(classOf())) {
    const properties = opened.properties.map((property) => {
      const edited = [changed].flat().find(({ id }) => id === property.id);
      return edited ? { name: property.name, ...edited } : property;
    });
    const { classes } = store.snapshot();
    return planClassEdit(opened, { ...opened, properties }, classOf(), { notation, classes, room });
  }

  return {
    store,
    classOf,
    addClass,
    context,
    settings,
    plan,
    as: (kind: ValueKind, at = 0) => chooseKind(settings(at), kind, context(at)),
    save: (...edit: Parameters<typeof plan>) => store.save(plan(...edit).change),
    warning: (changed: PropertySettings) =>
      plan(changed).losses.flatMap((loss) => describeValues(loss, formatter, createI18n(locale).t)),
    /** As they are shown, with those in Recently deleted last. */
    shown: () =>
      everyObjectOf(classOf()).map((object) =>
        formatter.value(classOf().properties[0]!, object.values.a ?? null).replaceAll('\u00a0', ' '),
      ),
  };
}
