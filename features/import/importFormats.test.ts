import { NEUTRAL_NOTATION, newConversion, notationOfLocale, propertyValue, retype } from '@rowlark/core';
import { countWarnings, propertyEditsFor, readWithPlan } from '../../services/importing';
import { runNow } from '../../services/async/steps';
import { formatterFor } from '../../services/views';
import { createImporter } from '../../test/support/importer';
import { propertiesOf } from '../../test/support/importing';

/** Imports into a class with `propertyList`, beside one of clients whose ids are c0, c1 and so on. */
async function withClients(
  propertyList: string,
  titles: unknown[] = [],
  { holds = 'string', tier = 't9999' } = {},
) {
  const importer = await createImporter(propertyList.replace('link clients', 'string'), tier as any);
  const { store, dataClass } = importer;
  await store.save({
    classes: [{ id: 'clients', name: 'Clients', createdAt: '2020-01-01T00:00:00.000Z' }],
    properties: [
      ...propertiesOf(`Title:${holds}`).map((property) => ({ ...property, classId: 'clients' })),
      ...propertiesOf(propertyList),
    ],
    objects: titles.map((Title: any, index) => ({ id: `c${index}`, classId: 'clients', values: { Title } })),
  });
  const { value: show } = formatterFor('en-US');
  return {
    ...importer,
    clients: () => store.snapshot().classes[0].objects.map(({ values }) => values.Title),
    shown: () =>
      dataClass().objects.map(({ values }) =>
        dataClass()
          .properties.map((property) => show(property, values[property.id]))
          .join('>'),
      ),
  };
}

const WORK = 'Task:string,Client:link clients';

describe('links', () => {
  it('match titles whatever their case, and make each missing one once, in the same save', async () => {
    const importer = await withClients(WORK, ['Acme']);
    const columns = { Payer: { destination: { kind: 'new', holds: 'link' }, linkedClassId: 'clients' } };
    const { record, summary } = await importer.import(
      'Task,Client,Payer\nLogo, acme ,Bolt\nAudit,BOLT,\nNap,,',
      { columns },
    );
    expect(importer.shown()).toEqual(['Logo>Acme>BOLT', 'Audit>BOLT>', 'Nap>>']);
    expect([summary, record.saves.length, importer.clients()]).toEqual([
      '3 added, 0 skipped',
      1,
      ['Acme', 'BOLT'],
    ]);
    expect(record.saves[0].writes.properties[0].after).not.toHaveProperty('findTarget');
  });

  it('stay blank, with a warning, where the missing ones are not wanted', async () => {
    const importer = await withClients(WORK, ['Acme']);
    const { record } = await importer.import('Task,Client\nLogo,Bolt', {
      columns: { Client: { addsMissing: false } },
    });
    expect([importer.shown(), importer.clients(), countWarnings(record.review.reading)]).toEqual([
      ['Logo>'],
      ['Acme'],
      1,
    ]);
  });

  it('ask where a title repeats', async () => {
    const importer = await withClients(WORK, ['Acme', 'acme']);
    const text = 'Task,Client\nLogo,Acme\nAudit,ACME';
    const { reading } = importer.preview(text).review;
    expect(reading.linkDoubts).toMatchObject([
      { repeats: [{ candidates: [{ id: 'c0' }, { id: 'c1' }] }], missing: [] },
    ]);
    expect(countWarnings(reading)).toBe(2);
    await importer.import(text, { columns: { Client: { targetIds: ['c1'] } } });
    expect(importer.rows().map(([, client]) => client)).toEqual(['c1', 'c1']);
    expect(importer.counts(text)).toEqual({ known: 2 });
  });

  it.each([
    ['double', 1200.5, '1.200,50', '7,5', 7.5],
    ['date', '2024-03-14', '14.03.2024', '1.4.2024', '2024-04-01'],
    ['percent', 0.19, '19 %', '7%', 0.07],
  ])('match a title that is a %s', async (holds, title, cell, otherCell, otherTitle) => {
    const importer = await withClients(WORK, [title], { holds });
    const { record } = await importer.import(`Task;Client\nLogo;${cell}\nAudit;${otherCell}\nNap;soon`);
    expect([importer.rows()[0][1], importer.clients()]).toEqual(['c0', [title, otherTitle]]);
    expect(countWarnings(record.review.reading)).toBe(1);
  });

  it('count what they make against the cap, and make nothing for rows past it', async () => {
    const importer = await withClients(
      WORK,
      Array.from({ length: 95 }, (_, i) => `Old ${i}`),
      { tier: 't99' },
    );
    const first = await importer.import('Task,Client\nLogo,Acme\nAudit,Acme\nNap,Bolt\nTea,Acme');
    expect([first.summary, importer.clients().slice(95)]).toEqual(['2 added, 2 skipped (limit)', ['Acme']]);
    await importer.store.save({ objects: ['c0', 'c1'].map((id) => ({ id, presence: 'deleted' })) });
    expect((await importer.advance(first.record)).summary).toBe('4 added, 0 skipped');
    expect(importer.shown()).toEqual(['Logo>Acme', 'Audit>Acme', 'Nap>Bolt', 'Tea>Acme']);
  });

  it('are known again after their object was renamed, deleted or restored from a backup', async () => {
    const importer = await withClients(WORK, ['Acme', 'Bolt']);
    const text = 'Task,Client\nLogo,acme\nAudit,Bolt\nNap,Cord';
    await importer.import(text);
    await importer.store.save({
      objects: [
        { id: 'c0', values: { Title: 'Acme Ltd' } },
        { id: 'c1', presence: 'deleted' },
      ],
    });
    expect((await importer.import(text)).summary).toBe('0 added, 3 skipped (already there)');
    expect(importer.clients()).toEqual(['Acme Ltd', 'Cord']);
    await importer.restore(await importer.backUp());
    expect([importer.dataClass().name, importer.counts(text)]).toEqual(['Class (2)', { known: 3 }]);
  });

  it('are only matched by a feed', async () => {
    const importer = await withClients(WORK, ['Acme', 'Bolt', 'Bolt']);
    const text = 'Task,Client\nLogo,ACME\nAudit,Bolt\nNap,Cord';
    const { plan } = importer.preview(text).review.reading;
    const { classes } = importer.store.snapshot();
    const { reading } = runNow(
      readWithPlan(text, plan, classes[1].properties, notationOfLocale('en-US'), classes),
    );
    expect(reading.columns[1]).toMatchObject({ values: ['c0', null, null], unreadable: [1, 2] });
  });
});

describe('a class that links to itself', () => {
  const STAFF = 'Name:string,Boss:link class';
  const text = 'Name,Boss\nAl,Cy\nBo,al\nCy,Di';

  it('links rows to earlier and later ones, and knows them all again', async () => {
    const importer = await withClients(STAFF);
    await importer.import(text);
    expect(importer.shown().sort()).toEqual(['Al>Cy', 'Bo>Al', 'Cy>Di', 'Di>']);
    expect(importer.counts(text)).toEqual({ known: 3 });
  });

  it('links to the object that a row turns out to be', async () => {
    const importer = await withClients(STAFF);
    await importer.import('Name,Boss\nCy,');
    await importer.edit(0, 'Name', 'Cyrus');
    await importer.import('Name,Boss\nCy,\nAl,Cy');
    expect(importer.shown()).toEqual(['Cyrus>', 'Al>Cyrus']);
  });

  it.each(['the rest', 'the file again'])(
    'fills a link to a row past the cap on importing %s',
    async (way) => {
      const importer = await withClients(STAFF, Array(97).fill('Old'), { tier: 't99' });
      const { record } = await importer.import(text);
      expect(importer.shown()).toEqual(['Al>', 'Bo>Al']);
      await importer.store.save({ objects: ['c0', 'c1'].map((id) => ({ id, presence: 'deleted' })) });
      await (way === 'the rest' ? importer.advance(record) : importer.import(text));
      expect(importer.shown().sort()).toEqual(['Al>Cy', 'Bo>Al', 'Cy>Di', 'Di>']);
    },
  );
});

it.each([
  ['string', 'yesNo', 'FALSE', 'no', 1],
  ['double', 'percent', '15%', '7.5%', 0.5],
  ['double', 'percent', '0.5', '0.25', 0.75],
  ['integer', 'duration', '2', '30', 60],
  ['string', 'duration', '1:30', '0:45', 60],
  ['string', 'money EUR', '€5.50', '€7', 9],
  ['string', 'tags', 'a,b', 'b,c', 'd'],
  ['integer', 'rating', '45', '4', 3],
])('a file is known again after its %s became a %s and was edited', async (from, to, first, second, edit) => {
  const importer = await createImporter(`Name:string,Value:${from}`);
  const text = `Name;Value\nTea;${first}\nJam;${second}`;
  await importer.import(text);
  const [formatted] = propertiesOf(`Value:${to}`);
  const changed = retype(importer.dataClass().properties[1], formatted, newConversion(NEUTRAL_NOTATION));
  await importer.store.save({ properties: [{ id: 'Value', ...changed }] });
  expect(importer.counts(text)).toEqual({ known: 2 });
  await importer.edit(0, 'Value', edit);
  await importer.edit(1, 'Name', 'Plum jam');
  expect(importer.counts(text)).toEqual({ known: 2 });
});

test('a view’s filters stay when an import gives fractions to their property', async () => {
  const importer = await createImporter('Hours:integer');
  const filters = [{ propertyId: 'Hours', op: 'gte', operand: '2' }];
  await importer.store.save({ views: [{ classId: 'class', index: 0, filters }] });
  await importer.import('Hours\n2.5');
  const { properties, views } = importer.dataClass();
  expect([properties[0].type, views[0].filters]).toEqual(['double', filters]);
});

test('an import that makes strings of numbers drops the bounds on them', async () => {
  const importer = await createImporter('Code:integer');
  const isFilled = { propertyId: 'Code', op: 'notEmpty', operand: '' };
  const filters = [{ propertyId: 'Code', op: 'gte', operand: '20' }, isFilled];
  await importer.store.save({ views: [{ classId: 'class', index: 0, filters }] });
  const property = { ...importer.dataClass().properties[0], type: 'string' };
  const columns = [{ property, retypedWith: NEUTRAL_NOTATION, values: ['A1'] }];
  await importer.store.save(propertyEditsFor({ columns, rowCount: 1 }, importer.dataClass()));
  expect(importer.dataClass().views[0].filters).toEqual([isFilled]);
});

test('a result stops rounding when an import gives fractions to what it reads', async () => {
  const importer = await createImporter('Hours:integer');
  const pay = { id: 'pay', classId: 'class', name: 'Pay', type: 'integer', formula: '[Hours] * 3' };
  await importer.store.save({ properties: [pay] });
  await importer.import('Hours\n2.5');
  const { objects, properties } = importer.dataClass();
  expect(propertyValue(objects[0], properties[1])).toBe(7.5);
});
