import { DEMO_SUPPORTER } from '../../server/dev/test-logins.js';
import {
  captureState,
  editResponse,
  expect,
  failRoute,
  stallRoute,
} from './capture.mjs';

const DONATION_ROUTES = /^\/donations/;
const PREVIOUS_YEAR = new Date().getFullYear() - 1;

const getFirstRow = page =>
  page.getByRole('button', { name: /spent on/ }).first();

async function openDonations({ page, openDemo }, yearLabel) {
  await openDemo('/donations');
  if (yearLabel) {
    await page
      .getByLabel('Year', { exact: true })
      .selectOption({ label: yearLabel });
  }
  await expect(page.getByTestId('donation-total')).toBeVisible();
  await expect(getFirstRow(page)).toBeVisible();
}

async function openDemoDonation({ page, api, openDemo }, isMatch) {
  const { items } = await api.sendAs(
    DEMO_SUPPORTER,
    'GET',
    '/donations?limit=100',
  );
  await openDemo(`/donations/${items.find(isMatch).id}`);
  await expect(page.getByText('Matched to your card')).toBeVisible();
}

captureState('donations-loaded', fixtures => openDonations(fixtures));

captureState('donations-previous-year', fixtures =>
  openDonations(fixtures, String(PREVIOUS_YEAR)),
);

captureState('donations-all-years', fixtures =>
  openDonations(fixtures, 'All years'),
);

captureState('donations-empty-year', async ({ page, openDemo }) => {
  await editResponse(page, '/donations', () => ({
    items: [],
    nextCursor: null,
  }));
  await editResponse(page, '/donations/summary', summary => ({
    ...summary,
    totalCents: 0,
    donationCount: 0,
    pendingCents: 0,
    confirmedCents: 0,
    paidOutCents: 0,
    months: [],
  }));
  await openDemo('/donations');
  await expect(page.getByText(/^No donations in/)).toBeVisible();
});

captureState('donations-empty', async ({ page, api, openApp }) => {
  await openApp(await api.createSupporter(), '/donations');
  await expect(page.getByText(/^No donations yet/)).toBeVisible();
});

captureState('donations-loading', async ({ page, openDemo }) => {
  await stallRoute(page, DONATION_ROUTES);
  await openDemo('/donations');
  await expect(page.getByRole('progressbar').first()).toBeVisible();
});

captureState('donations-error', async ({ page, openDemo }) => {
  await failRoute(page, DONATION_ROUTES);
  await openDemo('/donations');
  await expect(page.getByText('We couldn’t load your donations')).toBeVisible();
});

captureState('donations-offline-scrolled', async ({ page, openDemo }) => {
  await openDonations({ page, openDemo }, 'All years');
  await page.context().setOffline(true);
  await page.getByTestId('donation-list').evaluate(list => {
    list.scrollTop = 900;
  });
  await expect(page.getByText('Showing saved data')).toBeVisible();
  await expect(page.getByText(/· All charities/)).toBeVisible();
});

captureState('donations-share', async ({ page, openDemo }) => {
  await openDonations({ page, openDemo });
  await page.getByRole('button', { name: 'Share or export' }).click();
  await expect(page.getByText('Export as CSV')).toBeVisible();
});

captureState('donation-detail-doubled', fixtures =>
  openDemoDonation(fixtures, donation => donation.multiplier > 1),
);

captureState('donation-detail-partial-refund', fixtures =>
  openDemoDonation(
    fixtures,
    donation => donation.refundedCents > 0 && donation.status !== 'reversed',
  ),
);

captureState('donation-detail-reversed', async fixtures => {
  await openDemoDonation(fixtures, donation => donation.status === 'reversed');
  await fixtures.page.getByText(/not a tax receipt/).scrollIntoViewIfNeeded();
});

captureState('donation-detail-offline', async ({ page, openDemo }) => {
  await openDonations({ page, openDemo });
  await page.context().setOffline(true);
  await getFirstRow(page).click();
  await expect(page.getByText(/history needs a connection/)).toBeVisible();
});

captureState('donation-detail-loading', async ({ page, openDemo }) => {
  await stallRoute(page, DONATION_ROUTES);
  await openDemo('/donations/1');
  await expect(
    page.getByRole('heading', { name: 'Donation', exact: true }),
  ).toBeVisible();
});

captureState('donation-detail-error', async ({ page, openDemo }) => {
  await failRoute(page, DONATION_ROUTES);
  await openDemo('/donations/1');
  await expect(page.getByText('We couldn’t load this donation')).toBeVisible();
});

captureState('donation-detail-not-found', async ({ page, openDemo }) => {
  await openDemo('/donations/999999999');
  await expect(page.getByText('Donation not found')).toBeVisible();
});
