import { mediaKeyForUrl } from '@rowlark/core';
import { withText } from '../../test/support/backups';
import { createImporter } from '../../test/support/importer';
import { inTimeZone } from '../../test/support/timeZone';

const EXPENSES = 'Date:date,Payee:string,Amount:double,Category:string,Balance:double';
const RENT = '2026-03-01,Rent,-900,Home,100';
const COFFEE = '2026-03-20,Café,-3,Food,';
const BAKERY = '2026-03-30,Corner bakery,-6.14,Food,';
const APRIL_RENT = '2026-04-01,Rent,-900,Home,50';

const statement = (...lines) => ['Date,Payee,Amount,Category,Balance', ...lines].join('\n');

async function afterMarch() {
  const expenses = await createImporter(EXPENSES);
  await expenses.import(statement(RENT, COFFEE, COFFEE, BAKERY));
  return expenses;
}

describe('a statement that overlaps the last one', () => {
  it('adds the new rows only, a third equal coffee and the next rent among them', async () => {
    const expenses = await afterMarch();
    const { summary } = await expenses.import(statement(COFFEE, COFFEE, COFFEE, BAKERY, APRIL_RENT));
    expect(summary).toBe('2 added, 3 skipped (already there)');
  });

  it('fills a blank and keeps an edit on the same row, and Undo takes it all back', async () => {
    const expenses = await afterMarch();
    await expenses.edit(3, 'Category', 'Treats');
    const before = expenses.dataClass().objects.map(({ values, origin }) => ({ values, origin }));
    const april = statement(`${BAKERY}87.86`, APRIL_RENT);
    expect(expenses.counts(april)).toEqual({ added: 1, updated: 1 });

    const { record } = await expenses.import(april);
    expect(expenses.rows()[3]).toEqual(['2026-03-30', 'Corner bakery', -6.14, 'Treats', 87.86]);
    expect(expenses.counts(april)).toEqual({ known: 2 });
    expect(expenses.counts(statement(BAKERY))).toEqual({ known: 1 });
    await expenses.store.undo(record.saves[0]);
    expect(expenses.dataClass().objects).toMatchObject(before);
  });

  it('knows an object whose every value was edited, and does not refill one that was cleared', async () => {
    const expenses = await afterMarch();
    const edits = { Date: '2026-02-28', Payee: 'Landlord', Amount: -450, Category: null, Balance: 0 };
    for (const [name, value] of Object.entries(edits)) await expenses.edit(0, name, value);
    expect(expenses.counts(statement(RENT))).toEqual({ known: 1 });
  });

  it('leaves a deleted row deleted, but starts over once the whole file is', async () => {
    const expenses = await afterMarch();
    await expenses.remove(1);
    const { summary } = await expenses.import(statement(COFFEE, COFFEE, APRIL_RENT));
    expect(summary).toBe('1 added, 2 skipped (already there, deleted earlier)');
    await expenses.remove(0, 1, 2);
    expect(expenses.counts(statement(RENT, COFFEE, COFFEE, BAKERY))).toEqual({ added: 4 });
  });

  it.each([
    ['reordered', 'Amount,Payee,Category,Date\n-900,Rent,Home,2026-03-01', { known: 1 }],
    ['dropped', 'Date,Amount\n2026-03-01,-900', { known: 1 }],
    ['added', statement(RENT), { updated: 1 }],
    ['saved another way', 'Date;Payee;Amount\n1 March 2026;Rent;-900,00', { known: 1 }],
  ])('knows its rows with columns %s', async (_, text, counts) => {
    const expenses = await createImporter(EXPENSES);
    await expenses.import('Date,Payee,Amount,Category\n2026-03-01,Rent,-900,Home');
    await expenses.edit(0, 'Payee', 'Landlord');
    expect(expenses.counts(text)).toEqual(counts);
  });

  it.each([
    ['a tip was added', '2026-03-30,Corner bakery,-7,Food,87'],
    ['it was booked a day later', '2026-03-31,Corner bakery,-6.14,Food,87.86'],
    ['it was booked later, in other words', '2026-03-31,CRNR BKRY 0042,-6.14,Shops,87.86'],
    ['the bank reworded it', '2026-03-30,CRNR BKRY,-6.14,Food,87.86'],
  ])('asks about a pending payment after %s', async (_, line) => {
    const expenses = await afterMarch();
    const april = statement(COFFEE, COFFEE, line, APRIL_RENT);
    expect(expenses.counts(april)).toEqual({ added: 1, known: 2, doubtful: 1, unanswered: 1 });
    await expenses.import(april, { answer: 'update' });
    expect(expenses.rows()[3].join()).toBe(line);
    expect(expenses.counts(april)).toEqual({ known: 4 });
  });

  it('asks about a payment that was booked in the next month, unless its amount is a usual one', async () => {
    const expenses = await createImporter(EXPENSES);
    await expenses.import(statement(COFFEE, '2026-03-30,Café,-3,Food,', BAKERY));
    const april = statement('2026-04-01,CRNR BKRY,-6.14,,87.86', '2026-04-02,Café,-3,Food,84.86');
    expect(expenses.counts(april)).toEqual({ added: 1, doubtful: 1, unanswered: 1 });
  });

  it('does not take a row without a date for an earlier one, unless it is told to', async () => {
    const expenses = await afterMarch();
    const april = statement('Pending,Café,-3,Food,', APRIL_RENT);
    expect(expenses.counts(april)).toEqual({ added: 1, doubtful: 1, unanswered: 1 });
    await expenses.import(april, { answer: 'same' });
    expect(expenses.counts(april)).toEqual({ known: 2 });
    expect(expenses.counts(statement(COFFEE, COFFEE))).toEqual({ known: 2 });
  });

  it('does not preselect "The same" for another purchase of that day', async () => {
    const expenses = await afterMarch();
    await expenses.edit(3, 'Amount', -3.07);
    await expenses.type(['2026-03-31', 'Market', -10, 'Food']);
    const april = statement(COFFEE, '2026-03-30,Corner bakery,-2,Food,', '2026-03-31,Pizzeria,-10,Food,');
    expect(expenses.counts(april)).toEqual({ known: 1, doubtful: 2, unanswered: 2 });
  });

  it('asks nothing about the coffees that were paid from another account', async () => {
    const coffees = (...days) => statement(...days.map((day) => `2026-03-${day},Café,-3,Food,`));
    const expenses = await createImporter(EXPENSES);
    await expenses.import(coffees(10, 12));
    await expenses.import(coffees(11, 13, 15, 17, 19, 21));
    expect(expenses.counts(coffees(10, 12, 14, 22))).toEqual({ added: 2, known: 2 });
  });

  it('offers to put right the dates that the last file had read month first', async () => {
    const weights = await createImporter('Date:date,Kg:double');
    const first = 'Date,Kg\n03/03/2026,70\n10/03/2026,70\n11/03/2026,71';
    await weights.import(first);
    const second = `${first}\n25/03/2026,70`;
    expect(weights.counts(second)).toEqual({ added: 1, known: 1, doubtful: 2, unanswered: 2 });
    await weights.import(second, { answer: 'update' });
    expect(weights.rows().map(([date]) => date)).toEqual([
      '2026-03-03',
      '2026-03-10',
      '2026-03-11',
      '2026-03-25',
    ]);
  });

  it('does not take a refund for the purchase with its blank filled', async () => {
    const account = await createImporter('Date:date,Payee:string,Out:double,In:double');
    await account.import('Date,Payee,Out,In\n2026-03-30,Shop,20,');
    expect(account.counts('Date,Payee,Out,In\n2026-03-30,Shop,,20')).toEqual({ doubtful: 1, unanswered: 1 });
  });
});

describe('objects without an origin', () => {
  it('are known by their values, and have their blanks filled', async () => {
    const expenses = await createImporter(EXPENSES);
    await expenses.type(['2026-03-01', 'Rent', -900], ['2026-03-20', 'Café', -3, 'Food', 97]);
    expect(expenses.counts(statement(RENT, COFFEE, COFFEE))).toEqual({ added: 1, updated: 1, known: 1 });
  });

  it('are taken as the same where only wording differs, and asked about until someone answers', async () => {
    const expenses = await createImporter(EXPENSES);
    await expenses.type(['2026-03-30', 'Bakery', -6.14]);
    await expenses.import(statement(BAKERY));
    expect(expenses.rows()).toEqual([['2026-03-30', 'Bakery', -6.14, 'Food', null]]);
    expect((await expenses.import(statement(BAKERY))).summary).toBe(
      '0 added, 1 skipped (might be there already)',
    );
    await expenses.import(statement(BAKERY), { answer: 'same' });
    expect(expenses.counts(statement(BAKERY))).toEqual({ known: 1 });
    expect(expenses.rows()[0][1]).toBe('Bakery');
  });

  it('are asked about when the file adds a time to their day', async () => {
    const expenses = await createImporter(EXPENSES);
    await expenses.type(['2026-03-20', 'Café', -3]);
    const timed = statement('2026-03-21 08:12,Café,-3,,', '2026-03-20 08:15,Café,-3,,');
    expect(expenses.counts(timed)).toEqual({ added: 1, doubtful: 1, unanswered: 1 });
  });

  it('include those whose origin has an unknown form', async () => {
    const expenses = await afterMarch();
    const objects = expenses.dataClass().objects.map(({ id }) => ({ id, origin: '9{"later":true}' }));
    await expenses.store.save({ objects });
    expect(expenses.counts(statement(RENT, `${BAKERY}5`))).toEqual({ known: 1, updated: 1 });
  });
});

describe('a list', () => {
  const BOOKS =
    'Title,Author,Pages,Shelf\nDune,Herbert,412,A\nEmma,Austin,474,A\nUlyses,Joyce,730,B\nKim,Kipling,368,B';
  async function withBooks() {
    const books = await createImporter('Title:string,Author:string,Pages:integer,Shelf:string');
    await books.import(BOOKS);
    return books;
  }

  it('that was corrected in a spreadsheet is asked about, and updates on one answer', async () => {
    const books = await withBooks();
    const corrected = BOOKS.replace('Austin', 'Austen').replace('Ulyses', 'Ulysses');
    expect(books.counts(corrected)).toEqual({ known: 2, doubtful: 2, unanswered: 2 });
    await books.import(corrected, { answer: 'update' });
    expect(books.rows().map(String)).toEqual(corrected.split('\n').slice(1));
  });

  it.each([
    ['another shelf', 'Emma,Austen,474,Lent,2025-01-05'],
    ['more words', 'Emma,Jane Austen,474,A,2025-01-05'],
    ['a later date', 'Emma,Austen,474,A,2025-11-05'],
    ['nothing left but its title', 'Emma,J. A.,512,C,2025-11-05'],
  ])('that was typed and exported waits for an answer when a row comes back with %s', async (_, line) => {
    const books = await createImporter('Title:string,Author:string,Pages:integer,Shelf:string,Bought:date');
    const others = [
      ['Dune', 'Herbert', 412, 'A', '2025-03-04'],
      ['Kim', 'Kipling', 368, 'B', '2025-04-05'],
    ];
    await books.type(['Emma', 'Austen', 474, 'A', '2025-01-05'], ...others);
    const file = ['Title,Author,Pages,Shelf,Bought', line, ...others].join('\n');
    expect(books.counts(file)).toEqual({ known: 2, doubtful: 1, unanswered: 1 });
  });

  it('takes another book by the same author, on the same shelf, as new', async () => {
    const books = await withBooks();
    expect(books.counts('Title,Author,Shelf\nDubliners,Joyce,B')).toEqual({ added: 1 });
  });

  it('updates by a key what the user left alone, and asks where both changed a value', async () => {
    const books = await withBooks();
    await books.edit(0, 'Shelf', 'Lent');
    await books.edit(1, 'Pages', 470);
    const newer = BOOKS.replace('412', '500').replace('474', '480');
    expect(books.counts(newer, { key: 'Title' })).toEqual({
      updated: 1,
      known: 2,
      doubtful: 1,
      unanswered: 1,
    });
    await books.import(newer, { key: 'Title', answer: 'same' });
    expect(books.rows().slice(0, 2).map(String)).toEqual(['Dune,Herbert,500,Lent', 'Emma,Austin,470,A']);
    expect(books.counts(newer.replace('368', '370'))).toEqual({ updated: 1, known: 3 });
    await books.remove(3);
    expect(books.counts(newer.replace('368', '370'))).toEqual({ deleted: 1, known: 3 });
  });
});

describe('a key that does not identify a row', () => {
  it.each([
    ['repeats', [RENT, COFFEE, COFFEE]],
    ['names another thing in each file', [RENT, COFFEE]],
  ])('replaces nothing and is forgotten when it %s', async (_, march) => {
    const expenses = await createImporter(EXPENSES);
    await expenses.import(statement(...march));
    const april = statement(COFFEE, APRIL_RENT);
    expect(expenses.counts(april, { key: 'Payee' })).toEqual({ known: 1, doubtful: 1, unanswered: 1 });
    await expenses.import(april, { key: 'Payee', answer: 'add' });
    expect(expenses.rows().map(String)).toEqual([...march, APRIL_RENT]);
    expect(expenses.dataClass().importPlans).toMatchObject([{ keyPropertyId: null }]);
  });

  it('asks when two files both number their lines from 1', async () => {
    const guests = await createImporter('No:integer,Name:string,Table:string');
    await guests.import('No,Name,Table\n1,Ada,Red\n2,Bo,Red');
    const others = 'No,Name,Table\n1,Cy,Red\n2,Di,Red';
    expect(guests.counts(others, { key: 'No' })).toEqual({ doubtful: 2, unanswered: 2 });
    const withOneInserted = 'No,Name,Table\n1,Ada,Red\n2,Al,Red\n3,Bo,Red';
    expect(guests.counts(withOneInserted, { key: 'No' })).not.toHaveProperty('updated');
  });
});

describe('in another time zone', () => {
  const hourly = (from, to, zone = '') =>
    [
      'Time,State',
      ...Array.from({ length: to - from }, (_, i) => `2026-03-10 ${from + i}:00${zone},on`),
    ].join('\n');

  it.each(['', 'Z'])('hourly times are known, whether or not they name a zone ("%s")', async (zone) => {
    const log = await createImporter('Time:date,State:string');
    await inTimeZone('Europe/Berlin', () => log.import(hourly(10, 16, zone)));
    await log.edit(5, 'Time', '2026-01-01');
    const counts = inTimeZone('Europe/London', () => log.counts(hourly(13, 18, zone)));
    expect(counts).toEqual({ added: 2, known: 3 });
  });

  it('an export, which names the zone, is known too', async () => {
    const log = await createImporter('Time:date,State:string');
    await inTimeZone('Europe/Berlin', () => log.import(hourly(10, 13)));
    expect(inTimeZone('Asia/Tokyo', () => log.counts(hourly(18, 21, '+09:00')))).toEqual({ known: 3 });
  });

  it('objects without an origin are asked about', async () => {
    const runs = await createImporter('Start:date,Route:string,Km:double');
    await runs.type(['2026-03-10T06:12:00.000Z', 'Park', 5.2], ['2026-03-11T06:40:00.000Z', 'River', 8]);
    const file = 'Start,Route,Km\n2026-03-11 07:40,River,8\n2026-03-14 07:40,Park,5.2';
    expect(inTimeZone('Asia/Kolkata', () => runs.counts(file))).toEqual({
      added: 1,
      doubtful: 1,
      unanswered: 1,
    });
  });
});

describe('after a restore', () => {
  const sourceUrl = 'https://example.com/dune.jpg';
  const FILE = `Title,Cover\nDune,${sourceUrl}`;
  async function withCover() {
    const books = await createImporter('Title:string,Cover:picture');
    await books.import(FILE);
    books.files.set(mediaKeyForUrl({ kind: 'picture', sourceUrl }), Buffer.from('picture'));
    return books;
  }

  it('an edited object with a picture is still known', async () => {
    const books = await withCover();
    await books.edit(0, 'Title', 'Dune I');
    await books.restore(await books.backUp());
    expect(books.rows()).toEqual([['Dune I', expect.stringMatching(/^file-/)]]);
    expect(books.counts(FILE)).toEqual({ known: 1 });
  });

  it('so is the address of a picture from a backup without origins', async () => {
    const books = await withCover();
    await books.restore(withText(await books.backUp(), 'objects/1.jsonl', /,"origin":".*"/, ''));
    expect(books.rows()).toEqual([['Dune', expect.stringMatching(/^file-/)]]);
    expect(books.counts(FILE)).toEqual({ known: 1 });
  });
});
