import { queryRow, queryRows } from '../../lib/database.js';
import { NotFoundError } from '../../lib/errors.js';
import { buildPage, decodeCursor } from '../../lib/pagination.js';

/** Returns the offer `offerId`, or throws a 404. */
export async function getOffer(db, offerId) {
  const offer = await queryRow(db, 'SELECT * FROM offers WHERE id = $1', [
    offerId,
  ]);
  if (!offer) {
    throw new NotFoundError('Offer', offerId);
  }
  return offer;
}

export async function lockOffer(client, offerId) {
  await client.query('SELECT FROM offers WHERE id = $1 FOR NO KEY UPDATE', [
    offerId,
  ]);
}

export async function listOffers(db, { merchantId, cursor, limit }) {
  const [beforeId] = decodeCursor(cursor);
  const rows = await queryRows(
    db,
    `SELECT * FROM offers
     WHERE ($1::bigint IS NULL OR id < $1) AND ($2::bigint IS NULL OR merchant_id = $2)
     ORDER BY id DESC
     LIMIT $3`,
    [beforeId, merchantId, limit + 1],
  );
  return buildPage(rows, limit);
}
