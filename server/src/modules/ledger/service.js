import { iterateChunks } from '../../lib/chunks.js';
import { calculateRefundedDonation } from '../donations/rules.js';
import { createCharityTotals } from './charity-totals.js';
import {
  insertDonations,
  lockDonations,
  saveDonationChanges,
} from './repository.js';

const STATUS_TRANSITIONS = {
  confirmed: { previousStatus: 'pending', cause: 'settlement' },
  paid_out: { previousStatus: 'confirmed', cause: 'payout' },
};

/** Records `donations` as pending and returns a Map from transaction id to donation id. */
export async function recordDonations(
  client,
  { merchantId, donations, charityTotals, now },
) {
  const rows = await insertDonations(client, { merchantId, donations, now });
  for (const donation of donations) {
    charityTotals.addDifference(donation, donation.donationCents, 1);
  }
  return new Map(rows.map(row => [row.transactionId, row.id]));
}

/** Reduces donations by a Map from donation id to its refunded total; returns the changes. */
export function refundDonations(
  client,
  { refundedCentsById, charityTotals, now },
) {
  const donationIds = [...refundedCentsById.keys()];
  return changeDonations(
    client,
    { donationIds, cause: 'refund', charityTotals, now },
    donation => {
      const refundedCents = refundedCentsById.get(donation.id);
      return {
        refundedCents,
        ...calculateRefundedDonation(donation, refundedCents),
      };
    },
  );
}

/** Reverses the donations of a voided import. */
export async function voidDonations(client, { donationIds, now }) {
  const charityTotals = createCharityTotals();
  await changeDonations(
    client,
    { donationIds, cause: 'void', charityTotals, now },
    donation =>
      donation.status === 'reversed'
        ? null
        : { status: 'reversed', netDonationCents: 0 },
  );
  await charityTotals.saveTotals(client);
}

/**
 * Moves donations to `status`: 'confirmed' from pending, or 'paid_out' from
 * confirmed. Others keep their status. Returns the ids of those that moved.
 */
export async function changeDonationStatus(
  client,
  { donationIds, status, now },
) {
  const { previousStatus, cause } = STATUS_TRANSITIONS[status];
  const changes = await changeDonations(
    client,
    { donationIds, cause, now },
    donation => (donation.status === previousStatus ? { status } : null),
  );
  return changes.map(change => change.id);
}

/** Locks each donation and saves the fields that `getNewFields(donation)` returns, if any. */
async function changeDonations(
  client,
  { donationIds, cause, charityTotals, now },
  getNewFields,
) {
  const allChanges = [];
  const sortedIds = donationIds.toSorted((a, b) => a - b);
  for await (const chunkIds of iterateChunks(sortedIds)) {
    const changes = [];
    for (const donation of await lockDonations(client, chunkIds)) {
      const newFields = getNewFields(donation);
      if (newFields) {
        const change = buildChange(donation, newFields);
        charityTotals?.addDifference(
          donation,
          change.differenceCents,
          change.countDifference,
        );
        changes.push(change);
      }
    }
    await saveDonationChanges(client, { changes, cause, now });
    allChanges.push(...changes);
  }
  return allChanges;
}

function buildChange(donation, newFields) {
  const { id, status, refundedCents, netDonationCents } = {
    ...donation,
    ...newFields,
  };
  const isReversal = status === 'reversed' && donation.status !== 'reversed';
  return {
    id,
    status,
    refundedCents,
    netDonationCents,
    differenceCents: netDonationCents - donation.netDonationCents,
    countDifference: isReversal ? -1 : 0,
  };
}
