import { createHash, randomBytes, randomInt, randomUUID } from 'node:crypto';
import { appendCheckDigit } from '../../server/dev/fake-payments/card-numbers.js';
import { ADMIN_TOKEN } from '../../server/dev/test-logins.js';

const PASSWORD = 'correct-horse-battery';
const MILLISECONDS_PER_DAY = 24 * 60 * 60 * 1000;

const createSuffix = () => randomBytes(3).toString('hex');

/** Returns a random Visa number that passes the Luhn check, so tests share no fingerprint. */
export function createCardNumber() {
  return appendCheckDigit(`4${randomInt(10 ** 13, 10 ** 14)}`);
}

/** Creates test data through the server's own routes. */
export class ApiClient {
  constructor(request) {
    this.request = request;
  }

  async sendAs({ token }, method, path, data) {
    const response = await this.request.fetch(path, {
      method,
      data,
      headers: token ? { Authorization: `Bearer ${token}` } : {},
    });
    const body = await response.text();
    if (!response.ok()) {
      throw new Error(
        `${method} ${path} returned ${response.status()}: ${body}`,
      );
    }
    return body ? JSON.parse(body) : undefined;
  }

  sendAsAdmin(method, path, data) {
    return this.sendAs({ token: ADMIN_TOKEN }, method, path, data);
  }

  async signUp({ email, displayName }) {
    const codeVerifier = randomBytes(32).toString('base64url');
    const codeChallenge = createHash('sha256')
      .update(codeVerifier)
      .digest('base64url');
    const response = await this.request.post('/auth/sign-up', {
      form: { email, displayName, password: PASSWORD, codeChallenge },
      maxRedirects: 0,
    });
    const callbackUrl = new URL(response.headers().location, response.url());
    return this.sendAs({}, 'POST', '/auth/session', {
      code: callbackUrl.searchParams.get('code'),
      codeVerifier,
    });
  }

  async createSupporter({
    displayName = 'Sam Rivera',
    hasCharity = true,
    postalCode,
  } = {}) {
    const email = `supporter-${createSuffix()}@example.com`;
    const { token, user } = await this.signUp({ email, displayName });
    const supporter = { token, userId: user.id, email, password: PASSWORD };
    if (postalCode) {
      await this.sendAs(supporter, 'PATCH', '/me', { postalCode });
    }
    if (hasCharity) {
      supporter.charity = await this.addCharity(supporter);
    }
    return supporter;
  }

  createCharity(fields) {
    return this.sendAsAdmin('POST', '/admin/charities', {
      name: `Harbor Pantry ${createSuffix()}`,
      taxId: `00-${randomInt(1_000_000, 10_000_000)}`,
      city: 'Brooklyn',
      ...fields,
    });
  }

  /** Creates a charity and adds it to the list of `supporter`. */
  async addCharity(supporter, fields) {
    const charity = await this.createCharity(fields);
    await this.sendAs(supporter, 'POST', '/charities', {
      charityId: charity.id,
    });
    return charity;
  }

  createMerchant(fields) {
    return this.sendAsAdmin('POST', '/admin/merchants', {
      name: `Corner Bakery ${createSuffix()}`,
      category: 'food',
      address: '12 West 31st Street, New York, NY',
      lat: 40.7467,
      lng: -73.9868,
      rateBps: 300,
      ...fields,
    });
  }

  /** `dayOffset` counts from today in the merchant's time zone. */
  createEvent(merchant, { dayOffset = 0, ...fields } = {}) {
    const today = new Date().toLocaleDateString('sv-SE', {
      timeZone: merchant.timeZone,
    });
    const date = new Date(Date.parse(today) + dayOffset * MILLISECONDS_PER_DAY);
    return this.sendAsAdmin('POST', '/admin/events', {
      merchantId: merchant.id,
      date: date.toISOString().slice(0, 10),
      title: 'Double Day',
      ...fields,
    });
  }

  async linkCard(
    supporter,
    { cardNumber = createCardNumber(), ...fields } = {},
  ) {
    const { setupId } = await this.sendAs(supporter, 'POST', '/cards/setup', {
      hasConsent: true,
    });
    const paymentMethod = await this.sendAs(
      {},
      'POST',
      '/dev/payment-methods',
      {
        setupId,
        cardNumber,
        expMonth: 12,
        expYear: new Date().getFullYear() + 3,
        postalCode: '10001',
        ...fields,
      },
    );
    const card = await this.sendAs(supporter, 'POST', '/cards', {
      paymentMethodId: paymentMethod.id,
    });
    return { ...card, cardNumber };
  }

  /** Creates a supporter with a linked card, and a merchant that donates 3%. */
  async createCardholderAndMerchant() {
    const supporter = await this.createSupporter();
    const card = await this.linkCard(supporter);
    const merchant = await this.createMerchant({ rateBps: 300 });
    return { supporter, card, merchant };
  }

  /** Returns the import report. */
  feedPurchase({ merchant, card, ...fields }) {
    const purchase = {
      feedRef: randomUUID(),
      cardFingerprint: card.fingerprint,
      amountCents: 4000,
      currency: 'USD',
      occurredAt: new Date().toISOString(),
      ...fields,
    };
    return this.sendAsAdmin('POST', `/feeds/${merchant.id}/transactions`, {
      transactions: [purchase],
    });
  }
}
