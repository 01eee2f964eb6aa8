import { act, screen } from '@testing-library/react-native';
import { router, type Href } from 'expo-router';
import { readdirSync } from 'node:fs';
import { createPhone } from './renderApp';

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

test('every route renders without a warning or an error', async () => {
  const complaints = [jest.spyOn(console, 'error'), jest.spyOn(console, 'warn')];
  const phone = await createPhone();
  const { id, objectIds } = await phone.account.api.createClass(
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
  phone.open();
  await screen.findByText('Books');

  for (const [route, name] of Object.entries(HEADINGS)) {
    await act(async () =>
      router.replace(route.replace('[id]', id).replace('[objectId]', objectIds[0]!) as Href),
    );
    expect(await screen.findByRole('heading', { name })).toBeOnTheScreen();
  }
  await act(async () => router.replace('/nowhere' as Href));
  await screen.findByText('There is no such page');
  phone.server.interfere({ status: 401 });
  await act(async () => router.replace('/'));
  await screen.findByText('Send code');

  expect(complaints.flatMap(({ mock }) => mock.calls)).toEqual([]);
});
