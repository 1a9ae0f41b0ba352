import { prepareStatement, queryRows } from '../../lib/database.js';
import { getEffectiveRateBps } from '../donations/rules.js';

const MORNING = "time '07:00'";
// iOS keeps at most 64 scheduled notifications for an app.
const MAX_REMINDER_COUNT = 50;

// The merchant's wall clock at the instant $1 or, when $2 is set, on the morning of that date.
const LOCAL_TIME = `coalesce(
  $2::date + ${MORNING}, $1::timestamptz AT TIME ZONE merchants.time_zone
)`;

const SELECT_CURRENT_OFFERS = `
  SELECT offers.id, offers.merchant_id, offers.title, offers.description, offers.starts_on,
    offers.ends_on, merchants.name AS merchant_name, merchants.address
  FROM offers
  JOIN merchants ON merchants.id = offers.merchant_id AND merchants.status = 'active'
  WHERE NOT offers.cancelled
    AND ${LOCAL_TIME}::date BETWEEN offers.starts_on AND coalesce(offers.ends_on, 'infinity')`;

const SELECT_UPCOMING_EVENTS = `
  SELECT events.id AS event_id, events.merchant_id, events.title, events.date, events.multiplier,
    merchants.name AS merchant_name, merchants.address, merchants.rate_bps,
    (events.date + ${MORNING}) AT TIME ZONE merchants.time_zone AS remind_at
  FROM events
  JOIN merchants ON merchants.id = events.merchant_id AND merchants.status = 'active'
  WHERE NOT events.cancelled AND events.date >= ${LOCAL_TIME}::date`;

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

/** An offer is due on the morning of its start date; `offerId`, which an admin just saved, at any hour. */
export function listDueOffers(db, { now, date, offerId }) {
  return queryRows(
    db,
    `${SELECT_CURRENT_OFFERS}
       AND NOT EXISTS (SELECT FROM broadcasts WHERE type = 'offer' AND subject_id = offers.id)
       AND (offers.id = $3 OR $3 IS NULL AND ${LOCAL_TIME} >= offers.starts_on + ${MORNING})`,
    [now, date, offerId],
  );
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
    `${SELECT_EVENTS_WITHOUT_BROADCAST} AND ${LOCAL_TIME} >= events.date + ${MORNING}`,
    [now, date, eventId, 'double_day'],
  );
}

export function listDoubleDayReminders(db, userId, now) {
  return queryEvents(db, LIST_REMINDERS, [now, null, userId]);
}

/** Returns undefined unless the offer is current and `userId` follows its merchant. */
export async function findFollowedOffer(db, { subjectId, userId, now }) {
  const [offer] = await queryRows(
    db,
    `${SELECT_CURRENT_OFFERS} AND offers.id = $3
       AND EXISTS (SELECT FROM follows WHERE user_id = $4 AND merchant_id = merchants.id)`,
    [now, null, subjectId, userId],
  );
  return offer;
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
