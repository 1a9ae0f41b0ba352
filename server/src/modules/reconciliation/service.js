import { queryRows, runInTransaction } from '../../lib/database.js';
import { CHARITY_SIDE, getTotalBalance, MERCHANT_SIDE } from './balances.js';
import { INVARIANTS } from './invariants.js';

const MAX_SAMPLE_ID_COUNT = 20;

/** Reads one snapshot, so that a concurrent write cannot look like an imbalance. */
export function getReconciliation({ pool }) {
  return runInTransaction(
    pool,
    async client => {
      const violations = await listViolations(client);
      return {
        isBalanced: violations.length === 0,
        ...(await getTotalBalance(client, MERCHANT_SIDE)),
        ...(await getTotalBalance(client, CHARITY_SIDE)),
        violations,
      };
    },
    { isolationLevel: 'REPEATABLE READ' },
  );
}

async function listViolations(client) {
  const violations = [];
  for (const { sql, ...invariant } of INVARIANTS) {
    const rows = await queryRows(
      client,
      `WITH violations AS MATERIALIZED (${sql})
       SELECT id, count(*) OVER () AS row_count FROM violations ORDER BY id LIMIT $1`,
      [MAX_SAMPLE_ID_COUNT],
    );
    if (rows.length > 0) {
      const sampleIds = rows.map(row => row.id);
      violations.push({ ...invariant, rowCount: rows[0].rowCount, sampleIds });
    }
  }
  return violations;
}
