import { Type } from '@sinclair/typebox';
import {
  allowNull,
  defineBody,
  definePatchBody,
  defineText,
  Id,
  IsoDate,
} from '../../lib/schemas.js';
import { Category, RateBps, TimeZone } from '../merchants/fields.js';

const editableProperties = {
  date: { ...IsoDate, description: "A date in the merchant's time zone" },
  title: defineText(200),
  multiplier: Type.Optional(Type.Integer({ enum: [2], 'x-expected': '2' })),
  cancelled: Type.Optional(Type.Boolean()),
};

export const CreateEventBody = defineBody(
  { merchantId: Id, ...editableProperties },
  {
    examples: [
      { merchantId: '1', date: '2035-11-23', title: 'Harvest bake day' },
    ],
  },
);

export const UpdateEventBody = definePatchBody(editableProperties, {
  examples: [{ title: 'Anniversary day' }],
});

export const DoubleDonationEvent = Type.Object(
  {
    id: Id,
    merchantId: Id,
    date: IsoDate,
    title: Type.String(),
    multiplier: Type.Integer(),
    cancelled: Type.Boolean(),
  },
  { $id: 'DoubleDonationEvent' },
);

export const UpcomingEvent = Type.Object(
  {
    ...DoubleDonationEvent.properties,
    rateBps: RateBps,
    effectiveRateBps: RateBps,
    isRateCapped: Type.Boolean({
      description: 'The 5% ceiling makes effectiveRateBps less than double',
    }),
  },
  { $id: 'UpcomingEvent' },
);

export const MerchantEvent = Type.Object(
  {
    ...UpcomingEvent.properties,
    merchantName: Type.String(),
    category: Category,
    timeZone: TimeZone,
    isFollowed: Type.Boolean(),
    distanceKm: allowNull(Type.Number()),
  },
  { $id: 'MerchantEvent' },
);
