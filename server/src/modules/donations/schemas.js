import { Type } from '@sinclair/typebox';
import {
  Cents,
  defineEnum,
  Id,
  IsoDate,
  IsoDateTime,
} from '../../lib/schemas.js';

const DonationStatus = defineEnum([
  'pending',
  'confirmed',
  'paid_out',
  'reversed',
]);

export const donationFilterProperties = {
  charityId: Type.Optional(Id),
  year: Type.Optional(
    Type.Integer({
      minimum: 1970,
      maximum: 9999,
      description: 'The year of localDate. Without it, all years',
    }),
  ),
};

export const Donation = Type.Object(
  {
    id: Id,
    reference: Type.String({ examples: ['NK-0000-2081'] }),
    userId: Id,
    transactionId: Id,
    merchantId: Id,
    merchantName: Type.String(),
    merchantCategory: Type.String({ examples: ['food'] }),
    merchantTimeZone: Type.String({ examples: ['America/New_York'] }),
    charityId: Id,
    charityName: Type.String(),
    purchaseCents: Cents,
    refundedCents: Cents,
    netPurchaseCents: Type.Integer({
      description: 'purchaseCents less refundedCents',
    }),
    rateBps: Type.Integer(),
    multiplier: Type.Integer(),
    effectiveRateBps: Type.Integer({
      description: 'rateBps times multiplier, at most 500',
    }),
    donationCents: Type.Integer({
      description: 'As first recorded; it never changes',
    }),
    netDonationCents: Type.Integer({
      description: 'What counts in every total',
    }),
    status: DonationStatus,
    occurredAt: IsoDateTime,
    localDate: IsoDate,
    createdAt: IsoDateTime,
    statusChangedAt: IsoDateTime,
  },
  { $id: 'Donation' },
);

const StatusHistoryEntry = Type.Object({
  status: DonationStatus,
  cause: defineEnum(['purchase', 'settlement', 'payout', 'refund', 'void']),
  changedAt: IsoDateTime,
  refundedCents: Type.Integer({
    description: 'The refunded total after this change',
  }),
  netDonationCents: Cents,
});

export const DonationDetail = Type.Object(
  {
    ...Donation.properties,
    cardBrand: Type.String({ examples: ['visa'] }),
    cardLast4: Type.String({ examples: ['4242'] }),
    statusHistory: Type.Array(StatusHistoryEntry, {
      description: 'Oldest first',
    }),
  },
  { $id: 'DonationDetail' },
);

const totalProperties = {
  totalCents: Type.Integer({ description: 'The sum of netDonationCents' }),
  donationCount: Type.Integer({ description: 'Leaves out reversed donations' }),
};

const MonthTotal = Type.Object({
  month: Type.String({ examples: ['2026-11'] }),
  ...totalProperties,
});

export const DonationSummary = Type.Object(
  {
    ...totalProperties,
    pendingCents: Cents,
    confirmedCents: Cents,
    paidOutCents: Cents,
    months: Type.Array(MonthTotal, {
      description: 'The months with a donation, newest first',
    }),
    previousYearMonths: Type.Array(MonthTotal, {
      description: 'The same for the year before `year`; empty without `year`',
    }),
    years: Type.Array(
      Type.Object({ year: Type.Integer(), ...totalProperties }),
      {
        description: 'The years with a donation, newest first. Ignores `year`',
      },
    ),
    charities: Type.Array(Type.Object({ id: Id, name: Type.String() }), {
      description:
        'The charities with a donation, by name. Ignores both filters',
    }),
  },
  { $id: 'DonationSummary' },
);
