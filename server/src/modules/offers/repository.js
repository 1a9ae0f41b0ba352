import { getEntity, listNewestFirst } from '../../lib/entities.js';

export function getOffer(db, offerId) {
  return getEntity(db, 'Offer', 'SELECT * FROM offers WHERE id = $1', offerId);
}

export function lockOffer(client, offerId) {
  const statement = 'SELECT * FROM offers WHERE id = $1 FOR NO KEY UPDATE';
  return getEntity(client, 'Offer', statement, offerId);
}

export function listOffers(db, { merchantId, ...page }) {
  return listNewestFirst(
    db,
    'SELECT * FROM offers WHERE $1::bigint IS NULL OR merchant_id = $1',
    [merchantId],
    page,
  );
}
