import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { DAY_MS } from '@rowlark/core';
import { UnsecuredJWT } from 'jose';
import { createSigner } from '../support/stores/certificates';
import { startStoreWorld, type StoreWorld } from '../support/stores';

let world: StoreWorld;
before(async () => void (world = await startStoreWorld()));
after(() => world.close());

async function subscriber() {
  const account = await world.server.createAccount('none');
  const bought = await world.apple.sell('t999', account.id);
  assert.equal(await world.offer(account, 'appStore', bought), 't999');
  const notify = async (type: string) =>
    assert.equal(await world.notify(await world.apple.notification(type, bought.transaction)), 200);
  return { account, bought, notify };
}

test("a purchase gives its tier until the store's expiry, in production and in the sandbox", async () => {
  for (const environment of ['Production', 'Sandbox']) {
    const account = await world.server.createAccount('none');
    const { receipt, transaction } = await world.apple.sell('t99', account.id.toUpperCase(), { environment });
    const { body } = await account.api.post('/subscription/verify', { store: 'appStore', receipt });
    assert.deepEqual(body, {
      tier: 't99',
      expiresAt: new Date(transaction.expiresDate).toISOString(),
      willRenew: true,
      store: 'appStore',
    });
    assert.equal((await account.api.post('/classes', { name: 'Books' })).status, 201);
  }
});

test('what Apple did not sign for this app and its products grants nothing', async () => {
  const account = await world.server.createAccount('none');
  const sell = (fields: object) => world.apple.sell('t9999', account.id, fields);
  const { transaction, receipt } = await sell({});
  const [header, , signature] = receipt.split('.');
  const forgeries = [
    { receipt: 'not-a-receipt' },
    { receipt: await createSigner().sign(transaction) },
    { receipt: new UnsecuredJWT(transaction).encode() },
    {
      receipt: [header, Buffer.from(JSON.stringify(transaction)).toString('base64url'), signature].join('.'),
    },
    await sell({ bundleId: 'app.other' }),
    await sell({ productId: 'app.rowlark.tip' }),
    await sell({ originalTransactionId: '1' }),
    await sell({ environment: 'Xcode' }),
    await sell({ environment: 'LocalTesting' }),
  ];
  for (const forgery of forgeries)
    assert.equal(await world.offer(account, 'appStore', forgery), '422 invalidReceipt');
  assert.equal(await world.planOf(account), 'none');
});

test('a renewal is picked up even when no notification arrives', async () => {
  const { account, bought } = await subscriber();
  bought.transaction.expiresDate += 30 * DAY_MS;
  await world.pass(45);
  assert.equal(
    Date.parse((await account.api.get('/subscription')).body.expiresAt),
    bought.transaction.expiresDate,
  );
});

test('a failed payment keeps the plan through the grace period and no longer', async () => {
  const { account, bought } = await subscriber();
  bought.status = 4;
  bought.renewal.gracePeriodExpiresDate = bought.transaction.expiresDate + 16 * DAY_MS;
  await world.pass(45);
  assert.equal(await world.planOf(account), 't999 renewing');
  bought.status = 3;
  await world.pass(2);
  assert.equal((await account.api.post('/classes', { name: 'Books' })).status, 402);
});

test('a change of tier, a cancellation and the expiry each follow their notification', async () => {
  const { account, bought, notify } = await subscriber();
  bought.transaction.productId = 'app.rowlark.t9999';
  await notify('DID_CHANGE_RENEWAL_PREF');
  assert.equal(await world.planOf(account), 't9999 renewing');
  bought.renewal.autoRenewStatus = 0;
  await notify('DID_CHANGE_RENEWAL_STATUS');
  assert.equal(await world.planOf(account), 't9999 ending');
  bought.status = 2;
  await notify('EXPIRED');
  assert.equal(await world.planOf(account), 'lapsed');
});

test('a refund ends the plan, and neither the old receipt nor a late notification revives it', async () => {
  const { account, bought, notify } = await subscriber();
  const late = await world.apple.notification('DID_RENEW', bought.transaction);
  bought.status = 5;
  bought.transaction.revocationDate = world.now();
  await notify('REFUND');
  assert.equal(await world.planOf(account), 'lapsed');
  assert.equal(await world.notify(late), 200);
  assert.equal(await world.offer(account, 'appStore', bought), '422 purchaseEnded');
  assert.equal(await world.planOf(account), 'lapsed');
});

test('a revoked or upgraded transaction grants nothing, whatever its status', async () => {
  const account = await world.server.createAccount('none');
  for (const fields of [{ isUpgraded: true }, { revocationDate: world.now() }])
    assert.equal(
      await world.offer(account, 'appStore', await world.apple.sell('t99', account.id, fields)),
      '422 purchaseEnded',
    );
});

test('a notification delivers a purchase that the app never reported, and a forged one is refused', async () => {
  const account = await world.server.createAccount('none');
  const { transaction } = await world.apple.sell('t99', account.id, { environment: 'Sandbox' });
  assert.equal(
    await world.notify({ signedPayload: await createSigner().sign({ notificationType: 'SUBSCRIBED' }) }),
    422,
  );
  assert.equal(await world.notify(await world.apple.notification('TEST')), 200);
  assert.equal(await world.notify(await world.apple.notification('SUBSCRIBED', transaction)), 200);
  assert.equal(await world.planOf(account), 't99 renewing');
});

test("a second account gets a purchase only once its buyer's account is deleted", async () => {
  const [buyer, other] = [await world.server.createAccount('none'), await world.server.createAccount('none')];
  const bought = await world.apple.sell('t999', buyer.id);
  assert.equal(await world.offer(other, 'appStore', bought), '409 otherAccount');
  assert.deepEqual([await world.planOf(buyer), await world.planOf(other)], ['t999 renewing', 'none']);
  await buyer.api.delete('/account');
  assert.equal(await world.offer(other, 'appStore', bought), 't999');
});

test('of several accounts that offer an unnamed purchase at once, one gets it', async () => {
  const bought = await world.apple.sell('t99');
  const accounts = await Promise.all([1, 2, 3, 4].map(() => world.server.createAccount('none')));
  await Promise.all(accounts.map((account) => world.offer(account, 'appStore', bought)));
  assert.deepEqual((await Promise.all(accounts.map(world.planOf))).sort(), [
    'none',
    'none',
    'none',
    't99 renewing',
  ]);
});

test('a subscription bought again under another account moves there', async () => {
  const { account: first, bought } = await subscriber();
  const second = await world.server.createAccount('none');
  bought.transaction.appAccountToken = second.id;
  assert.equal(await world.offer(second, 'appStore', bought), 't999');
  assert.equal(await world.planOf(first), 'none');
});

test('an outage is a 503, and not a lapse', async () => {
  const { account, bought } = await subscriber();
  world.apple.state.isDown = true;
  assert.equal(await world.offer(account, 'appStore', bought), '503 storeUnavailable');
  await world.pass(32);
  assert.equal(await world.planOf(account), 't999 renewing');
  world.apple.state.isDown = false;
  bought.status = 2;
  await world.pass(0.01);
  assert.equal(await world.planOf(account), 'lapsed');
});

test('a paid receipt is never called invalid for a certificate check that fails or a wrong root file', async (t) => {
  const { apple, server } = world;
  const [healthy, { signer }] = [apple.verifier(), apple.state];
  t.after(() => {
    apple.state.signer = signer;
    server.context.stores.appStore = healthy;
  });
  apple.state.signer = createSigner(apple.failingOcspUrl);
  const rootCertificates = [apple.state.signer.root];

  for (const environment of ['Production', 'Sandbox']) {
    const account = await server.createAccount('none');
    const bought = await apple.sell('t99', account.id, { environment });
    const offerWith = (settings: Parameters<typeof apple.verifier>[0]) => {
      server.context.stores.appStore = apple.verifier(settings);
      return world.offer(account, 'appStore', bought);
    };
    // A 200 that is no OCSP response stands for a responder that says "try later", or a proxy's page.
    for (const status of [503, 200]) {
      apple.state.ocspStatus = status;
      assert.equal(await offerWith({ rootCertificates, checksRevocation: true }), '503 storeUnavailable');
    }
    assert.equal(await offerWith({ rootCertificates: [createSigner().root] }), '503 storeUnavailable');
    assert.equal(await offerWith({ rootCertificates, bundleId: 'app.mistyped' }), '503 storeUnavailable');
    assert.equal(await offerWith({ rootCertificates }), 't99');
  }
});

test("wrong root certificates are the server's fault, and do not disown a known purchase", async () => {
  const { transaction } = await world.apple.sell('t99');
  const verifier = world.apple.verifier({ rootCertificates: [createSigner().root] });
  await assert.rejects(
    verifier.refresh(`Production:${transaction.originalTransactionId}`),
    /root certificates/,
  );
});
