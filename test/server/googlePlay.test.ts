import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { DAY_MS, type PaidTier } from '@rowlark/core';
import { setGrant } from '../../server/subscriptions/grant';
import { recordPurchase } from '../../server/subscriptions/recordPurchase';
import { startStoreWorld, type StoreWorld } from '../support/stores';

let world: StoreWorld;
before(async () => void (world = await startStoreWorld()));
after(() => world.close());

async function subscriber(tier: PaidTier = 't999') {
  const account = await world.server.createAccount('none');
  const bought = world.google.sell(tier, account.id);
  assert.equal(await world.offer(account, 'googlePlay', bought), tier);
  return { account, bought, resource: bought.resource };
}

test('a purchase is granted and acknowledged, and its renewal is picked up', async () => {
  const { account, resource } = await subscriber();
  assert.equal(resource.acknowledgementState, 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED');
  resource.lineItems = [world.google.item('t999', 60)];
  await world.pass(31);
  assert.deepEqual((await account.api.get('/subscription')).body, {
    tier: 't999',
    expiresAt: resource.lineItems[0].expiryTime,
    willRenew: true,
    store: 'googlePlay',
  });
});

test('an acknowledgement that fails is tried again, and the plan does not wait for it', async () => {
  world.google.state.refusesAcknowledgement = true;
  const { resource } = await subscriber();
  assert.equal(resource.acknowledgementState, 'ACKNOWLEDGEMENT_STATE_PENDING');
  world.google.state.refusesAcknowledgement = false;
  await world.pass(0.01);
  assert.equal(resource.acknowledgementState, 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED');
});

test('the daily check follows each state, and a refund ends the plan', async () => {
  const { account, resource } = await subscriber();
  const steps = [
    ['IN_GRACE_PERIOD', 't999 renewing'],
    ['ON_HOLD', 'lapsed'],
    ['ACTIVE', 't999 renewing'],
    ['PAUSED', 'lapsed'],
    ['CANCELED', 't999 ending'],
    ['EXPIRED', 'lapsed'],
  ];
  for (const [state, plan] of steps) {
    resource.subscriptionState = `SUBSCRIPTION_STATE_${state}`;
    if (state === 'CANCELED') resource.lineItems[0].autoRenewingPlan = {};
    await world.pass(1);
    assert.equal(await world.planOf(account), plan, state);
  }
});

test('a pending purchase grants nothing and replaces nothing until it is paid', async () => {
  const { account, bought } = await subscriber('t99');
  const upgrade = world.google.sell('t9999', account.id, {
    subscriptionState: 'SUBSCRIPTION_STATE_PENDING',
    linkedPurchaseToken: bought.receipt,
    lineItems: [{ productId: 'app.rowlark.t9999' }],
  });
  assert.equal(await world.offer(account, 'googlePlay', upgrade), '422 purchasePending');
  assert.equal(await world.planOf(account), 't99 renewing');
  assert.equal(upgrade.resource.acknowledgementState, 'ACKNOWLEDGEMENT_STATE_PENDING');
  Object.assign(upgrade.resource, {
    subscriptionState: 'SUBSCRIPTION_STATE_ACTIVE',
    lineItems: [world.google.item('t9999')],
  });
  await world.pass(0.01);
  assert.equal(await world.planOf(account), 't9999 renewing');
});

test('a change of tier retires the earlier token for good', async () => {
  const { account, bought } = await subscriber('t9999');
  const other = await world.server.createAccount('none');
  const downgrade = world.google.sell('t99', undefined, { linkedPurchaseToken: bought.receipt });
  assert.equal(await world.offer(other, 'googlePlay', downgrade), '409 otherAccount');
  assert.equal(await world.offer(account, 'googlePlay', downgrade), 't99');
  assert.equal(await world.offer(account, 'googlePlay', bought), 't99');
  assert.equal(await world.offer(other, 'googlePlay', bought), '409 otherAccount');
});

test('a deferred change grants the product that is owned, not the one that is only listed', async () => {
  const account = await world.server.createAccount('none');
  const current = { ...world.google.item('t99', 10), autoRenewingPlan: {} };
  const next = { productId: 'app.rowlark.t9999', autoRenewingPlan: { autoRenewEnabled: true } };
  const bought = world.google.sell('t99', account.id, { lineItems: [next, current] });
  assert.equal(await world.offer(account, 'googlePlay', bought), 't99');
  bought.resource.lineItems = [current, world.google.item('t9999', 40)];
  await world.pass(11);
  assert.equal(await world.planOf(account), 't9999 renewing');
});

test('a token that Google does not know for our products is refused', async () => {
  const account = await world.server.createAccount('none');
  const { receipt: real } = world.google.sell('t99', account.id);
  const tip = world.google.sell('t99', account.id, {
    lineItems: [{ ...world.google.item('t99'), productId: 'app.rowlark.tip' }],
  });
  for (const receipt of ['unknown', '..', `../tokens/${real}`, `${real}?again`, `${real}#again`, tip.receipt])
    assert.equal(await world.offer(account, 'googlePlay', { receipt }), '422 invalidReceipt', receipt);
});

test('an expiry is no lapse until a check finds that it did not renew, however late that check is', async () => {
  const { account } = await subscriber();
  world.moveClock(31);
  assert.equal(await world.planOf(account), 't999 renewing');
  assert.equal((await account.api.post('/classes', { name: 'Books' })).status, 201);
  await world.pass(0);
  assert.equal(await world.planOf(account), 'lapsed');
});

test('an outage is a 503 and not a lapse, and refused credentials count as an outage', async () => {
  const { account, bought } = await subscriber();
  Object.assign(world.google.state, { isDown: true, refusesCredentials: true });
  assert.equal(await world.offer(account, 'googlePlay', bought), '503 storeUnavailable');
  await assert.rejects(world.google.verifier().verify(bought.receipt), /oauth2.googleapis.com failed: 400/);
  await world.pass(33);
  assert.equal(await world.planOf(account), 't999 renewing');
  Object.assign(world.google.state, { isDown: false, refusesCredentials: false });
});

test('a slow answer from before a refund does not undo it', async () => {
  const { account, bought, resource } = await subscriber();
  const askedAt = world.now();
  const slowAnswer = await world.google.verifier().refresh(bought.receipt);
  resource.subscriptionState = 'SUBSCRIPTION_STATE_EXPIRED';
  await world.pass(1);
  await recordPurchase(world.server.context, 'googlePlay', slowAnswer, askedAt);
  assert.equal(await world.planOf(account), 'lapsed');
});

test("an operator's grant counts beside a purchase, which takes over when the grant ends", async () => {
  const { account } = await subscriber('t99');
  await setGrant(
    world.server.context.pool,
    account.email,
    { tier: 't9999', expiresAt: world.now() + 5 * DAY_MS },
    world.now(),
  );
  await world.pass(4);
  assert.equal(await world.planOf(account), 't9999 renewing');
  await world.pass(1.01);
  assert.equal(await world.planOf(account), 't99 renewing');
});

test("a wrong package name is the server's fault, and disowns no purchase", async () => {
  const { receipt } = world.google.sell('t99');
  await assert.rejects(world.google.verifier('app.mistyped').verify(receipt), /Check the package name/);
});

test('a pause of three months is followed to its end, and a mended card counts from the next round', async () => {
  const { account, resource } = await subscriber();
  const autoResumeTime = new Date(world.now() + 120 * DAY_MS).toISOString();
  const resume = () =>
    Object.assign(resource, {
      subscriptionState: 'SUBSCRIPTION_STATE_ACTIVE',
      lineItems: [world.google.item('t999')],
    });
  Object.assign(resource, {
    subscriptionState: 'SUBSCRIPTION_STATE_PAUSED',
    pausedStateContext: { autoResumeTime },
  });
  for (const days of [31, 65, 23.99]) await world.pass(days);
  assert.equal(await world.planOf(account), 'lapsed');
  resume();
  await world.pass(0.01);
  assert.equal(await world.planOf(account), 't999 renewing');

  resource.subscriptionState = 'SUBSCRIPTION_STATE_ON_HOLD';
  await world.pass(35);
  assert.equal(await world.planOf(account), 'lapsed');
  resume();
  await world.pass(0);
  assert.equal(await world.planOf(account), 't999 renewing');
});

test('beside a grant, each tier is reported with its own date', async () => {
  const { account, resource } = await subscriber('t999');
  const purchase = { subscriptionExpiresAt: resource.lineItems[0].expiryTime, willRenew: true };
  async function planWithGrant(tier: PaidTier, end: string) {
    const { pool } = world.server.context;
    await setGrant(pool, account.email, { tier, expiresAt: Date.parse(end) }, world.now());
    const {
      id: _id,
      email: _email,
      createdAt: _createdAt,
      ...plan
    } = (await account.api.get('/changes')).body.profile;
    return plan;
  }
  const [soon, late] = [5, 400].map((days) => new Date(world.now() + days * DAY_MS).toISOString());
  for (const at of [soon!, late!]) {
    assert.deepEqual(await planWithGrant('t99', at), { tier: 't999', ...purchase });
    assert.deepEqual(await planWithGrant('t999', at), { tier: 't999', ...purchase });
    assert.deepEqual(await planWithGrant('t9999', at), {
      tier: 't9999',
      ...purchase,
      tierChange: { tier: 't999', at },
    });
  }
});
