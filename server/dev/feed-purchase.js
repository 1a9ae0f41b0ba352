import { randomUUID } from 'node:crypto';
import { formatCents } from '../src/lib/amounts.js';
import { runCommand } from '../src/lib/command.js';
import { createPool, queryRow } from '../src/lib/database.js';
import { DATABASE_URL } from './environment.js';
import { ADMIN_TOKEN, DEMO_SUPPORTER } from './test-logins.js';

const API_URL = `http://127.0.0.1:${process.env.PORT ?? 3000}`;
const AMOUNT_CENTS = 4000;

async function findCardAndMerchant(email) {
  const pool = createPool({ databaseUrl: DATABASE_URL });
  const row = await queryRow(
    pool,
    `SELECT cards.fingerprint, merchants.id AS merchant_id, merchants.name AS merchant_name
     FROM users
     JOIN cards ON cards.user_id = users.id AND cards.status = 'active'
     JOIN merchants ON merchants.status = 'active'
     WHERE lower(users.email) = lower($1)
     ORDER BY cards.id, merchants.id
     LIMIT 1`,
    [email],
  );
  await pool.end();
  if (!row) {
    throw new Error(`email "${email}" has no account with an active card`);
  }
  return row;
}

async function postPurchase({ merchantId, fingerprint }) {
  const purchase = {
    feedRef: `dev_${randomUUID()}`,
    cardFingerprint: fingerprint,
    amountCents: AMOUNT_CENTS,
    currency: 'USD',
    occurredAt: new Date().toISOString(),
  };
  const response = await fetch(`${API_URL}/feeds/${merchantId}/transactions`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${ADMIN_TOKEN}`,
      'content-type': 'application/json',
    },
    body: JSON.stringify({ transactions: [purchase] }),
  });
  const body = await response.json();
  if (body.donationCount !== 1) {
    throw new Error(`The feed made no donation: ${JSON.stringify(body)}`);
  }
  return body;
}

await runCommand(async () => {
  const [email = DEMO_SUPPORTER.email] = process.argv.slice(2);
  await fetch(`${API_URL}/health`).catch(() => {
    throw new Error(`No server at ${API_URL}. Start it with "npm run dev".`);
  });
  const target = await findCardAndMerchant(email);
  const report = await postPurchase(target);
  console.log(
    `${email} spent ${formatCents(AMOUNT_CENTS)} at ${target.merchantName} and raised ${formatCents(report.donationCents)}`,
  );
});
