import { tableOf, viewOf } from '../../test/support/viewFixtures';
import { formatterFor } from './formatter';
import { changeTableColumn, tableColumnOf, tablePropertiesOf } from './tableColumns';

const tableColumnsOf = (view, { properties, objects }, formatter) =>
  tablePropertiesOf(view, properties).map((one) => tableColumnOf(view, one, objects, formatter));

const table = tableOf(
  {
    Bought: 'date',
    Wine: 'string',
    Vintage: 'integer',
    Price: { kind: 'money', currency: 'EUR' },
    Score: { kind: 'rating', max: 5 },
    Litres: 'double',
  },
  [['2024-03-14', 'Barolo', 2016, 62, 5, 0.375]],
);

function describeColumns(view) {
  const row = { object: table.objects[0] };
  return tableColumnsOf(view, table, formatterFor('en-US')).map((column) => [
    column.format(column.keyIn(row), row.object.values[column.property.id]),
    column.aggregation,
  ]);
}

test('the title leads, a date shows its day whatever it is grouped by, and formats suggest the totals', () => {
  expect(describeColumns(viewOf([{ propertyId: 'Bought', precision: 1 }]))).toEqual([
    ['Barolo', null],
    ['Mar 14, 2024', null],
    ['2016', null],
    ['€62.00', 'sum'],
    ['5\u00a0★', 'average'],
    ['0.375', null],
  ]);
});

test('a slot gives its precision and aggregation, and the column’s own settings go before it', () => {
  const view = {
    ...viewOf([
      null,
      { propertyId: 'Litres', precision: 1, aggregation: 'max' },
      { propertyId: 'Price', aggregation: 'min' },
    ]),
    tableColumns: [
      ...['Wine', 'Bought', 'Score'].map((propertyId) => ({ propertyId, isHidden: true })),
      { propertyId: 'Price', total: null },
      { propertyId: 'Vintage', total: 'median' },
    ],
  };
  expect(describeColumns(view)).toEqual([
    ['2016', 'median'],
    ['€62.00', null],
    ['0.4', 'max'],
  ]);
  expect(changeTableColumn(view, 'Wine', { isHidden: false })).toEqual(view.tableColumns.slice(1));
});
