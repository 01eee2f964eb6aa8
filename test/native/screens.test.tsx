import { readdirSync } from 'node:fs';
import path from 'node:path';
// Imported here, so that its checks and its clearing up follow every test, not only those of the first file.
import './renderApp';

beforeEach(() => jest.clearAllMocks());

// Jest loads the whole app anew for each test file, which takes longer than most of these tests. So they share one,
// and their mocks are in setup.ts.
describe.each(readdirSync(path.join(__dirname, 'screens')))('%s', (file) => {
  jest.requireActual(`./screens/${file}`);
});
