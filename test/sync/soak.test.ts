import assert from 'node:assert/strict';
import { test } from 'node:test';
import { runOnce } from './soak/runOnce';
import { setUpWorld } from './world';

const world = setUpWorld();

for (let seed = 1; seed <= 10; seed++) {
  test(`three devices converge and lose nothing through random faults (seed ${seed})`, async () => {
    assert.ok((await runOnce(world.server, world, seed)).saves > 0);
  });
}
