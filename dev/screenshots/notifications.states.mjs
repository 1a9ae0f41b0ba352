import { createCardNumber } from '../../e2e/helpers/api.mjs';
import { submitCardForm } from '../../e2e/helpers/card-form.mjs';
import {
  captureState,
  editResponse,
  expect,
  failRoute,
  stallRoute,
} from './capture.mjs';

const HOUR_MS = 60 * 60 * 1000;
const SETTINGS_PATH = '/notifications/settings';

const SAMPLE_TYPES = [
  'donation_recorded',
  'double_day',
  'offer',
  'donation_confirmed',
  'donation_paid_out',
  'card_expiring',
  'card_expired',
  'charity_closed',
  'claim_answered',
];

const buildSample = (type, index) => ({
  id: String(100 - index),
  type,
  createdAt: new Date(Date.now() - (index < 2 ? 0 : index * 30 * HOUR_MS)),
  isRead: index >= 2,
  merchantId: '1',
  merchantName: 'Rye & Wren Bakery',
  charityName: 'Alder Bay Food Bank',
  donationCount: 1,
  donationCents: 160,
  purchaseCents: 3200,
  rateBps: 300,
  effectiveRateBps: 500,
  offerTitle: 'Free coffee with any loaf',
  cardLast4: '4242',
  date: new Date().toISOString().slice(0, 10),
});

for (const [stateName, types] of Object.entries({
  'inbox-loaded': SAMPLE_TYPES,
  'inbox-account-types': SAMPLE_TYPES.slice(-4),
})) {
  captureState(stateName, async ({ page, openDemo }) => {
    await stallRoute(page, '/notifications/stream');
    await editResponse(page, '/notifications', () => ({
      items: types.map(buildSample),
      nextCursor: null,
    }));
    await editResponse(page, '/notifications/unread-count', () => ({
      unreadCount: 2,
    }));
    await openDemo('/notifications');
    await expect(page.getByText('Mark all as read')).toBeVisible();
  });
}

captureState('inbox-empty', async ({ page, api, openApp }) => {
  await openApp(await api.createSupporter(), '/notifications');
  await expect(page.getByText('No notifications yet')).toBeVisible();
});

for (const { name, path, route, loadedText } of [
  {
    name: 'inbox',
    path: '/notifications',
    route: '/notifications',
    loadedText: 'Earlier',
  },
  {
    name: 'notification-settings',
    path: SETTINGS_PATH,
    route: '/prefs',
    loadedText: 'Monthly summary',
  },
]) {
  captureState(`${name}-loading`, async ({ page, openDemo }) => {
    await stallRoute(page, route);
    await openDemo(path);
    await expect(
      page.getByRole('progressbar', { name: 'Loading' }),
    ).toBeVisible();
  });

  captureState(`${name}-error`, async ({ page, openDemo }) => {
    await failRoute(page, route);
    await openDemo(path);
    await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  });

  captureState(`${name}-offline`, async ({ page, openDemo }) => {
    await openDemo(path);
    await expect(page.getByText(loadedText)).toBeVisible();
    await page.context().setOffline(true);
    await expect(page.getByText('Showing saved data').last()).toBeVisible();
  });

  captureState(
    `${name}-permission-undetermined`,
    async ({ page, openDemo }) => {
      await openDemo(`${path}?push=undetermined`);
      await expect(page.getByText('Turn on notifications')).toBeVisible();
    },
  );
}

captureState('notification-settings-loaded', async ({ page, openDemo }) => {
  await openDemo(SETTINGS_PATH);
  await expect(page.getByText('Emails go to')).toBeVisible();
});

captureState(
  'notification-settings-unverified',
  async ({ page, api, openApp }) => {
    await openApp(await api.createSupporter(), SETTINGS_PATH);
    await expect(page.getByRole('switch', { name: 'Offers' })).toBeVisible();
  },
);

captureState(
  'notification-settings-permission-denied',
  async ({ page, openDemo }) => {
    await openDemo(`${SETTINGS_PATH}?push=denied`);
    await expect(page.getByText('Open system settings')).toBeVisible();
  },
);

captureState('push-prompt', async ({ page, api, openApp }) => {
  const supporter = await api.createSupporter();
  await api.linkCard(supporter);
  await openApp(supporter, '/cards/add?push=undetermined');
  await submitCardForm(page, createCardNumber());
  await expect(page.getByText('Turn on notifications')).toBeVisible();
});

captureState('push-banner', async ({ page, api, openApp }) => {
  const supporter = await api.createSupporter();
  const card = await api.linkCard(supporter);
  await Promise.all([
    page.waitForResponse(/\/notifications\/stream/),
    openApp(supporter),
  ]);
  await api.feedPurchase({ card, merchant: await api.createMerchant() });
  await expect(page.getByTestId('year-total')).toContainText(/1[.,]20/);
});
