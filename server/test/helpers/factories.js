import { randomUUID } from 'node:crypto';
import { insertRow, updateRow } from '../../src/lib/database.js';
import { generateToken, hashToken } from '../../src/lib/tokens.js';

let sequenceNumber = 0;

/** Inserts a row and returns it with a string id, as the API would. */
async function insertEntity(app, table, fields) {
  const row = await insertRow(app.pool, table, {
    createdAt: app.clock.now(),
    ...fields,
  });
  return { ...row, id: String(row.id) };
}

export function createCharity(app, fields) {
  sequenceNumber += 1;
  return insertEntity(app, 'charities', {
    name: `Charity ${sequenceNumber}`,
    taxId: String(990000000 + sequenceNumber),
    city: 'New York',
    ...fields,
  });
}

/** A 3% food merchant in Manhattan, unless `fields` say otherwise. */
export function createMerchant(app, fields) {
  sequenceNumber += 1;
  return insertEntity(app, 'merchants', {
    name: `Merchant ${sequenceNumber}`,
    category: 'food',
    address: '1 Test Street, New York',
    lat: 40.73,
    lng: -73.99,
    timeZone: 'America/New_York',
    rateBps: 300,
    ...fields,
  });
}

export function createEvent(app, merchant, fields) {
  return insertEntity(app, 'events', {
    merchantId: merchant.id,
    title: 'Double day',
    ...fields,
  });
}

/** A signed-in user with no charity and no card. The result carries its session `token`. */
export async function createSupporter(app, fields) {
  sequenceNumber += 1;
  const user = await insertEntity(app, 'users', {
    email: `supporter${sequenceNumber}@example.com`,
    displayName: `Supporter ${sequenceNumber}`,
    ...fields,
  });
  return createSession(app, user);
}

/** Returns `user` with the `token` of a new session. */
export async function createSession(app, user) {
  const token = generateToken();
  await insertEntity(app, 'sessions', {
    userId: user.id,
    tokenHash: hashToken(token),
    expiresAt: '2100-01-01T00:00:00Z',
  });
  return { ...user, token };
}

/** Unlike POST /charities, this accepts a closed `charity`. */
async function insertActiveCharity(app, user, charity) {
  const ids = { userId: user.id, charityId: charity.id };
  const now = app.clock.now();
  await insertRow(app.pool, 'supported_charities', { ...ids, addedAt: now });
  await insertRow(app.pool, 'active_charity_periods', {
    ...ids,
    startsAt: now,
  });
  await updateRow(app.pool, 'users', user.id, { activeCharityId: charity.id });
}

/** An active card whose period starts now. The payment provider is not called. */
export async function createCard(app, user, fields) {
  const card = await insertEntity(app, 'cards', {
    userId: user.id,
    providerPaymentMethodId: `pm_${randomUUID()}`,
    fingerprint: `fp_${randomUUID()}`,
    brand: 'visa',
    last4: '4242',
    expMonth: 12,
    expYear: 2035,
    status: 'active',
    ...fields,
  });
  await insertRow(app.pool, 'card_periods', {
    cardId: card.id,
    userId: user.id,
    fingerprint: card.fingerprint,
    startsAt: card.createdAt,
    expiresOn: card.expiresOn,
    consentedAt: card.createdAt,
    termsVersion: 'test',
  });
  return card;
}

/** A supporter whose purchases qualify from now on. */
export async function createSupporterWithCard(app, options = {}) {
  const charity = options.charity ?? (await createCharity(app));
  const user = await createSupporter(app, options.userFields);
  await insertActiveCharity(app, user, charity);
  const card = await createCard(app, user, options.cardFields);
  return { user, card, charity };
}

/** A supporter with a card and a charity, and a 3% merchant in Los Angeles. */
export async function createFeedScenario(
  app,
  { merchantFields, ...options } = {},
) {
  const merchant = await createMerchant(app, {
    timeZone: 'America/Los_Angeles',
    ...merchantFields,
  });
  return { merchant, ...(await createSupporterWithCard(app, options)) };
}
