import { DAY_MS, EDIT_SCHEMAS, readView } from '@rowlark/core';
import { tableOf, viewOf } from '../../test/support/viewFixtures';
import { adaptViews } from './adaptViews';
import { defaultViews, viewsOf } from './defaultViews';
import { createViewEngine } from './engine';

const propertiesOf = (types) => tableOf(types, []).properties;
const idsOf = ({ slots }) => slots.map(({ propertyId }) => propertyId);
const aggregatesOf = (views) =>
  views.flatMap(({ slots }) =>
    slots.flatMap((slot) => (slot.aggregation ? `${slot.propertyId} ${slot.aggregation}` : [])),
  );
const MONEY = { kind: 'money', currency: 'EUR' };

describe('a new class', () => {
  test('shows its first basic properties, then the same by month, then a pair to chart', () => {
    const views = defaultViews(
      'class',
      propertiesOf({ Cover: 'picture', Title: 'string', Pages: 'integer', Read: 'date' }),
    );
    expect(views.map((view) => idsOf(EDIT_SCHEMAS.views.parse(view)))).toEqual([
      [null, 'Title', 'Pages', 'Read', 'Cover'],
      ['Read', 'Title', 'Pages', 'Read', 'Cover'],
      [null, 'Read', 'Pages', 'Title', 'Cover'],
    ]);
  });

  test('keeps its last slot for a picture, however many properties come first', () => {
    const types = { Item: 'string', Room: 'string', Value: 'double', Bought: 'date', Photo: 'picture' };
    for (const view of defaultViews('class', propertiesOf(types))) expect(idsOf(view)[4]).toBe('Photo');
  });

  test('that is a log lists the newest first in every view, also within a day', () => {
    const { properties, objects } = tableOf({ Day: 'date', Item: 'string', Price: MONEY }, [
      ['2024-03-02', 'Bread', 3],
      ['2024-03-02', 'Tea', 4],
      ['2024-03-01', 'Forgotten', 1],
      ['2024-03-02', 'Milk', 2],
    ]);
    const views = defaultViews('class', properties);
    for (const view of views) {
      const [{ rows }] = createViewEngine('en-US').run({ properties, objects, view }).groups;
      expect(rows.map(({ object }) => object.values.Item)).toEqual(['Milk', 'Tea', 'Bread', 'Forgotten']);
    }
    expect(aggregatesOf(views)).toEqual(['Price sum']);
  });

  test('that leads with a name is a log only if its date starts as today', () => {
    const [title, read] = propertiesOf({ Title: 'string', Read: 'date' });
    const orderWith = (date) => defaultViews('class', [title, date])[0].rowOrder;
    expect(orderWith(read)).toBeUndefined();
    expect(orderWith({ ...read, default: { kind: 'today' } })).toEqual({ propertyId: 'Read', sort: 'desc' });
  });

  test('from the API sorts by its slots until its views are saved', () => {
    const views = viewsOf({
      id: 'class',
      properties: propertiesOf({ Day: 'date', Price: MONEY }),
      views: [],
    });
    expect([views[0].rowOrder, views[0].slots[1].sort, aggregatesOf(views)]).toEqual([undefined, 'asc', []]);
  });
});

describe('a class made from a file', () => {
  function viewsFor(types, count, rowAt) {
    const { properties, objects } = tableOf(
      types,
      Array.from({ length: count }, (_, i) => rowAt(i)),
    );
    const rows = objects.map(({ values }) => values);
    return defaultViews('class', properties, rows);
  }
  const daysOn = (days) => new Date(Date.UTC(2020, 0, 1) + days * DAY_MS).toISOString();
  const dayAt = (days) => daysOn(days).slice(0, 10);

  test.each([
    ['double', []],
    [{ kind: 'unit', unit: 'cl' }, []],
    [MONEY, ['Figure sum']],
    [{ kind: 'duration' }, ['Figure sum']],
    [{ kind: 'rating', max: 5 }, ['Figure average']],
  ])('of wines never averages the vintage, and sums up a figure of %j as %j', (Figure, aggregates) => {
    const types = { Wine: 'string', Region: 'string', Vintage: 'integer', Figure };
    const views = viewsFor(types, 30, (i) => [`Wine ${i}`, `Region ${i % 3}`, 2005 + (i % 17), i % 5]);
    expect(aggregatesOf(views)).toEqual(aggregates);
    expect(idsOf(views[2]).slice(1, 3)).toEqual(['Vintage', 'Figure']);
  });

  test('of books leads with the title and the cover, and never charts an id', () => {
    const [shelves, years, chart] = viewsFor(
      {
        'Book Id': 'integer',
        Title: 'string',
        Author: 'string',
        Binding: 'string',
        'My Rating': 'integer',
        'Number of Pages': { kind: 'count' },
        'Date Read': 'date',
        'Exclusive Shelf': { kind: 'choice', options: [] },
        Cover: 'picture',
      },
      100,
      (i) => [
        i,
        `Title ${i}`,
        `Author ${i % 70}`,
        `Binding ${i % 3}`,
        i % 5,
        100 + i,
        dayAt(i * 31),
        `Shelf ${i % 2}`,
        'key',
      ],
    );
    expect(idsOf(shelves)).toEqual(['Exclusive Shelf', 'Title', 'Number of Pages', 'Author', 'Cover']);
    expect(years.slots[0]).toMatchObject({ propertyId: 'Date Read', precision: 0, sort: 'desc' });
    expect([chart.chartKind, chart.slots[2].propertyId]).toEqual(['bar', 'Number of Pages']);
  });

  test('of a bank sums the amount by month and by category, the newest first', () => {
    const [months, categories, chart] = viewsFor(
      {
        Konto: 'string',
        Buchung: 'date',
        Valuta: 'date',
        Text: 'string',
        Empfänger: 'string',
        Kategorie: 'string',
        Saldo: 'double',
        Betrag: 'double',
      },
      100,
      (i) => [
        'Giro',
        dayAt(i * 9),
        dayAt(i * 9 + 1),
        `Text ${i % 2}`,
        `Shop ${i % 9}`,
        `Kind ${i % 4}`,
        900 - i,
        -i / 4,
      ],
    );
    expect(months.slots).toMatchObject([
      { propertyId: 'Buchung', precision: 1, sort: 'desc' },
      { propertyId: 'Buchung', precision: 2, sort: 'desc' },
      { propertyId: 'Betrag', precision: 2, aggregation: 'sum' },
      { propertyId: 'Empfänger' },
      {},
    ]);
    expect(idsOf(categories)[0]).toBe('Kategorie');
    expect(categories).toMatchObject({ chartKind: 'groupBar', sectorMode: 'aggregate', sectorSlot: 2 });
    expect([chart.chartKind, chart.slots[1].precision]).toEqual(['bar', 1]);
  });

  test('of events plots each as a point, at the precision of the measured values', () => {
    const [days, kinds, chart] = viewsFor(
      { mag: 'double', place: 'string', time: 'date', url: 'string', magType: 'string', type: 'string' },
      40,
      (i) => [
        i ? i / 8 : 1 / 3,
        `Place ${i}`,
        daysOn(i / 16),
        `https://example.com/${i}`,
        `m${i % 3}`,
        `Type ${i % 2}`,
      ],
    );
    expect(idsOf(days)).toEqual(['time', 'time', 'mag', 'place', 'magType']);
    expect(days.slots.slice(0, 3).map(({ precision }) => precision)).toEqual([2, 4, 3]);
    expect([idsOf(kinds)[0], kinds.slots[2].aggregation]).toEqual(['magType', null]);
    expect(chart).toMatchObject({ displayMode: 'chart', chartKind: 'point' });
  });

  test('of one reading draws its measurement over time', () => {
    const types = { name: 'string', lat: 'double', co2: 'double', At: 'date' };
    const [log, , chart] = viewsFor(types, 1, () => ['Hall', -52, 614, daysOn(0.6)]);
    expect(idsOf(log).slice(1, 3)).toEqual(['At', 'co2']);
    expect([chart.chartKind, ...idsOf(chart).slice(1, 3)]).toEqual(['line', 'At', 'co2']);
  });
});

describe('when properties change', () => {
  const before = propertiesOf({ Title: 'string', Pages: 'integer' });
  const pages = { propertyId: 'Pages', aggregation: 'sum', filters: [{ op: 'gt', operand: '150' }] };
  const view = viewOf(['Title', null, pages]);

  test('only the added ones go into empty slots', () => {
    const after = propertiesOf({ Title: 'string', Pages: 'integer', Cover: 'picture', Read: 'date' });
    expect(adaptViews([view], before, after).map(idsOf)).toEqual([['Title', 'Read', 'Pages', 'Cover', null]]);
  });

  test('a first picture takes the last slot of a full view that neither filters nor aggregates', () => {
    const after = propertiesOf({ Title: 'string', Pages: 'integer', Cover: 'picture' });
    const adapted = (last) => adaptViews([viewOf([null, 'Title', 'Pages', 'Title', last])], before, after);
    expect(adapted('Pages').map(idsOf)).toEqual([[null, 'Title', 'Pages', 'Title', 'Cover']]);
    expect(adapted(pages).map(idsOf)).toEqual([[null, 'Title', 'Pages', 'Cover', 'Pages']]);
  });

  test('so does a calculated property, which leaves the first two slots and other results alone', () => {
    const [sheets, days, rate] = propertiesOf({ Sheets: 'double', Days: 'double', Rate: 'double' }).map(
      (property) => ({ ...property, formula: '1' }),
    );
    const adapted = (third, known, added) =>
      adaptViews([viewOf([null, 'Title', 'Pages', third, 'Sheets'])], known, [...known, added]).map(idsOf);
    expect(adapted('Title', [...before, sheets], days)).toEqual([[null, 'Title', 'Pages', 'Days', 'Sheets']]);
    expect(adapted('Days', [...before, sheets, days], rate)).toEqual([]);
  });

  test('a number that becomes a string loses its filters and its sum', () => {
    const [{ slots }] = adaptViews([view], before, propertiesOf({ Title: 'string', Pages: 'string' }));
    expect(slots[2]).toMatchObject({ propertyId: 'Pages', filters: [], aggregation: null });
  });

  test('an integer that becomes a double keeps them', () => {
    expect(adaptViews([view], before, propertiesOf({ Title: 'string', Pages: 'double' }))).toEqual([]);
  });

  test('a picture stops being the group and takes no filters', () => {
    const read = readView(view, propertiesOf({ Title: 'picture', Pages: 'picture' }));
    expect([idsOf(read), read.slots[2].filters]).toEqual([[null, null, 'Pages', null, null], []]);
  });
});

test("a designed class's first import shows all its decimals and times, but regroups and refilters nothing", () => {
  const properties = propertiesOf({ At: 'date', Dose: 'double', Price: 'double' });
  const filtered = { propertyId: 'Dose', filters: [{ op: 'gt', operand: '0' }] };
  const views = [viewOf(['At', 'At', 'Dose', 'Price', filtered])];
  const rows = [{ At: '2024-03-01T13:05:00.000Z', Dose: 0.1234, Price: 1.5 }];
  const [{ slots }] = adaptViews(views, properties, properties, rows, { areFirstRows: true });
  expect(slots.map(({ precision }) => precision)).toEqual([2, 4, 4, 2, 2]);
  expect(adaptViews(views, properties, properties, rows)).toEqual([]);
});
