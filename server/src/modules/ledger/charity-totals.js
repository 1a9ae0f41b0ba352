import { extractColumns } from '../../lib/database.js';

/**
 * Collects one transaction's changes to the charities' yearly totals. Imports
 * of different merchants share these rows, so `saveTotals` runs once, last and
 * in key order: the row locks are brief and cannot deadlock.
 */
export function createCharityTotals() {
  const differences = new Map();

  return {
    addDifference({ userId, charityId, localDate }, cents, donationCount) {
      const year = localDate.slice(0, 4);
      const key = `${userId}:${charityId}:${year}`;
      const difference = differences.get(key);
      if (difference) {
        difference.cents += cents;
        difference.donationCount += donationCount;
      } else {
        differences.set(key, { userId, charityId, year, cents, donationCount });
      }
    },

    async saveTotals(client) {
      if (differences.size > 0) {
        await applyDifferences(client, [...differences.values()]);
      }
    },
  };
}

function applyDifferences(client, differences) {
  return client.query(
    `WITH difference AS (
       SELECT * FROM unnest($1::bigint[], $2::bigint[], $3::int[], $4::bigint[], $5::int[])
         AS input (user_id, charity_id, year, cents, donation_count)
     ), supporter AS (
       INSERT INTO charity_year_supporters AS stored (user_id, charity_id, year, donation_count)
       SELECT user_id, charity_id, year, donation_count FROM difference
       WHERE user_id IS NOT NULL AND donation_count <> 0
       ORDER BY user_id, charity_id, year
       ON CONFLICT (user_id, charity_id, year) DO UPDATE
         SET donation_count = stored.donation_count + excluded.donation_count
       RETURNING user_id, charity_id, year, donation_count AS new_count
     )
     INSERT INTO charity_year_totals AS stored
       (charity_id, year, total_cents, donation_count, supporter_count)
     SELECT charity_id, year, sum(cents), sum(donation_count),
       -- Supporters whose count rose from 0, less those whose count fell to 0.
       count(*) FILTER (WHERE new_count = donation_count) - count(*) FILTER (WHERE new_count = 0)
     FROM difference LEFT JOIN supporter USING (user_id, charity_id, year)
     GROUP BY charity_id, year
     ORDER BY charity_id, year
     ON CONFLICT (charity_id, year) DO UPDATE SET
       total_cents = stored.total_cents + excluded.total_cents,
       donation_count = stored.donation_count + excluded.donation_count,
       supporter_count = stored.supporter_count + excluded.supporter_count`,
    extractColumns(differences, [
      'userId',
      'charityId',
      'year',
      'cents',
      'donationCount',
    ]),
  );
}
