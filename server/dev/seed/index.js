import { DateTime } from 'luxon';
import { queryRow, runInTransaction } from '../../src/lib/database.js';
import { acquireLock } from '../../src/lib/locks.js';
import { hashToken } from '../../src/lib/tokens.js';
import { insertAdminToken } from '../../src/modules/admins/repository.js';
import { createCharity } from '../../src/modules/charities/admin-service.js';
import { fileClaim } from '../../src/modules/claims/service.js';
import { followMerchant } from '../../src/modules/follows/service.js';
import { createMerchant } from '../../src/modules/merchants/service.js';
import { getDatabaseName } from '../databases.js';
import { createManualClock } from '../manual-clock.js';
import { ADMIN_TOKEN } from '../test-logins.js';
import { DEMO_CHARITIES } from './charities.js';
import { replayHistory } from './history.js';
import { DEMO_MERCHANTS } from './merchants.js';
import { createPromotions } from './promotions.js';
import { createDemoSupporter, createOtherSupporters } from './supporters.js';

const HISTORY_MONTH_COUNT = 13;
const FOLLOWED_MERCHANT_INDEXES = [0, 1, 2, 5];
const EMAILED_STATEMENT_COUNT = 6;

/** Fills an empty database with the demo data. The admin token is stored last, and marks completion. */
export function seedDatabaseOnce(dependencies) {
  return runInTransaction(dependencies.pool, async client => {
    await acquireLock(client, 'seed');
    const { isSeeded, hasData } = await queryRow(
      client,
      `SELECT EXISTS (SELECT FROM admin_tokens WHERE token_hash = $1) AS is_seeded,
         EXISTS (SELECT FROM charities) AS has_data`,
      [hashToken(ADMIN_TOKEN)],
    );
    if (isSeeded) {
      return;
    }
    if (hasData) {
      throw new Error(
        `The database "${getDatabaseName(dependencies.config.databaseUrl)}" holds other data or an interrupted seed. Drop it, or set DATABASE_URL to a new one.`,
      );
    }
    const now = dependencies.clock.now();
    await seedDemoData(dependencies, now);
    await insertAdminToken(client, {
      name: 'Development',
      token: ADMIN_TOKEN,
      now,
    });
  });
}

async function seedDemoData(serverDependencies, now) {
  const today = DateTime.fromJSDate(now, { zone: 'America/New_York' });
  const startTime = today
    .startOf('month')
    .minus({ months: HISTORY_MONTH_COUNT });
  const dependencies = {
    ...serverDependencies,
    clock: createManualClock(startTime),
  };

  const charities = await createEach(
    dependencies,
    createCharity,
    DEMO_CHARITIES,
  );
  const merchants = await createEach(
    dependencies,
    createMerchant,
    DEMO_MERCHANTS,
  );
  const supporter = await createDemoSupporter(dependencies, {
    charities: charities.slice(0, 4),
    today,
  });
  const otherCards = await createOtherSupporters(dependencies, { charities });
  const demo = {
    startTime,
    today,
    charities,
    merchants,
    supporter,
    otherCards,
  };
  await replayHistory(dependencies, demo);
  await discardPastMessages(dependencies.pool, supporter);
  await setCharityGoals(dependencies.pool, today.year);

  dependencies.clock.setTime(now);
  for (const index of FOLLOWED_MERCHANT_INDEXES) {
    await followMerchant(dependencies, {
      userId: supporter.userId,
      merchantId: merchants[index].id,
    });
  }
  await createPromotions(dependencies, demo);
  await fileClaim(dependencies, {
    userId: supporter.userId,
    cardId: supporter.cards[0].id,
    merchantId: merchants[2].id,
    purchaseDate: today.minus({ days: 2 }).toISODate(),
    amountCents: 7525,
    note: 'I may have paid with my phone.',
  });
}

/** Creates one entity at a time, so that ids follow the order of `fieldSets`. */
async function createEach(dependencies, createEntity, fieldSets) {
  const entities = [];
  for (const fields of fieldSets) {
    entities.push(await createEntity(dependencies, fields));
  }
  return entities;
}

/** Leaves the latest statements queued and the latest notification unread. */
async function discardPastMessages(pool, { userId }) {
  await pool.query(
    `SELECT graphile_worker.complete_jobs(ARRAY(
       SELECT id FROM graphile_worker.jobs
       ORDER BY task_identifier = 'sendStatementEmail' DESC, id DESC OFFSET $1
     ))`,
    [EMAILED_STATEMENT_COUNT],
  );
  await pool.query(
    `UPDATE notifications SET is_read = true
     WHERE id < (SELECT max(id) FROM notifications WHERE user_id = $1)`,
    [userId],
  );
}

/** Sets each goal to a round amount that the year's total has about 70% reached. */
async function setCharityGoals(pool, year) {
  await pool.query(
    `UPDATE charities SET goal_cents = ceil(total_cents / 0.75 / 2500) * 2500
     FROM charity_year_totals WHERE charity_id = id AND year = $1`,
    [year],
  );
}
