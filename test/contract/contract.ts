import { testAccounts } from './accounts';
import { testLimits } from './limits';
import { testProperties } from './properties';
import { testRecords } from './records';
import { createScene, type ServerUnderContract } from './scene';
import { testSettings } from './settings';

export type { ServerUnderContract };

/** What every implementation of the API must do. */
export function testContract(getServer: () => ServerUnderContract) {
  const scene = createScene(getServer);
  testAccounts(scene);
  testLimits(scene);
  testProperties(scene);
  testRecords(scene);
  testSettings(scene);
}
