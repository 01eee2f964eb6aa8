import { inspect, parseArgs } from 'node:util';
import { startTestServer } from '../../support/testServer';
import { createMovableClock } from '../movableClock';
import { runOnce } from './runOnce';

async function soak(firstSeed: number, runs: number) {
  const clock = createMovableClock();
  const server = await startTestServer({ now: clock.now });
  const totals = { saves: 0, notSaved: 0, failed: 0 };
  for (let seed = firstSeed; seed < firstSeed + runs; seed++) {
    try {
      const { saves, notSaved } = await runOnce(server, clock, seed);
      totals.saves += saves;
      totals.notSaved += notSaved;
    } catch (error) {
      totals.failed++;
      console.error(
        `Seed ${seed}: ${runs === 1 ? inspect(error, { depth: 6 }) : (error as Error).message.split('\n')[0]}`,
      );
    }
  }
  await server.close();
  console.log(
    `Seeds ${firstSeed} to ${firstSeed + runs - 1}: ${totals.saves} saved records checked, ${totals.notSaved} in Not saved.`,
  );
  console.log(`${runs - totals.failed} passed, ${totals.failed} failed`);
  process.exitCode = totals.failed > 0 ? 1 : 0;
}

const { values } = parseArgs({
  options: {
    seed: { type: 'string', default: String(Date.now() % 1e9) },
    runs: { type: 'string', default: '100' },
  },
});
const [seed, runs] = [Number(values.seed), Number(values.runs)];
if (!Number.isInteger(seed) || !Number.isInteger(runs) || runs < 1)
  throw new Error('--seed and --runs take whole numbers.');
void soak(seed, runs);
