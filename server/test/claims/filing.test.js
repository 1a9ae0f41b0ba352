import assert from 'node:assert/strict';
import { test } from 'node:test';
import times from 'lodash-es/times.js';
import { createTestApp } from '../helpers/app.js';
import {
  checkPurchase,
  createClaimScenario,
  fileClaim,
} from '../helpers/claims.js';
import { importPurchase } from '../helpers/feeds.js';
import {
  getSortedStatusCodes,
  listItems,
  sendRequest,
} from '../helpers/requests.js';

const app = await createTestApp();

function listClaims(user) {
  return listItems(app, user, '/donation-claims');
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

  assert.deepEqual(getSortedStatusCodes(responses), [201, 409, 409]);
});

test('allows 10 open claims under concurrent requests', async () => {
  const { user, body } = await createClaimScenario(app);

  await Promise.all(
    times(15, index =>
      sendRequest(app, user, 'POST /donation-claims', {
        ...body,
        amountCents: 1000 + index,
      }),
    ),
  );

  assert.equal((await listClaims(user)).length, 10);
});
