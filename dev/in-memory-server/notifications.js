import { buildPage } from './pagination';

export const buildNotification = overrides => ({
  id: '1',
  type: 'donation_recorded',
  createdAt: '2025-11-15T17:00:00.000Z',
  isRead: false,
  isMuted: false,
  merchantId: '1',
  merchantName: 'Rye & Wren Bakery',
  charityName: 'Alder Bay Food Bank',
  donationId: '1',
  donationCount: 1,
  donationCents: 120,
  purchaseCents: 4000,
  effectiveRateBps: 300,
  ...overrides,
});

export const buildReminder = overrides => ({
  eventId: '1',
  merchantId: '1',
  merchantName: 'Rye & Wren Bakery',
  date: '2099-11-21',
  remindAt: '2099-11-21T12:00:00.000Z',
  rateBps: 300,
  effectiveRateBps: 500,
  ...overrides,
});

export const createState = () => ({
  notifications: [buildNotification({ isRead: true })],
  reminders: [buildReminder()],
  prefs: {
    userId: '1',
    pushDonation: true,
    pushDoubleDay: true,
    emailOffers: true,
    emailSummary: true,
    pushToken: null,
  },
});

const markRead = (state, isSelected) => {
  state.notifications = state.notifications.map(notification =>
    isSelected(notification) ? { ...notification, isRead: true } : notification,
  );
  return [204];
};

export const routes = {
  'GET /notifications': ({ state, query }) => [
    200,
    buildPage(state.notifications, query),
  ],
  'GET /notifications/unread-count': ({ state }) => [
    200,
    { unreadCount: state.notifications.filter(item => !item.isRead).length },
  ],
  'GET /notifications/reminders': ({ state }) => [
    200,
    {
      items: state.prefs.pushDoubleDay ? state.reminders : [],
      nextCursor: null,
    },
  ],
  'POST /notifications/read': ({ state, body }) =>
    markRead(state, ({ id }) => Number(id) <= Number(body.throughId)),
  'POST /notifications/{id}/read': ({ state, params }) =>
    markRead(state, ({ id }) => id === params.id),
  'GET /prefs': ({ state }) => [200, state.prefs],
  'PATCH /prefs': ({ state, body }) => {
    state.prefs = { ...state.prefs, ...body };
    return [200, state.prefs];
  },
};

export const exampleRequests = {
  'POST /notifications/read': { body: { throughId: '1' } },
  'PATCH /prefs': { body: { emailOffers: false } },
};
