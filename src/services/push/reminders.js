import { buildAlert, getDoubleDayId } from './alerts';

// A shown reminder stays in reminderTimes until its date has passed in every time zone.
const SHOWN_RETENTION_MS = 48 * 60 * 60 * 1000;

/**
 * Schedules `reminders` and cancels every other entry of `reminderTimes`, which
 * maps an alert id to its timestamp. Returns the new map.
 */
export const reconcileReminders = async (
  notifier,
  reminders,
  reminderTimes,
) => {
  const currentIds = new Set(reminders.map(getDoubleDayId));
  const nextTimes = {};

  for (const [id, timestamp] of Object.entries(reminderTimes)) {
    if (!currentIds.has(id)) {
      await notifier.cancelAlert(id);
    }
    const ageMs = Date.now() - timestamp;
    if (ageMs >= 0 && ageMs < SHOWN_RETENTION_MS) {
      nextTimes[id] = timestamp;
    }
  }

  for (const reminder of reminders) {
    const alert = buildAlert({ type: 'double_day', ...reminder });
    const timestamp = Date.parse(reminder.remindAt);
    if (timestamp > Date.now()) {
      // Scheduling an id again replaces it, which also updates a changed rate.
      await notifier.scheduleAlert(alert, timestamp);
      nextTimes[alert.id] = timestamp;
    }
  }
  return nextTimes;
};
