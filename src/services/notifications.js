/** @typedef {import('../api/schema').components['schemas']} Schemas */

/** @returns {Promise<{ items: Schemas['Notification'][], nextCursor: string | null }>} */
export const fetchNotifications = async (httpClient, { cursor, limit }) => {
  const response = await httpClient.get('/notifications', {
    params: { cursor, limit },
  });
  return response.data;
};

/** @returns {Promise<number>} */
export const fetchUnreadCount = async httpClient => {
  const response = await httpClient.get('/notifications/unread-count');
  return response.data.unreadCount;
};

export const markNotificationRead = async (httpClient, notificationId) => {
  await httpClient.post(`/notifications/${notificationId}/read`, {});
};

export const markNotificationsRead = async (httpClient, throughId) => {
  await httpClient.post('/notifications/read', { throughId });
};

/** @returns {Promise<Schemas['DoubleDayReminder'][]>} */
export const fetchReminders = async httpClient => {
  const response = await httpClient.get('/notifications/reminders');
  return response.data.items;
};
