import { Type } from '@sinclair/typebox';
import {
  allowNull,
  Cents,
  defineEnum,
  definePatchBody,
  defineText,
  Id,
  IsoDate,
  IsoDateTime,
} from '../../lib/schemas.js';
import { RateBps } from '../merchants/fields.js';

const prefsProperties = {
  pushDonation: Type.Boolean(),
  pushDoubleDay: Type.Boolean(),
  emailOffers: Type.Boolean(),
  emailSummary: Type.Boolean(),
  pushToken: allowNull(defineText(4096)),
};

export const NotificationPrefs = Type.Object(
  { userId: Id, ...prefsProperties },
  { $id: 'NotificationPrefs' },
);

export const UpdatePrefsBody = definePatchBody(prefsProperties);

export const Notification = Type.Object(
  {
    id: Id,
    type: defineEnum([
      'donation_recorded',
      'donation_confirmed',
      'donation_paid_out',
      'double_day',
      'offer',
      'card_expiring',
      'card_expired',
      'charity_closed',
      'claim_answered',
    ]),
    createdAt: IsoDateTime,
    isRead: Type.Boolean(),
    isMuted: Type.Boolean({
      description: 'Its push preference is off, or was off at createdAt',
    }),
    merchantId: allowNull(Id),
    merchantName: allowNull(Type.String()),
    charityName: allowNull(Type.String()),
    donationId: Type.Optional(Id),
    donationCount: Type.Optional(Type.Integer()),
    donationCents: Type.Optional(Cents),
    purchaseCents: Type.Optional(Cents),
    rateBps: Type.Optional(RateBps),
    effectiveRateBps: Type.Optional(RateBps),
    eventId: Type.Optional(Id),
    claimId: Type.Optional(Id),
    offerTitle: Type.Optional(Type.String()),
    cardLast4: Type.Optional(Type.String()),
    date: Type.Optional(
      allowNull({
        ...IsoDate,
        description:
          'The date of the event or latest purchase, or the last day of the offer or card',
      }),
    ),
  },
  {
    $id: 'Notification',
    description: 'The optional fields depend on type',
  },
);

export const DoubleDayReminder = Type.Object(
  {
    eventId: Id,
    merchantId: Id,
    merchantName: Type.String(),
    date: IsoDate,
    remindAt: IsoDateTime,
    rateBps: RateBps,
    effectiveRateBps: RateBps,
  },
  { $id: 'DoubleDayReminder' },
);
