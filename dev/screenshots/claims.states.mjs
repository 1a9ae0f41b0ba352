import { submitPurchaseCheck } from '../../e2e/helpers/purchase-check.mjs';
import { DEMO_SUPPORTER } from '../../server/dev/test-logins.js';
import {
  captureState,
  editResponse,
  expect,
  failRoute,
  stallRoute,
} from './capture.mjs';

const getCheckButton = page =>
  page.getByRole('button', { name: 'Check purchase' });

async function createScenario(api) {
  const supporter = await api.createSupporter();
  return {
    supporter,
    card: await api.linkCard(supporter),
    merchant: await api.createMerchant(),
  };
}

async function showResult({ page, openApp }, { supporter, ...purchase }) {
  await openApp(supporter, '/missing-donation');
  await submitPurchaseCheck(page, { ...purchase, amount: '75.00' });
  await expect(page.getByText('What we found')).toBeInViewport();
}

captureState('missing-donation-form', async ({ page, openDemo }) => {
  await openDemo('/missing-donation');
  await expect(getCheckButton(page)).toBeVisible();
});

captureState('missing-donation-invalid', async ({ page, openDemo }) => {
  await openDemo('/missing-donation');
  await getCheckButton(page).click();
  await expect(page.getByText('Choose the merchant')).toBeVisible();
});

captureState('missing-donation-offline', async ({ page, openDemo }) => {
  await openDemo('/missing-donation');
  await getCheckButton(page).waitFor();
  await page.context().setOffline(true);
  await expect(getCheckButton(page)).toBeDisabled();
});

captureState('missing-donation-search', async ({ page, openDemo }) => {
  await openDemo('/missing-donation');
  await page.getByRole('button', { name: 'Merchant', exact: true }).click();
  await expect(
    page.getByRole('dialog').getByText('Tidemere Market'),
  ).toBeVisible();
});

captureState('missing-donation-search-empty', async ({ page, openDemo }) => {
  await openDemo('/missing-donation');
  await page.getByRole('button', { name: 'Merchant', exact: true }).click();
  await page.getByRole('searchbox').fill('zzqx');
  await expect(page.getByText('No merchant by that name')).toBeVisible();
});

captureState('missing-donation-loading', async ({ page, openDemo }) => {
  await stallRoute(page, /^\/cards/);
  await openDemo('/missing-donation');
  await expect(page.getByRole('progressbar')).toBeVisible();
});

captureState('missing-donation-error', async ({ page, openDemo }) => {
  await failRoute(page, /^\/cards/);
  await openDemo('/missing-donation');
  await expect(page.getByText('We couldn’t load your cards')).toBeVisible();
});

captureState('missing-donation-expired', async fixtures => {
  const { api } = fixtures;
  const { items } = await api.sendAs(DEMO_SUPPORTER, 'GET', '/cards');
  const { id: cardId, userId } = items.find(card => card.status === 'expired');
  const supporter = { token: DEMO_SUPPORTER.token, userId };
  await showResult(fixtures, {
    supporter,
    cardId,
    merchant: { name: 'Spokewell Cycles' },
  });
});

captureState('missing-donation-counted', async fixtures => {
  const { supporter, card, merchant } = await createScenario(fixtures.api);
  await fixtures.api.feedPurchase({ merchant, card, amountCents: 7500 });
  await showResult(fixtures, { supporter, merchant });
});

captureState('missing-donation-no-match', async fixtures => {
  const { supporter, card, merchant } = await createScenario(fixtures.api);
  await fixtures.api.feedPurchase({ merchant, card, amountCents: 9000 });
  await editResponse(fixtures.page, '/donation-claims/check', check => ({
    ...check,
    outcome: 'no_match',
    cardLinkedAt: null,
  }));
  await showResult(fixtures, { supporter, merchant });
});

captureState('missing-donation-filing', async fixtures => {
  const { page, api } = fixtures;
  await showResult(fixtures, await createScenario(api));
  await page.getByRole('button', { name: 'File a claim' }).click();
  await expect(page.getByText('Send claim')).toBeVisible();
});

captureState('claims-loaded', async ({ page, api, openApp }) => {
  const { supporter, card, merchant } = await createScenario(api);
  const fileClaim = fields =>
    api.sendAs(supporter, 'POST', '/donation-claims', {
      merchantId: merchant.id,
      cardId: card.id,
      purchaseDate: new Date().toLocaleDateString('sv-SE', {
        timeZone: merchant.timeZone,
      }),
      ...fields,
    });
  const claim = await fileClaim({
    amountCents: 7500,
    note: 'Around noon, receipt 1042',
  });
  await fileClaim({ amountCents: 1850 });
  await api.sendAsAdmin('POST', `/admin/donation-claims/${claim.id}/answer`, {
    answer:
      'Receipt 1042 was paid with Apple Pay, which we cannot match to your card. Pay with the card itself next time.',
  });
  await openApp(supporter, '/claims');
  await expect(page.getByText('In review')).toBeVisible();
});

captureState('claims-empty', async ({ page, api, openApp }) => {
  await openApp(await api.createSupporter(), '/claims');
  await expect(page.getByText('No claims')).toBeVisible();
});

captureState('claims-loading', async ({ page, openDemo }) => {
  await stallRoute(page, '/donation-claims');
  await openDemo('/claims');
  await expect(page.getByText('Your claims')).toBeVisible();
});

captureState('claims-error', async ({ page, openDemo }) => {
  await failRoute(page, '/donation-claims');
  await openDemo('/claims');
  await expect(page.getByText('We couldn’t load your claims')).toBeVisible();
});
