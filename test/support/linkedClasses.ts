import { VIEW_DEFAULTS } from '@rowlark/core';
import { mapSlots } from '../../services/views';
import { createKeeper } from './backups';
import { propertiesOf } from './importing';

const WORK =
  'Task:string,Client:link clients,Paid:yesNo,Kind:choice,Labels:tags,Fun:rating,Drafts:count,Fee:money EUR,' +
  'Tax:percent,Trip:unit km,Took:duration,Site:web,Phone:phone,Mail:email';

const SETTINGS = {
  Name: { isTitle: true, required: true },
  Client: { default: { kind: 'value', value: 'acme' } },
  Paid: { default: { kind: 'last' } },
  Kind: { format: { kind: 'choice', options: [{ label: 'Design', color: '#7C3AED' }, { label: 'Advice' }] } },
  Fun: { format: { kind: 'rating', max: 10 } },
};

const LOGO = {
  Task: 'Logo',
  Client: 'acme',
  Paid: 1,
  Kind: 'Design',
  Labels: 'print, urgent',
  Fun: 8,
  Drafts: 3,
  Fee: 19.99,
  Tax: 0.15,
  Trip: 12.5,
  Took: 91_800,
  Site: 'example.com',
  Phone: '+1 555 0100',
  Mail: 'jo@example.com',
};

/** An account with Clients, one of them deleted, and Work, which has every format and links to both. */
export async function createLinkedKeeper() {
  const keeper = await createKeeper();
  const propertiesIn = (classId: string, list: string) =>
    propertiesOf(list).map((property) => ({ ...property, ...SETTINGS[property.name], classId }));
  const listsAcme = { op: 'anyOf' as const, operand: '', operands: ['acme', ''] };
  const onlyAcme = {
    propertyId: 'Client',
    filters: [{ op: 'eq' as const, operand: 'acme' }],
    highlights: [{ ...listsAcme, color: '#DC2626' }],
  };
  await keeper.store.save({
    classes: [
      { id: 'clients', name: 'Clients' },
      { id: 'work', name: 'Work' },
    ],
    properties: [...propertiesIn('clients', 'Code:string,Name:string'), ...propertiesIn('work', WORK)],
    views: [
      {
        classId: 'work',
        index: 0,
        slots: mapSlots(VIEW_DEFAULTS.slots, (slot, at) => ({ ...slot, ...(at === 1 && onlyAcme) })),
        filters: [{ ...listsAcme, propertyId: 'Client' }],
        rowOrder: { propertyId: 'Fee', sort: 'desc' },
      },
    ],
    objects: [
      { id: 'acme', classId: 'clients', values: { Code: 'A1', Name: 'Acme' } },
      { id: 'bolt', classId: 'clients', values: { Code: 'B2', Name: 'Bolt' }, presence: 'deleted' },
      { id: 'cord', classId: 'clients', values: { Code: 'C3', Name: 'Cord' }, presence: 'deleted' },
      { classId: 'work', values: LOGO },
      { classId: 'work', values: { Task: 'Audit', Client: 'bolt', Paid: 0 } },
    ],
  });
  return keeper;
}
