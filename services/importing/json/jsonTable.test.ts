import { readText } from '../../../test/support/importing';

describe('the same two rows', () => {
  it.each([
    ['JSON Lines', '{"name":"a","n":1}\r\n\n{"name":"b","n":2}\n'],
    ['keys in either case', '[{"name":"a","n":1},{"Name":"b","N":2}]'],
    ['objects copied out of a list', '{"name":"a","n":1},\n{"name":"b","n":2},'],
    [
      'the largest of several lists',
      '{"errors":[],"tags":[{"t":1},{"t":2}],"page":{"books":[{"name":"a","n":1},{"name":"b","n":2}]}}',
    ],
    ['a list after its page details', '[{"page":1,"pages":1},[{"name":"a","n":1},{"name":"b","n":2}]]'],
    ['one array per column', '{"units":{"n":"kg"},"hourly":{"name":["a","b"],"n":[1,2]}}'],
    ['short columns beside a status', '{"name":["a","b"],"n":[1,2],"status":"ok"}'],
    ['one indexed object per column', '{"name":{"0":"a","1":"b"},"n":{"0":1,"1":2}}'],
    ['several pages', '[[{"name":"a","n":1}],[{"name":"b","n":2}]]'],
    ['arrays beside their fields', '{"fields":[{"name":"name"},{"name":"n"}],"data":[["a",1],["b",2]]}'],
    ['arrays under a header', '{"range":"A1:B3","values":[["name","n"],["a","1"],["b","2"]]}'],
    ['arrays beside their names', '{"columns":["name","n"],"index":[0,1],"data":[["a",1],["b",2]]}'],
    [
      'a fence, a comment and trailing commas',
      '```json\n// books\n[{"name":"a","n":1,},{"name":"b","n":2},]\n```',
    ],
  ])('as %s', (_, text) => {
    expect(readText(text)).toMatchObject({
      types: 'name:string,n:integer',
      rows: [
        ['a', 1],
        ['b', 2],
      ],
    });
  });
});

it.each([
  [
    'a single object',
    '{"coin":{"usd":1.125},"other":{"usd":2}}',
    'coin.usd:double,other.usd:integer',
    [[1.125, 2]],
  ],
  [
    'an object with lists in it',
    '{"town":"Oslo","temp":3,"tags":["a","b"],"sky":[{"id":8}]}',
    'town:string,temp:integer,tags:string,sky:string',
    [['Oslo', 3, 'a, b', '[{"id":8}]']],
  ],
  [
    'a list of one beside the details of its page',
    '{"status":"ok","count":1,"page":1,"users":[{"name":"a"}]}',
    'name:string',
    [['a']],
  ],
  [
    'a list of one whose row has lists',
    '{"status":"ok","errors":[],"users":[{"name":"a","tags":[{"t":1},{"t":2}]}]}',
    'name:string,tags:string',
    [['a', '[{"t":1},{"t":2}]']],
  ],
  ['a list of one in an envelope', '{"ok":true,"books":[{"name":"a"}]}', 'name:string', [['a']]],
  [
    'long ids',
    '[{"id":900719925474099313,"x":0.12345678901234568}]',
    'id:string,x:double',
    [['900719925474099313', 0.12345678901234568]],
  ],
  [
    'late keys and null objects',
    '[{"a":true,"b":null},{"b":{"c":1},"d":"x // \\"y\\\\"}]',
    'a:integer,b.c:integer,d:string',
    [
      [1, null, null],
      [null, 1, 'x // "y\\'],
    ],
  ],
  ['years as keys', '[{"town":"Oslo","2024":5}]', 'town:string,2024:integer', [['Oslo', 5]]],
  [
    'years and repeats in a header',
    '[["n","n","2024"],["a","b",5]]',
    'n:string,n (2):string,2024:integer',
    [['a', 'b', 5]],
  ],
  ['a key that repeats a nested one', '[{"a.b":1,"a":{"b":2}}]', 'a.b:integer,a.b (2):integer', [[1, 2]]],
  ['lists of any length', '[{"ids":[1,2]},{"ids":[1,2,3,4,5]}]', 'ids:string', [['1, 2'], ['1, 2, 3, 4, 5']]],
  [
    'a value per day',
    '{"unit":"kg","days":{"2024-03-01":70.5}}',
    'key:date,value:double',
    [['2024-03-01', 70.5]],
  ],
  ['plain values', '[1, 2]', 'value:integer', [[1], [2]]],
  [
    'GeoJSON',
    '{"features":[{"type":"Feature","properties":{"type":"quake","time":1709298000000},"geometry":{"coordinates":[1.5,2.5]}}]}',
    'type:string,time:date,geometry.coordinates.0:double,geometry.coordinates.1:double',
    [['quake', '2024-03-01T13:00:00.000Z', 1.5, 2.5]],
  ],
])('reads %s', (_, text, types, rows) => expect(readText(text)).toMatchObject({ types, rows }));

it('reads one object per key', () => {
  const rates = Object.fromEntries([1, 2, 3, 4, 5].map((day) => [`2024-03-0${day}`, { usd: day }]));
  const { types, rows } = readText(JSON.stringify({ base: 'EUR', rates }));
  expect([types, rows.length, rows[4]]).toEqual(['key:date,usd:integer', 5, ['2024-03-05', 5]]);
});

it("passes over a larger table that has none of the class's names", () => {
  expect(readText('{"Title":"Dune","reviews":[{"s":1},{"s":2}]}', { into: 'Title:string' }).rows).toEqual([
    ['Dune'],
  ]);
});

it('matches a nested key by its last part, where only one column has it', () => {
  const text = '[{"fields":{"Title":"Dune"},"author":{"id":1},"shelf":{"id":2}}]';
  expect(readText(text, { into: 'Title:string,Id:integer' }).rows).toEqual([['Dune', null]]);
});

it('takes brackets in a CSV header for text', () => {
  expect(readText('[Name],<N>\na,1').rows).toEqual([['a', 1]]);
});

it.each([
  ['[\n{"a":1},\n{"a":2 "b":3}\n]', 'line 3'],
  ['{"a":1}\n{"a":2}\n{a:3}', 'line 3'],
  ["[{'a':1}]", 'line 1'],
  ['[{"a":1},{"a":"x', 'cut off'],
  ['{"count":0,"data":[]}', 'no data rows'],
  ['['.repeat(33) + ']'.repeat(33), 'more than 32 levels'],
])('refuses %j, naming %s', (text, cause) => {
  expect(readText(text).messages).toEqual([expect.stringContaining(cause)]);
});
