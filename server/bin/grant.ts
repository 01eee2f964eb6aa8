import { DAY_MS, isSubscribed, PAID_TIERS } from '@rowlark/core';
import { z } from 'zod';
import { migrate } from '../database/migrate';
import { createPool } from '../database/pool';
import { createLogger } from '../logging';
import { loadEnvironment, readSettings } from '../settings/readSettings';
import { databaseSettings } from '../settings/schemas';
import { addressSchema } from '../mail/addresses';
import { setGrant } from '../subscriptions/grant';
import { runCommand } from './runCommand';

const USAGE = `Usage:
  npm run grant -- EMAIL ${PAID_TIERS.join('|')} YYYY-MM-DD   gives the tier through that day (UTC)
  npm run grant -- EMAIL none                        takes the grant away`;

const argumentsSchema = z.union([
  z.tuple([addressSchema, z.enum(PAID_TIERS), z.iso.date()]),
  z.tuple([addressSchema, z.literal('none')]),
]);

runCommand(async () => {
  const { data } = argumentsSchema.safeParse(process.argv.slice(2));
  if (!data) throw new Error(USAGE);
  const [email, tier, lastDay] = data;
  const grant = tier === 'none' ? undefined : { tier, expiresAt: Date.parse(lastDay) + DAY_MS - 1 };
  if (grant && grant.expiresAt < Date.now()) throw new Error(`${lastDay} is in the past.`);

  const { DATABASE_URL } = readSettings(databaseSettings, loadEnvironment());
  const logger = createLogger('warn');
  await migrate(DATABASE_URL, logger);
  const pool = createPool(DATABASE_URL, logger);
  const { profile, isNew } = await setGrant(pool, email, grant, Date.now()).finally(() => pool.end());

  if (isNew) console.log(`No one has signed in as ${email} yet. The plan waits for them.`);
  const plan = isSubscribed(profile, Date.now())
    ? `${profile.tier} until ${profile.subscriptionExpiresAt}`
    : 'no plan';
  console.log(`${email} has ${plan}.`);
});
