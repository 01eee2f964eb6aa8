import { forecastCap, type Forecast, type Outlook } from './forecast';

const APPEND: Outlook = {
  mode: 'append',
  intervalSec: 60,
  keepNewest: null,
  hasKey: false,
  rowsPerReply: 300,
  room: 1_000,
  owned: 0,
};

test.each<[Partial<Outlook>, Forecast]>([
  [{}, { kind: 'fills', count: 300, seconds: 180 }],
  [{ rowsPerReply: undefined }, { kind: 'fills', count: 1, seconds: 60_000 }],
  [
    { rowsPerReply: undefined, mode: 'replace' },
    { kind: 'byReplySize', count: 1_000 },
  ],
  [{ room: 299 }, { kind: 'firstRun' }],
  [{ room: -5 }, { kind: 'firstRun' }],
  [{ keepNewest: 1_000 }, { kind: 'steady', count: 1_000 }],
  [{ keepNewest: 1_001 }, { kind: 'fills', count: 300, seconds: 180 }],
  [
    { keepNewest: 50, room: 0, owned: 50 },
    { kind: 'steady', count: 50 },
  ],
  [
    { mode: 'replace', room: 100, owned: 200 },
    { kind: 'steady', count: 300 },
  ],
  [{ mode: 'replace', room: 100, owned: 199 }, { kind: 'firstRun' }],
  [{ hasKey: true }, { kind: 'byNewKeys', count: 700 }],
  [
    { hasKey: true, room: 10, owned: 300 },
    { kind: 'byNewKeys', count: 10 },
  ],
])('a feed of 300 rows a minute with %j gives %j', (change, forecast) => {
  expect(forecastCap({ ...APPEND, ...change })).toEqual(forecast);
});
