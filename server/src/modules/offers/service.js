import { insertRow, runInTransaction, updateRow } from '../../lib/database.js';
import { getLocalDate } from '../../lib/dates.js';
import { InvalidRequestError } from '../../lib/errors.js';
import { getMerchant } from '../merchants/repository.js';
import { announceOffer } from '../notifications/service.js';
import { lockOffer } from './repository.js';

export function createOffer({ pool, clock }, fields) {
  return runInTransaction(pool, async client => {
    const { timeZone } = await getMerchant(client, fields.merchantId);
    const now = clock.now();
    const startsOn = fields.startsOn ?? getLocalDate(now, timeZone);
    assertDateOrder({ startsOn, endsOn: fields.endsOn });
    const offer = await insertRow(client, 'offers', {
      ...fields,
      startsOn,
      createdAt: now,
    });
    await announceOffer(client, { offerId: offer.id });
    return offer;
  });
}

export function updateOffer({ pool }, { offerId, fields }) {
  return runInTransaction(pool, async client => {
    const existing = await lockOffer(client, offerId);
    assertDateOrder({ ...existing, ...fields });
    const offer = await updateRow(client, 'offers', offerId, fields);
    await announceOffer(client, { offerId: offer.id });
    return offer;
  });
}

function assertDateOrder({ startsOn, endsOn }) {
  if (endsOn && endsOn < startsOn) {
    throw new InvalidRequestError(
      `endsOn must not be before startsOn, ${startsOn}, received ${endsOn}`,
    );
  }
}
