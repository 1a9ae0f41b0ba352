import { prepareStatement, queryRows } from '../../lib/database.js';
import { getEffectiveRateBps } from '../donations/rules.js';
import { LOCAL_TIME_SQL, MORNING_SQL } from './sql.js';

// iOS keeps at most 64 scheduled notifications for an app.
const MAX_REMINDER_COUNT = 50;

const SELECT_UPCOMING_EVENTS = `
  SELECT events.id AS event_id, events.merchant_id, events.title, events.date, events.multiplier,
    merchants.name AS merchant_name, merchants.address, merchants.rate_bps,
    (events.date + ${MORNING_SQL}) AT TIME ZONE merchants.time_zone AS remind_at
  FROM events
  JOIN merchants ON merchants.id = events.merchant_id AND merchants.status = 'active'
  WHERE NOT events.cancelled AND events.date >= ${LOCAL_TIME_SQL}::date`;

const LIST_REMINDERS = prepareStatement(
  `${SELECT_UPCOMING_EVENTS}
     AND events.merchant_id IN (SELECT merchant_id FROM follows WHERE user_id = $3)
     AND NOT EXISTS (SELECT FROM notification_prefs WHERE user_id = $3 AND NOT push_double_day)
   ORDER BY events.date, events.id
   LIMIT ${MAX_REMINDER_COUNT}`,
);

const SELECT_EVENTS_WITHOUT_BROADCAST = `${SELECT_UPCOMING_EVENTS}
  AND (events.id = $3 OR $3 IS NULL)
  AND NOT EXISTS (
    SELECT FROM broadcasts WHERE type = $4 AND subject_id = events.id AND date = events.date
  )`;

async function queryEvents(db, statement, values) {
  const events = await queryRows(db, statement, values);
  return events.map(event => ({
    ...event,
    effectiveRateBps: getEffectiveRateBps(event),
  }));
}

export function listUnannouncedEvents(db, { now, date, eventId }) {
  return queryEvents(db, SELECT_EVENTS_WITHOUT_BROADCAST, [
    now,
    date,
    eventId,
    'event',
  ]);
}

/** A double day is due from the merchant's morning until the merchant's midnight. */
export function listDueDoubleDays(db, { now, date, eventId }) {
  return queryEvents(
    db,
    `${SELECT_EVENTS_WITHOUT_BROADCAST} AND ${LOCAL_TIME_SQL} >= events.date + ${MORNING_SQL}`,
    [now, date, eventId, 'double_day'],
  );
}

export function listDoubleDayReminders(db, userId, now) {
  return queryEvents(db, LIST_REMINDERS, [now, null, userId]);
}

/** Returns undefined unless the event is still on `date` and `userId` follows its merchant. */
export async function findFollowedEvent(db, { subjectId, date, userId, now }) {
  const [event] = await queryEvents(
    db,
    `${SELECT_UPCOMING_EVENTS} AND events.id = $3 AND events.date = $5
       AND EXISTS (SELECT FROM follows WHERE user_id = $4 AND merchant_id = merchants.id)`,
    [now, null, subjectId, userId, date],
  );
  return event;
}
