/** Waits for the advisory lock `lockName` and holds it until the transaction ends. */
export async function acquireLock(client, lockName) {
  await client.query('SELECT pg_advisory_xact_lock(hashtextextended($1, 0))', [
    lockName,
  ]);
}

/** Serializes one merchant's imports, voids, settlements and event changes. */
export function lockMerchant(client, merchantId) {
  return acquireLock(client, `merchant:${merchantId}`);
}
