import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTestApp } from '../helpers/app.js';
import { createFeedScenario } from '../helpers/factories.js';
import {
  buildPurchase,
  buildRefund,
  importTransactions,
  sendVoidRequest,
} from '../helpers/feeds.js';
import { getCharityTotals, listLedgerCents } from '../helpers/ledger.js';

const app = await createTestApp();

async function createPurchaseScenario() {
  const { merchant, card, charity } = await createFeedScenario(app);
  return { merchant, charity, purchase: buildPurchase(app, { card }) };
}

test('voiding offsets what remains of each donation', async () => {
  const { merchant, purchase } = await createPurchaseScenario();
  const report = await importTransactions(app, merchant, [
    { ...purchase, refundedCents: 1000 },
  ]);

  await sendVoidRequest(app, report);

  assert.deepEqual(await listLedgerCents(app, merchant), [120, -30, -90]);
});

test('concurrent voids of one import offset it once', async () => {
  const { merchant, purchase } = await createPurchaseScenario();
  const report = await importTransactions(app, merchant, [purchase]);

  await Promise.all([
    sendVoidRequest(app, report),
    sendVoidRequest(app, report),
  ]);

  assert.deepEqual(await listLedgerCents(app, merchant), [120, -120]);
});

test('voiding frees the feedRef for a corrected row', async () => {
  const { merchant, charity, purchase } = await createPurchaseScenario();
  await sendVoidRequest(
    app,
    await importTransactions(app, merchant, [purchase]),
  );

  await importTransactions(app, merchant, [{ ...purchase, amountCents: 1000 }]);

  assert.equal((await getCharityTotals(app, charity)).totalCents, 30);
});

test('voiding withdraws a refund whose purchase has not arrived', async () => {
  const { merchant, purchase } = await createPurchaseScenario();
  const refund = buildRefund(app, purchase);
  await sendVoidRequest(app, await importTransactions(app, merchant, [refund]));

  await importTransactions(app, merchant, [purchase]);

  assert.deepEqual(await listLedgerCents(app, merchant), [120]);
});

test('refuses to void an import that refunded an earlier purchase', async () => {
  const { merchant, purchase } = await createPurchaseScenario();
  await importTransactions(app, merchant, [purchase]);
  const report = await importTransactions(app, merchant, [
    { ...purchase, refundedCents: 1000 },
  ]);

  const response = await sendVoidRequest(app, report);

  assert.equal(response.statusCode, 409);
  assert.equal(response.json().code, 'import_has_applied_refunds');
});

test('refuses to void an import whose refund a later purchase has used', async () => {
  const { merchant, purchase } = await createPurchaseScenario();
  const report = await importTransactions(app, merchant, [
    buildRefund(app, purchase),
  ]);
  await importTransactions(app, merchant, [purchase]);

  const response = await sendVoidRequest(app, report);

  assert.equal(response.statusCode, 409);
});

test('the database refuses to change a ledger entry', async () => {
  await assert.rejects(
    app.pool.query('UPDATE ledger_entries SET amount_cents = 1'),
    { message: 'ledger_entries is append-only: UPDATE is not allowed' },
  );
});
