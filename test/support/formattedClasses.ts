import type { Value } from '@rowlark/core';
import type { ApiClient } from './apiClient';

export const optionsOf = (...labels: string[]) => labels.map((label) => ({ label }));

/** Work has every format between it and Clients, to which it links. Two clients share a name. */
export async function createWork(api: ApiClient, rowsFor: (clientIds: string[]) => Value[][] = () => []) {
  const clients = await api.createClass(
    'Clients',
    {
      Name: 'string',
      Town: 'string',
      Site: { kind: 'web' },
      Phone: { kind: 'phone' },
      Mail: { kind: 'email' },
    },
    [
      ['Acme', 'Leeds', 'acme.example', '+44 (0)113 496 0000', 'ann@acme.example'],
      ['Acme', 'York'],
      ['Birch & Co', 'Hull'],
    ],
  );
  const work = await api.createClass(
    'Work',
    {
      Task: 'string',
      Client: { kind: 'link', classId: clients.id },
      Stage: { kind: 'choice', options: optionsOf('Quoted', 'Started', 'Finished') },
      Fee: { kind: 'money', currency: 'EUR' },
      Discount: { kind: 'percent' },
      Travel: { kind: 'unit', unit: 'km' },
      Time: { kind: 'duration' },
      Visits: { kind: 'count' },
      Trades: { kind: 'tags', options: optionsOf('Wood', 'Paint', 'Glass') },
      Joy: { kind: 'rating', max: 5 },
      Paid: { kind: 'yesNo' },
    },
    rowsFor(clients.objectIds),
  );
  return { clients, work };
}

export const someWork = ([acme, , birch]: string[]): Value[][] => [
  ['Porch', acme!, 'Finished', 1_200, 0.15, 12.5, 90_000, 3, 'Wood, Paint', 4, 1],
  ['Refund', acme!, 'Started', -19.99, null, null, 1_800, 1, 'Paint', 2, 0],
  ['Window', birch!, 'Quoted', 340.5, 0.05, 40, 5_400, null, 'Glass, Wood', null, null],
];
