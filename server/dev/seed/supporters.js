import { DateTime } from 'luxon';
import { insertRow } from '../../src/lib/database.js';
import { hashToken } from '../../src/lib/tokens.js';
import { hashPassword } from '../../src/modules/auth/passwords.js';
import { linkCard } from '../../src/modules/cards/link-service.js';
import { startCardSetup } from '../../src/modules/cards/setup-service.js';
import { addSupportedCharity } from '../../src/modules/charities/service.js';
import { updateProfile } from '../../src/modules/users/service.js';
import { appendCheckDigit } from '../fake-payments/card-numbers.js';
import { DEMO_SUPPORTER } from '../test-logins.js';

const OTHER_SUPPORTER_COUNT = 36;

/** Creates the demo login, with `charities` and three cards. The last card expires before `today`. */
export async function createDemoSupporter(dependencies, { charities, today }) {
  const { pool, clock } = dependencies;
  const userId = await createUser(dependencies, charities, {
    email: DEMO_SUPPORTER.email,
    displayName: DEMO_SUPPORTER.displayName,
    passwordHash: await hashPassword(DEMO_SUPPORTER.password),
    emailVerifiedAt: clock.now(),
  });
  await insertRow(pool, 'sessions', {
    userId,
    tokenHash: hashToken(DEMO_SUPPORTER.token),
    createdAt: clock.now(),
    expiresAt: today.plus({ years: 10 }).toJSDate(),
  });
  await updateProfile(dependencies, {
    userId,
    changes: { postalCode: '10003' },
  });

  const cards = [];
  for (const [digits, expiry] of [
    ['471693820571482', today.plus({ months: 31 })],
    ['539821746093715', today.plus({ months: 16 })],
    ['37482910563100', today.minus({ months: 2 })],
  ]) {
    cards.push(await linkDemoCard(dependencies, { userId, digits, expiry }));
  }
  return { userId, cards };
}

/** Creates the supporters behind the community totals, and returns their cards. */
export async function createOtherSupporters(dependencies, { charities }) {
  const expiry = DateTime.fromJSDate(dependencies.clock.now()).plus({
    years: 5,
  });
  const cards = [];
  for (let index = 0; index < OTHER_SUPPORTER_COUNT; index += 1) {
    const charity = charities[index % 3 === 0 ? index / 3 : 0];
    const userId = await createUser(dependencies, [charity], {
      email: `supporter${index + 1}@nearkind.example`,
      displayName: `Supporter ${index + 1}`,
    });
    const digits = `471693820000${100 + index}`;
    cards.push(await linkDemoCard(dependencies, { userId, digits, expiry }));
  }
  return cards;
}

async function createUser(dependencies, charities, fields) {
  const { id: userId } = await insertRow(dependencies.pool, 'users', {
    ...fields,
    createdAt: dependencies.clock.now(),
  });
  for (const charity of charities) {
    await addSupportedCharity(dependencies, { userId, charityId: charity.id });
  }
  return userId;
}

async function linkDemoCard(dependencies, { userId, digits, expiry }) {
  const { setupId } = await startCardSetup(dependencies, { userId });
  const paymentMethodId = dependencies.paymentProvider.confirmSetup({
    setupId,
    cardNumber: appendCheckDigit(digits),
    expMonth: expiry.month,
    expYear: expiry.year,
  });
  return linkCard(dependencies, { userId, paymentMethodId });
}
