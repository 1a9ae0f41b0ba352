/**
 * Keys are written to storage, so none may hold device coordinates. `all` is
 * the prefix that invalidates a whole feature.
 */
export const queryKeys = {
  profile: ['profile'],
  cards: ['cards'],
  cardHistory: ['cards', 'history'],
  preferences: ['preferences'],
  postal: code => ['postal', code],
  deviceLocation: ['deviceLocation'],
  locationPermission: ['locationPermission'],
  notificationPermission: ['notificationPermission'],
  charities: {
    all: ['charities'],
    supported: ['charities', 'supported'],
    search: query => ['charities', 'search', query],
  },
  merchants: {
    all: ['merchants'],
    list: filters => ['merchants', 'list', filters],
    search: query => ['merchants', 'search', { query }],
    map: filters => ['merchants', 'map', filters],
    detail: merchantId => ['merchants', 'detail', merchantId],
  },
  events: {
    all: ['events'],
    list: filters => ['events', 'list', filters],
    upcoming: ['events', 'upcoming'],
  },
  donations: {
    all: ['donations'],
    list: filters => ['donations', 'list', filters],
    recent: ['donations', 'recent'],
    summary: filters => ['donations', 'summary', filters],
    detail: donationId => ['donations', 'detail', donationId],
  },
  pushRegistration: ['pushRegistration'],
  reminders: ['reminders'],
  claims: ['claims'],
  notifications: {
    all: ['notifications'],
    list: ['notifications', 'list'],
    unreadCount: ['notifications', 'unreadCount'],
  },
};

export const mutationKeys = {
  chooseFirstCharity: ['chooseFirstCharity'],
  setPreference: ['setPreference'],
};

/** Prefixes of the queries that are available offline. */
export const PERSISTED_QUERY_KEYS = [
  queryKeys.profile,
  queryKeys.cards,
  queryKeys.preferences,
  queryKeys.charities.supported,
  queryKeys.merchants.all,
  queryKeys.events.all,
  queryKeys.donations.all,
  queryKeys.claims,
  queryKeys.notifications.all,
];
