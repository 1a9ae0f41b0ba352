import { waitForEmailedPath } from './mail.mjs';

/** The preview answers every top-level navigation with the app, so a hosted page is opened here. */
export const API_URL = `http://127.0.0.1:${process.env.PORT}`;

const SIGN_IN_QUERY = `?codeChallenge=${'A'.repeat(43)}`;

/** Fills the inputs of a hosted page, keyed by label, and presses `buttonName`. */
export async function submitForm(container, buttonName, valuesByLabel = {}) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await container.getByLabel(label, { exact: true }).fill(value);
  }
  await container.getByRole('button', { name: buttonName }).click();
}

export async function createCardFormPath(api) {
  const supporter = await api.createSupporter({ hasCharity: false });
  const { formPath } = await api.sendAs(supporter, 'POST', '/cards/setup', {
    hasConsent: true,
  });
  return formPath;
}

const openPath =
  path =>
  ({ page }) =>
    page.goto(path);

/** Each function takes the `page` and `api` fixtures, and shows one state of a hosted page. */
export const HOSTED_PAGE_STATES = {
  'sign-in': openPath(`/auth/sign-in${SIGN_IN_QUERY}`),
  'sign-in-refused': async ({ page }) => {
    await page.goto(`/auth/sign-in${SIGN_IN_QUERY}`);
    await submitForm(page, 'Sign in', {
      Email: 'nobody@example.com',
      Password: 'wrong',
    });
    await page.getByText('Incorrect email or password').waitFor();
  },
  'sign-up': openPath(`/auth/sign-up${SIGN_IN_QUERY}`),
  'sign-up-field-errors': async ({ page }) => {
    await page.goto(`/auth/sign-up${SIGN_IN_QUERY}`);
    await submitForm(page, 'Create account');
    await page.getByText('Enter your name').waitFor();
  },
  callback: openPath('/auth/callback'),
  'invalid-link': openPath('/auth/sign-in'),
  'forgot-password': openPath(`/auth/forgot-password${SIGN_IN_QUERY}`),
  'reset-password': async ({ page, api }) => {
    const { email } = await api.createSupporter({ hasCharity: false });
    await page.request.post('/auth/forgot-password', { form: { email } });
    await page.goto(await waitForEmailedPath(email, '/auth/reset-password'));
  },
  'expired-link': openPath('/auth/reset-password?token=expired'),
  'verify-email': openPath('/auth/verify-email?token=unused'),
  'card-form': async ({ page, api }) =>
    page.goto(await createCardFormPath(api)),
  'card-form-declined': async ({ page, api }) => {
    await page.goto(await createCardFormPath(api));
    await submitForm(page, 'Link card', {
      'Card number': '4000000000000002',
      Expiry: '12/60',
      'Postal code': '10003',
    });
    await page.getByText('Your card was declined.').waitFor();
  },
  'delete-account': openPath('/account/delete'),
  terms: openPath('/legal/terms?hasBackButton=true'),
  privacy: openPath('/legal/privacy'),
  'card-terms': openPath('/legal/card-terms'),
};
