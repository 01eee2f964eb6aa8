import { button, choose, expect, field, test, text } from './fixtures';
import { copyExport } from './support/exporting';
import { pickForImport, previewRows, startImport } from './support/importing';

test('a new class gets the formats that its cells show, and each can be changed or dropped', async ({
  page,
  open,
}) => {
  await open('/import');
  await pickForImport(
    page,
    'staff.csv',
    'Name,Paid,Fee,Share,Weight,Shift,Boss\nAl,TRUE,120 kr,15%,78.2 kg,90,Bo\nBo,FALSE,80 kr,7.5%,80 kg,45,',
  );
  await expect(button(page, 'Type of Paid: yes or no')).toBeVisible();
  await expect(button(page, 'Type of Share: percent')).toBeVisible();
  await page.getByRole('radio', { name: 'NOK' }).click();
  await expect(button(page, 'Currency of Fee: NOK')).toBeVisible();
  await choose(page, 'Type of Share', 'double');
  await expect(field(page, 'Unit of Weight')).toHaveValue('kg');
  await choose(page, 'Type of Shift', 'duration');
  await expect(page.getByRole('radio', { name: '90 min' })).toBeChecked();
  await choose(page, 'Type of Boss', 'link');
  await choose(page, 'Class that Boss links to', 'This class');
  await expect(previewRows(page).first()).toHaveText('AlYesNOK 120.0015.078.2 kg1:30Bo');

  await startImport(page);
  await expect(text(page, '2 added, 0 skipped')).toBeVisible();
  await button(page, 'Done').click();
  await button(page, 'Export').click();
  expect((await copyExport(page)).slice(1).sort()).toEqual([
    'Al,TRUE,120,15,78.2,1:30:00,Bo',
    'Bo,FALSE,80,7.5,80,0:45:00,',
  ]);
});

test('links are matched by title, asked about and created, and Undo takes all of it back', async ({
  page,
  account,
  open,
}) => {
  const { api } = account;
  const clients = await api.createClass('Clients', { Name: 'string', Town: 'string' }, [
    ['Acme', 'Leeds'],
    ['Acme', 'York'],
    ['Bolt', 'Hull'],
  ]);
  const work = await api.createClass('Work', { Task: 'string' });
  const format = { kind: 'link', classId: clients.id };
  await api.mustPost('/properties', {
    id: 'client',
    classId: work.id,
    name: 'Client',
    type: 'string',
    format,
  });
  const objectsOf = async ({ id }) => (await api.get(`/objects?classId=${id}`)).body;

  await open(`/class/${work.id}/import`);
  await pickForImport(page, 'work.csv', 'Task,Client\nLogo,Acme\nAudit, bolt\nSite,Cord');
  await expect(button(page, /^1 warning/)).toBeVisible();
  await choose(page, 'Which “Acme”?', 'Acme · York');
  await expect(previewRows(page)).toHaveText(['LogoAcme', 'AuditBolt', 'SiteCord']);
  await expect(page.getByRole('switch', { name: /^Create the missing object for Client/ })).toBeChecked();
  await startImport(page);
  await expect(text(page, '3 added, 0 skipped')).toBeVisible();
  await expect(button(page, /^Clients gets 1 linked object/)).toBeVisible();

  await expect.poll(() => objectsOf(work)).toHaveLength(3);
  const linked = (await objectsOf(work)).map(({ values }) => values.client);
  expect(linked).toEqual((await objectsOf(clients)).slice(1).map(({ id }) => id));
  await button(page, 'Undo').click();
  await expect.poll(() => objectsOf(clients)).toHaveLength(3);
  expect(await objectsOf(work)).toEqual([]);
});
