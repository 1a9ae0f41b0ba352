import { insertRow, runInTransaction, updateRow } from '../../lib/database.js';
import { getLocalDate } from '../../lib/dates.js';
import { ConflictError, InvalidRequestError } from '../../lib/errors.js';
import { lockMerchant } from '../../lib/locks.js';
import { getMerchant } from '../merchants/repository.js';
import { announceEvent } from '../notifications/service.js';
import { findLiveEvent, getEvent, hasDoubledDonation } from './repository.js';

export function createEvent({ pool, clock }, fields) {
  return runInTransaction(pool, async client => {
    const { now, today } = await lockSchedule(client, clock, fields.merchantId);
    await assertEventSchedulable(client, fields, today);
    const event = await insertRow(client, 'events', {
      ...fields,
      createdAt: now,
    });
    await announceEvent(client, { eventId: event.id });
    return event;
  });
}

/** Moving an event cancels one date and schedules another, so the rules of both apply. */
export function updateEvent({ pool, clock }, { eventId, fields }) {
  return runInTransaction(pool, async client => {
    const { merchantId } = await getEvent(client, eventId);
    const { today } = await lockSchedule(client, clock, merchantId);
    const existing = await getEvent(client, eventId);
    const updated = { ...existing, ...fields };
    const isMoved = updated.date !== existing.date;

    if (!existing.cancelled && (isMoved || updated.cancelled)) {
      await assertEventCancelable(client, existing, today);
    }
    if (isMoved || (existing.cancelled && !updated.cancelled)) {
      await assertEventSchedulable(client, updated, today);
    }
    const event = await updateRow(client, 'events', eventId, fields);
    await announceEvent(client, { eventId: event.id });
    return event;
  });
}

/** Waits for the merchant's running import, which may be about to use an event. */
async function lockSchedule(client, clock, merchantId) {
  await lockMerchant(client, merchantId);
  const { timeZone } = await getMerchant(client, merchantId);
  const now = clock.now();
  return { now, today: getLocalDate(now, timeZone) };
}

async function assertEventSchedulable(client, event, today) {
  if (event.date < today) {
    throw new InvalidRequestError(
      `date must not be before the merchant's today, ${today}, received ${event.date}`,
    );
  }
  const liveEvent = !event.cancelled && (await findLiveEvent(client, event));
  if (liveEvent) {
    throw new ConflictError(
      'duplicate_event',
      `Merchant ${event.merchantId} already has event ${liveEvent.id} on ${event.date}`,
    );
  }
}

async function assertEventCancelable(client, event, today) {
  if (event.date < today) {
    throw new ConflictError(
      'event_passed',
      `Event ${event.id} cannot be canceled or moved: its date, ${event.date}, has passed`,
    );
  }
  if (await hasDoubledDonation(client, event)) {
    throw new ConflictError(
      'event_used',
      `Event ${event.id} cannot be canceled or moved: a donation has used it`,
    );
  }
}
