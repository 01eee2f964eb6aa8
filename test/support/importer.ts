import { notationOfLocale, type Tier } from '@rowlark/core';
import { ledgerOf, nextChange } from '../../features/import/importChange';
import { drawUpLedger, withAnswer } from '../../features/import/ledger';
import { summarize } from '../../features/import/ledgerWording';
import { withOutgrownResults } from '../../services/classes';
import { createI18n } from '../../services/i18n';
import { createReader } from '../../services/importing';
import { recognizeRows } from '../../services/importing/recognition';
import { runNow } from '../../services/async/steps';
import { createKeeper } from './backups';
import { propertiesOf } from './importing';

const { t } = createI18n('en-US');

/** Imports, as the screen does, into the newest class of a real store. The first is made from `propertyList`. */
export async function createImporter(propertyList: string, tier?: Tier) {
  const keeper = await createKeeper(tier);
  const { store } = keeper;
  const dataClass = () => store.snapshot().classes.at(-1)!;
  const room = () => store.snapshot().cap - store.snapshot().usedObjects;
  const idOf = (name) => dataClass().properties.find((property) => property.name === name)!.id;
  await store.save({
    classes: [{ id: 'class', name: 'Class' }],
    properties: propertiesOf(propertyList).map((property, order) => ({
      ...property,
      classId: 'class',
      order,
    })),
  });

  /** `answer` goes to every doubtful row. */
  function preview(text: string, { key, answer, columns = {} }: any = {}) {
    const { id: classId, properties, importPlans: plans } = dataClass();
    const { classes } = store.snapshot();
    const target = { classId, classes, properties, plans, notation: notationOfLocale('en-US'), t };
    const choices = { layout: {}, columns: new Map<string, any>(Object.entries(columns)) };
    const reading = runNow(createReader(text)(target, choices)).reading!;
    const recognition = runNow(
      recognizeRows(reading, dataClass(), key ? idOf(key) : reading.plan.keyPropertyId),
    );
    const review = { reading, ...recognition, answers: new Map() as any };
    const draw = () => drawUpLedger(review, { room: room(), isSaved: false });
    if (answer) review.answers = withAnswer(review, draw().groups.doubtful, answer);
    const { groups, leftOut, unanswered } = draw();
    const sizes = Object.entries({ ...groups, leftOut, unanswered }).map(([name, { length }]) => [
      name,
      length,
    ]);
    return { review, counts: Object.fromEntries(sizes.filter(([, size]) => size)) };
  }

  async function advance(before) {
    const record = {
      ...before,
      saves: [
        ...before.saves,
        await store.save(withOutgrownResults(runNow(nextChange(before, room())), store.snapshot().classes)),
      ],
    };
    return { record, summary: summarize(ledgerOf(record), t) };
  }

  return {
    ...keeper,
    dataClass,
    advance,
    preview,
    counts: (text: string, choices?) => preview(text, choices).counts,
    rows: () => dataClass().objects.map(({ values }) => dataClass().properties.map(({ id }) => values[id])),
    import(text: string, choices?) {
      const { review, counts } = preview(text, choices);
      if (counts.unanswered) throw new Error('The screen would ask first.');
      return advance({ into: dataClass(), review, saves: [] });
    },
    type(...rows: unknown[][]) {
      const { id: classId, properties } = dataClass();
      const valuesOf = (row) => Object.fromEntries(row.map((value, index) => [properties[index].id, value]));
      return store.save({ objects: rows.map((row) => ({ classId, values: valuesOf(row) })) });
    },
    edit: (index: number, name: string, value) =>
      store.save({ objects: [{ id: dataClass().objects[index].id, values: { [idOf(name)]: value } }] }),
    remove: (...indexes: number[]) =>
      store.save({
        objects: indexes.map((index) => ({ id: dataClass().objects[index].id, presence: 'deleted' })),
      }),
  };
}
