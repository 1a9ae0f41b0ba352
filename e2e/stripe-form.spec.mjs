import {
  API_URL,
  createCardFormPath,
  submitForm,
} from './helpers/hosted-pages.mjs';
import { expect, test } from './helpers/test.mjs';

const SUCCEEDED_SETUP = { status: 'succeeded', payment_method: 'pm_1' };

test.use({ baseURL: API_URL });

/** Runs in the page, in place of Stripe.js. */
function defineStripe(confirmationResult) {
  const paymentElement = {
    mount() {},
    once: (eventName, listener) => eventName === 'ready' && listener(),
  };
  window.Stripe = () => ({
    confirmSetup: async () => confirmationResult,
    elements: () => ({
      create(elementType, options) {
        window.paymentElementOptions = options;
        return paymentElement;
      },
    }),
  });
}

/**
 * Opens the Elements page, and returns the array that collects its messages to
 * the app. Without `confirmationResult`, Stripe.js fails to load.
 */
async function openStripeForm({ page, api }, confirmationResult) {
  const messages = [];
  await page.route(/^https:/, route =>
    confirmationResult
      ? route.fulfill({
          contentType: 'text/javascript',
          body: `(${defineStripe})(${JSON.stringify(confirmationResult)})`,
        })
      : route.abort(),
  );
  await page.exposeFunction('recordMessage', json =>
    messages.push(JSON.parse(json)),
  );
  await page.addInitScript(() => {
    window.ReactNativeWebView = { postMessage: window.recordMessage };
  });
  const [, query] = (await createCardFormPath(api)).split('?');
  await page.goto(`/cards/form?${query}`);
  return messages;
}

test('turns wallets and Link off', async ({ page, api }) => {
  await openStripeForm({ page, api }, {});

  const { wallets } = await page.evaluate(() => window.paymentElementOptions);

  expect(wallets).toEqual({
    applePay: 'never',
    googlePay: 'never',
    link: 'never',
  });
});

for (const [description, confirmationResult, expectedMessage] of [
  [
    'a confirmed card',
    { setupIntent: SUCCEEDED_SETUP },
    { type: 'success', paymentMethodId: 'pm_1' },
  ],
  [
    'a card that an earlier attempt confirmed',
    { error: { type: 'invalid_request_error', setup_intent: SUCCEEDED_SETUP } },
    { type: 'success', paymentMethodId: 'pm_1' },
  ],
  [
    'the message of a decline',
    { error: { type: 'card_error', message: 'Your card was declined.' } },
    { type: 'error', message: 'Your card was declined.' },
  ],
]) {
  test(`posts ${description} to the app`, async ({ page, api }) => {
    const messages = await openStripeForm({ page, api }, confirmationResult);

    await submitForm(page, 'Link card');

    await expect.poll(() => messages).toContainEqual(expectedMessage);
  });
}

test('offers a retry when Stripe.js does not load', async ({ page, api }) => {
  await openStripeForm({ page, api });

  await expect(page.getByRole('alert')).toContainText('didn’t load');
  await expect(page.getByRole('button', { name: 'Try again' })).toBeEnabled();
});
