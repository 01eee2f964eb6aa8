import { act, fireEvent, screen } from '@testing-library/react-native';
import { router, type Href } from 'expo-router';
import { readdirSync } from 'node:fs';
import { TEMPLATE_NAMES } from '../../../services/templates';
import { viewOf } from '../../support/viewFixtures';
import { expectText, press } from '../gestures';
import { createPhone } from '../renderApp';

/** The heading of every route that a signed-in user can open. */
const HEADINGS = {
  '/': 'Classes',
  '/backup': 'Backup and restore',
  '/class/[id]': 'Books',
  '/class/[id]/answer': 'Pin an answer',
  '/class/[id]/edit': 'Edit class',
  '/class/[id]/export': 'Export',
  '/class/[id]/feed': 'Feed',
  '/class/[id]/import': 'Import',
  '/class/[id]/new-object': 'New object',
  '/class/[id]/object/[objectId]': 'Dune',
  '/delete-account': 'Delete account',
  '/history': 'History',
  '/import': 'Import',
  '/new-class': 'New class',
  '/not-saved': 'Not saved',
  '/open-file': 'Import',
  '/paywall': 'Choose a plan',
  '/privacy': 'Privacy',
  '/recently-deleted': 'Recently deleted',
  '/search': 'Search all classes',
  '/settings': 'Settings',
  '/sync': 'Sync',
  '/template/[name]': 'Start from a template',
  '/templates': 'Start from a template',
  '/terms': 'Terms',
};

test('the list above lacks no route', () => {
  const routes = readdirSync('app', { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.tsx') && !/[+_]/.test(file))
    .map((file) => `/${file.replace('(account)/', '').replace(/(\/?index)?\.tsx$/, '')}`);
  expect(routes.sort()).toEqual([...Object.keys(HEADINGS), '/sign-in'].sort());
});

/** No screen may log a warning or an error. */
let complaints: jest.SpyInstance[];

beforeEach(() => {
  complaints = [jest.spyOn(console, 'error'), jest.spyOn(console, 'warn')];
});

afterEach(() => expect(complaints.flatMap(({ mock }) => mock.calls)).toEqual([]));

const visit = (path: string) => act(async () => router.replace(path as Href));

/** Its views are a list, a table, and a gallery that can also be a chart. */
async function openBooks() {
  const phone = await createPhone();
  const { api } = phone.account;
  const { id, ids, objectIds } = await api.createClass(
    'Books',
    {
      Title: 'string',
      Pages: 'integer',
      Price: 'double',
      Read: 'date',
      Notes: 'text',
      Cover: 'picture',
      Clip: 'movie',
    },
    [['Dune', 412, 9.5, '2024-03-01']],
  );
  for (const [index, layout] of ['rows', 'table', 'gallery'].entries()) {
    const { slots } = viewOf([null, layout === 'gallery' ? ids.Price : ids.Title, ids.Pages]);
    await api.mustPost('/views', { classId: id, index, slots, layout });
  }
  phone.open();
  await screen.findByText('Books');
  return { server: phone.server, id, objectId: objectIds[0]! };
}

test('every route renders', async () => {
  const { server, id, objectId } = await openBooks();
  for (const [route, name] of Object.entries(HEADINGS)) {
    await visit(route.replace('[id]', id).replace('[objectId]', objectId));
    expect(await screen.findByRole('heading', { name })).toBeOnTheScreen();
  }
  await visit('/nowhere');
  await expectText('There is no such page');
  server.interfere({ status: 401 });
  await visit('/');
  await expectText('Send code');
});

test('a class renders in every layout, with its sheets and its kinds of export', async () => {
  const { id } = await openBooks();
  await visit(`/class/${id}`);
  await screen.findByTestId('object-row');
  await press('V2', 'tab');
  await press('Pages of Dune: 412');
  await screen.findByLabelText('Done with this cell');
  await press('V3', 'tab');
  await screen.findByTestId('object-tile');
  await press('Chart', 'radio');
  await expectText('Tap the chart to see values');
  await press('View settings');
  await press('Done');
  await press('Filters');
  await press('Pages');
  await screen.findByLabelText('Value 1');

  await visit(`/class/${id}/export`);
  await press('Excel', 'radio');
  await press('PDF', 'radio');
  const firstPage = await screen.findByLabelText('The report’s first page');
  fireEvent(firstPage, 'layout', { nativeEvent: { layout: { width: 358 } } });
  await screen.findByTestId('report-page', { includeHiddenElements: true });
});

test('an answer, a search, History and the formula editor render with something in them', async () => {
  const { id } = await openBooks();
  await visit(`/class/${id}/answer`);
  await press('Another total', 'radio');
  await press('Pin');
  await screen.findByRole('button', { name: /^412, / });

  await visit('/search');
  fireEvent.changeText(await screen.findByRole('searchbox'), 'dune');
  await screen.findByTestId('match');

  await visit('/history');
  await screen.findByRole('button', { name: /^Undo: / });

  await visit(`/class/${id}/edit`);
  await press(/^Type of Price/);
  await press(/^Calculated/);
  await press(/Running total of Pages/, 'radio');
  await press('Functions');
  await press(/^IF\(/);
  await screen.findByRole('alert');
});

test('every template is previewed in each of its views', async () => {
  (await createPhone('none')).open('/templates');
  await expectText(/^Open one to see/);
  for (const name of TEMPLATE_NAMES) {
    await visit(`/template/${name}`);
    await expectText(/^\d+ example rows$/);
    for (const tab of screen.getAllByRole('tab').slice(1)) {
      await act(async () => fireEvent.press(tab));
      expect(tab).toBeSelected();
    }
  }
});
