import { getLocalDate } from '../../src/lib/dates.js';
import { createFeedScenario } from './factories.js';
import { requestJson } from './requests.js';

/** A feed scenario whose card was linked yesterday, with the claim `body` of a 40.00 purchase today. */
export async function createClaimScenario(app, options) {
  const scenario = await createFeedScenario(app, options);
  app.clock.advance({ days: 1 });
  return { ...scenario, body: buildClaimBody(app, scenario) };
}

export function buildClaimBody(app, { merchant, card }) {
  return {
    merchantId: merchant.id,
    cardId: card.id,
    purchaseDate: getLocalDate(app.clock.now(), merchant.timeZone),
    amountCents: 4000,
  };
}

export function checkPurchase(app, { user, body }, fields) {
  return requestJson(app, user, 'POST /donation-claims/check', {
    ...body,
    ...fields,
  });
}

export function fileClaim(app, { user, body }, fields) {
  return requestJson(app, user, 'POST /donation-claims', {
    ...body,
    ...fields,
  });
}
