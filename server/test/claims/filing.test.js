import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTestApp } from '../helpers/app.js';
import {
  checkPurchase,
  createClaimScenario,
  fileClaim,
} from '../helpers/claims.js';
import { importPurchase } from '../helpers/feeds.js';
import { requestJson, sendRequest } from '../helpers/requests.js';

const app = await createTestApp();

async function listClaims(user) {
  const page = await requestJson(app, user, 'GET /donation-claims');
  return page.items;
}

test('lists a filed claim as open, with its note', async () => {
  const scenario = await createClaimScenario(app);

  await fileClaim(app, scenario, { note: ' Paid at the counter ' });

  const [claim] = await listClaims(scenario.user);
  assert.equal(claim.status, 'open');
  assert.equal(claim.note, 'Paid at the counter');
});

test("lists none of another user's claims", async () => {
  await fileClaim(app, await createClaimScenario(app));
  const { user } = await createClaimScenario(app);

  assert.deepEqual(await listClaims(user), []);
});

test('refuses a claim for a purchase that counted', async () => {
  const { user, merchant, card, body } = await createClaimScenario(app);
  await importPurchase(app, merchant, { card });

  const response = await sendRequest(app, user, 'POST /donation-claims', body);

  assert.equal(response.statusCode, 409);
  assert.equal(response.json().code, 'claim_not_needed');
});

test('names the existing claim in a later check', async () => {
  const scenario = await createClaimScenario(app);
  const claim = await fileClaim(app, scenario);

  const check = await checkPurchase(app, scenario);

  assert.equal(check.claimId, claim.id);
  assert.equal(check.isClaimable, false);
});

test('stores one claim for concurrent requests about one purchase', async () => {
  const { user, body } = await createClaimScenario(app);

  const responses = await Promise.all(
    [1, 2, 3].map(() => sendRequest(app, user, 'POST /donation-claims', body)),
  );

  assert.deepEqual(
    responses.map(response => response.statusCode).sort(),
    [201, 409, 409],
  );
});

test('allows 10 open claims under concurrent requests', async () => {
  const { user, body } = await createClaimScenario(app);

  await Promise.all(
    Array.from({ length: 15 }, (value, index) =>
      sendRequest(app, user, 'POST /donation-claims', {
        ...body,
        amountCents: 1000 + index,
      }),
    ),
  );

  assert.equal((await listClaims(user)).length, 10);
});
