import { FORMAT_TYPES, optionsOf, PLAIN, rulesOf } from '@rowlark/core';
import fc from 'fast-check';
import { openWork } from '../../test/support/classEditing';
import { inTimeZone } from '../../test/support/timeZone';

const euros = { type: 'double', format: { kind: 'money', currency: 'EUR' } } as const;
const alters = (count: number, examples: string) =>
  `${count} value${count > 1 ? 's' : ''} will be altered: ${examples}`;

test.each([
  ['en-US', 'string', ['02134', '1,200', '7'], 'integer', [alters(1, '“02134” → “2134”.')]],
  ['de-DE', 'string', ['01067', '1.200', '0,5'], 'double', [alters(1, '“01067” → “1.067”.')]],
  ['en-US', 'string', ['$5', '€7.50', '.05'], 'double', [alters(2, '“$5” → “5”, “€7.50” → “7.5”.')]],
  ['en-US', 'string', ['$5', '$6', '€7.50', '8'], 'money', [alters(1, '“€7.50” → “$7.50”.')]],
  ['de-DE', 'string', ['7,50 €', '8 EUR', '$5'], 'money', [alters(1, '“$5” → “5,00 €”.')]],
  [
    'en-US',
    'string',
    ['(1979)', '4dr', '15%'],
    'integer',
    [alters(3, '“(1979)” → “-1979”, “4dr” → “-4”, “15%” → “15”.')],
  ],
  [
    'en-US',
    'string',
    ['+4930123456', '482e3', '+5'],
    'integer',
    [alters(2, '“+4930123456” → “4,930,123,456”, “482e3” → “482,000”.')],
  ],
  [
    'en-US',
    'string',
    ['9400111899223197428490', '9400111899223197428491'],
    'double',
    ['2 incompatible values will be cleared: “9400111899223197428490”, “9400111899223197428491”.'],
  ],
  [
    'en-US',
    'string',
    ['3/14/2024', 'March 14, 2024', '2009-10'],
    'date',
    [alters(1, '“2009-10” → “Oct 1, 2009”.')],
  ],
  ['de-DE', 'string', ['14.3.2024', '14.03.24 21:30'], 'date', []],
  [
    'en-US',
    'text',
    ['one\ntwo\nthree', 'a,b'],
    'tags',
    [alters(1, '“one ↵ two ↵ three” → “one, two, three”.')],
  ],
  ['de-DE', 'string', ['1,5'], 'tags', [alters(1, '“1,5” → “1, 5”.')]],
  ['en-US', 'string', ['yes', 'FALSE', 'x'], 'yesNo', []],
  ['en-US', 'string', ['78.2 kg', '80kg', '81'], 'unit', []],
  ['en-US', 'string', ['01:30', '90m', '45'], 'duration', []],
  ['en-US', 'string', ['★★★', '4'], 'rating', []],
  ['en-US', 'double', [19.99], 'money', []],
])('in %s the %s values %j as %s warn of %j', async (locale, type, values, kind, warning) => {
  const work = await openWork(PLAIN[type], values, { locale });
  expect(work.warning(work.as(kind))).toEqual(warning);
});

test('amounts are altered by losing or changing their currency, and not by becoming text', async () => {
  const { warning, as, settings } = await openWork(euros, [7.5]);
  expect(warning(as('double'))).toEqual([alters(1, '“€7.50” → “7.5”.')]);
  expect(warning({ ...settings(), format: { kind: 'money', currency: 'USD' } })).toEqual([
    alters(1, '“€7.50” → “$7.50”.'),
  ]);
  expect(warning(as('string'))).toEqual([]);
});

test.each([
  ['double', 1.759, '1,759'],
  ['date', '2024-03-14T20:30:00.000Z', '2024-03-14 21:30'],
  ['text', 'one\ntwo\nthree', 'one\ntwo\nthree'],
])('on a German phone the %s %j becomes the string %j', async (type, value, text) => {
  const { store, plan, as, shown } = await openWork(PLAIN[type], [value], { locale: 'de-DE' });
  const { change, losses } = inTimeZone('Europe/Berlin', () => plan(as('string')));
  await store.save(change);
  expect([shown(), losses]).toEqual([[text], []]);
});

test('the warning counts what is in Recently deleted', async () => {
  const { store, warning, as } = await openWork(PLAIN.string, ['12', 'many', '007']);
  await store.save({ objects: ['work1', 'work2'].map((id) => ({ id, presence: 'deleted' })) });
  expect(warning(as('integer'))).toEqual([
    '1 incompatible value will be cleared: “many”.',
    alters(1, '“007” → “7”.'),
    'That includes 2 in Recently deleted.',
  ]);
});

test('any run of changes clears just what it warns of, leaves valid values, and is undone whole', async () => {
  const texts = ['12', '1', '0.5', '007', '$5', '15%', '1:30', 'yes', 'a, b', 'A', '3/14/2024', '4 kg', null];
  const kinds = fc.constantFrom('string', 'integer', 'double', 'date', 'text', ...Object.keys(FORMAT_TYPES));
  await fc.assert(
    fc.asyncProperty(
      fc.shuffledSubarray(texts, { minLength: 2, maxLength: 9 }),
      fc.array(kinds, { maxLength: 3 }),
      async (values, run) => {
        const { store, addClass, classOf, plan, as, shown, settings } = await openWork(PLAIN.string, values);
        await addClass('clients', [{ id: 'name', type: 'string' }], ['A', '12']);
        await store.save({ objects: [{ id: 'work0', presence: 'deleted' }] });
        const [first, saves] = [[shown(), settings()], []];
        for (const kind of run) {
          const before = [shown(), settings(), classOf('clients').objects] as const;
          const { change, losses } = plan(as(kind));
          await store.undo(await store.save(change));
          expect([shown(), settings(), classOf('clients').objects]).toEqual(before);
          saves.unshift(await store.save(plan(as(kind)).change));
          const gone = before[0].filter(Boolean).length - shown().filter(Boolean).length;
          expect(gone).toBe(losses[0]?.cleared.length ?? 0);
          const kept = classOf().objects.flatMap((object) => object.values.a ?? []);
          expect(kept.map((value) => rulesOf(settings()).check(value))).toEqual(kept);
        }
        for (const saved of saves) await store.undo(saved);
        expect([shown(), settings()]).toEqual(first);
      },
    ),
    { seed: 17, numRuns: 120 },
  );
});

describe('links', () => {
  async function withClients(values, titles, options?) {
    const work = await openWork(PLAIN.string, values, options);
    await work.addClass('clients', [{ id: 'name', type: 'string' }], titles);
    return { ...work, clients: () => work.classOf('clients').objects.map((object) => object.values.name) };
  }

  test('strings are matched by title, and the missing objects are created once', async () => {
    const { store, save, as, shown, clients, classOf } = await withClients(
      ['acme', 'Globex', 'GLOBEX', 'Hooli'],
      ['Acme'],
    );
    await store.save({
      objects: [
        { id: 'work3', presence: 'deleted' },
        { id: 'work0', values: { b: 'globex' } },
      ],
    });
    await save([as('link'), as('link', 1)]);
    expect(shown()).toEqual(['Acme', 'Globex', 'Globex', 'Hooli']);
    expect(clients()).toEqual(['Acme', 'Globex', 'Hooli']);
    expect(classOf().objects[0]!.values).toEqual({ a: 'clients0', b: classOf('clients').objects[1]!.id });
  });

  test('what is not created, by choice or for want of room, is cleared with a warning', async () => {
    const { save, warning, as, shown } = await withClients(['Acme', 'Globex', 'Hooli'], ['Acme'], {
      room: 1,
    });
    expect(warning({ ...as('link'), createsTargets: false })).toEqual([
      '2 incompatible values will be cleared: “Globex”, “Hooli”.',
    ]);
    expect(warning(as('link'))).toEqual(['1 incompatible value will be cleared: “Hooli”.']);
    await save(as('link'));
    expect(shown()).toEqual(['Acme', 'Globex', '']);
  });

  test('a title that repeats is named, unless its case decides', async () => {
    const { warning, as } = await withClients(['Kim', 'Lee'], ['Kim', 'Kim', 'LEE', 'Lee']);
    expect(warning(as('link'))).toEqual([
      '1 value names several objects, and will link to the oldest: “Kim”.',
    ]);
  });

  test('another class is matched again, and other kinds get the titles', async () => {
    const { addClass, save, as, settings, classOf, shown } = await withClients(['Acme', 'Globex'], ['Acme']);
    await save(as('link'));
    await addClass('firms', [{ id: 'firm', type: 'string' }], ['Hooli', 'Globex']);
    await save({ ...settings(), format: { kind: 'link', classId: 'firms' } });
    expect(classOf().objects.map(({ values }) => values.a)).toEqual([null, 'firms1']);
    await save(as('choice'));
    expect([shown(), optionsOf(settings())]).toMatchObject([['', 'Globex'], [{ label: 'Globex' }]]);
  });

  test('a link to its own class goes by the title that the class is left with', async () => {
    const { store, save, as, classOf } = await openWork(PLAIN.string, [null, 'Ada']);
    await store.save({ objects: ['Ada', 'Bob'].map((b, at) => ({ id: `work${at}`, values: { b } })) });
    await save(as('link'));
    expect(classOf().objects.map(({ values }) => values.a)).toEqual([null, 'work0']);
  });
});
