import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import pick from 'lodash-es/pick.js';
import sortBy from 'lodash-es/sortBy.js';
import { createTestApp } from '../helpers/app.js';
import { getCharity, updateCharity } from '../helpers/charities.js';
import { listDonations } from '../helpers/donations.js';
import { importTransactions, sendVoidRequest } from '../helpers/feeds.js';
import { MoneyFlowModel } from '../helpers/money-flow-model.js';
import {
  getReconciliation,
  payBatch,
  paySettlement,
  sendBatchRequest,
  sendSettlementRequest,
} from '../helpers/money-flow.js';
import {
  buildRandomRow,
  createParties,
  purchasesArbitrary,
  rowArbitrary,
} from '../helpers/random-feeds.js';
import { ADMIN, requestJson } from '../helpers/requests.js';

const app = await createTestApp();

const selectItem = (items, index) => items[index % items.length];
const selectRecentItem = (items, index) => selectItem(items.slice(-2), index);

/** Each applies one step to the server and to the model, and compares the outcomes. */
const COMMANDS = {
  async uploadFeed(state, { index, rows }) {
    const merchant = selectItem(state.merchants, index);
    const builtRows = rows.map(row =>
      buildRandomRow({ ...state, merchant }, row),
    );
    const feedRows = builtRows.map(({ feedRow }) => feedRow);
    const { importId } = await importTransactions(app, merchant, feedRows);
    state.importIds.push(importId);
    state.model.importRows({
      importId,
      merchantId: merchant.id,
      rows: builtRows.map(({ feedRow, facts }) => ({ ...feedRow, ...facts })),
    });
  },

  async voidImport({ model, importIds }, { index }) {
    const importId = selectItem(importIds, index);
    if (importId) {
      const response = await sendVoidRequest(app, { importId });
      assert.equal(response.statusCode, model.voidImport(importId) ? 200 : 409);
    }
  },

  async issueSettlement({ model, merchants }, { index }) {
    const merchant = selectItem(merchants, index);
    const response = await sendSettlementRequest(app, merchant);
    const expected = model.issueSettlement(merchant.id);
    assert.equal(response.statusCode, expected ? 201 : 409);
    if (expected) {
      assert.equal(response.json().totalCents, expected.totalCents);
      expected.id = response.json().id;
    }
  },

  async paySettlement({ model }, { index }) {
    const settlement = selectRecentItem(model.settlements, index);
    if (settlement) {
      await paySettlement(app, settlement);
      settlement.isPaid = true;
    }
  },

  async collectBalances(state) {
    for (const index of [0, 1]) {
      await COMMANDS.issueSettlement(state, { index });
      await COMMANDS.paySettlement(state, { index: 1 });
    }
  },

  async issueBatch({ model, supporters, batches }) {
    const response = await sendBatchRequest(app);
    const payouts = supporters
      .filter(({ charity }) => charity.active)
      .flatMap(({ charity }) => model.issuePayout(charity.id) ?? []);
    assert.equal(response.statusCode, payouts.length > 0 ? 201 : 409);
    if (payouts.length > 0) {
      const batch = response.json();
      assertSameRows(batch.payouts, payouts, ['charityId', 'totalCents']);
      batches.push({ id: batch.id, payouts });
    }
  },

  async payBatch({ batches }, { index }) {
    const batch = selectRecentItem(batches, index);
    if (batch) {
      await payBatch(app, batch);
      batch.payouts.forEach(payout => Object.assign(payout, { isPaid: true }));
    }
  },

  async toggleCharity({ supporters: [{ charity }] }) {
    charity.active = !charity.active;
    await updateCharity(app, charity, { active: charity.active });
  },
};

const stepsArbitrary = fc.array(
  fc.record({
    command: fc.constantFrom(
      ...Object.keys(COMMANDS),
      // Listed again to make them likelier, so that refunds follow payouts.
      ...['uploadFeed', 'uploadFeed', 'uploadFeed', 'issueBatch'],
    ),
    index: fc.nat(59),
    rows: fc.array(rowArbitrary, { minLength: 1, maxLength: 4 }),
  }),
  { maxLength: 80, size: 'max' },
);

function assertSameRows(actualRows, expectedRows, keys) {
  const normalizeRows = rows => sortBy(rows, keys).map(row => pick(row, keys));
  assert.deepEqual(normalizeRows(actualRows), normalizeRows(expectedRows));
}

async function assertBalance(query, expected) {
  const route = `GET /admin/reconciliation/${query}`;
  const { items } = await requestJson(app, ADMIN, route);
  for (const [key, cents] of Object.entries(expected)) {
    assert.deepEqual({ [key]: items[0]?.[key] ?? 0 }, { [key]: cents });
  }
}

async function assertSameBalances({ model, merchants, supporters }) {
  for (const { id } of merchants) {
    const expected = model.getMerchantBalance(id);
    await assertBalance(`merchants?merchantId=${id}`, expected);
  }
  for (const { user, charity } of supporters) {
    const expected = model.getCharityBalance(charity.id);
    await assertBalance(`charities?charityId=${charity.id}`, expected);
    const { totalCents } = await getCharity(app, charity);
    assert.equal(totalCents, expected.recordedCents);
    assertSameRows(
      await listDonations(app, user, { limit: 100 }),
      model.listDonationStates(charity.id),
      ['status', 'netDonationCents'],
    );
  }
  assert.deepEqual((await getReconciliation(app)).violations, []);
}

test('agrees with the model to the cent after any sequence of operations', async () => {
  const runSteps = async (purchases, steps) => {
    // A batch covers every charity, so each sequence starts with nothing payable.
    await sendBatchRequest(app);
    const state = {
      ...(await createParties(app)),
      purchases,
      model: new MoneyFlowModel(),
      importIds: [],
      batches: [],
    };
    for (const step of steps) {
      await COMMANDS[step.command](state, step);
    }
    await assertSameBalances(state);
  };

  await fc.assert(
    fc.asyncProperty(purchasesArbitrary, stepsArbitrary, runSteps),
    { seed: 4, numRuns: 25, unbiased: true },
  );
});
