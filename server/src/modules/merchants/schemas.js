import { Type } from '@sinclair/typebox';
import {
  DEFAULT_RADIUS_KM,
  defineRadiusKm,
  Latitude,
  Longitude,
  originQueryProperties,
} from '../../lib/geography.js';
import {
  allowNull,
  Cents,
  defineBody,
  defineClearable,
  defineEnum,
  definePatchBody,
  defineText,
  EmailAddress,
  Id,
  IsoDate,
  IsoDateTime,
  referenceSchema,
} from '../../lib/schemas.js';
import { UpcomingEvent } from '../events/schemas.js';
import { Offer } from '../offers/schemas.js';
import { Category, MerchantStatus, RateBps, TimeZone } from './fields.js';

const editableProperties = {
  name: defineText(200),
  category: Category,
  address: defineText(300),
  lat: Latitude,
  lng: Longitude,
  rateBps: RateBps,
  status: Type.Optional(MerchantStatus),
  timeZone: Type.Optional(TimeZone),
  externalId: defineClearable(defineText(255)),
  contactEmail: defineClearable(EmailAddress),
};

export const CreateMerchantBody = defineBody(editableProperties, {
  examples: [
    {
      name: 'Juniper Street Cafe',
      category: 'food',
      address: '18 Juniper Street, New York, NY 10003',
      lat: 40.7317,
      lng: -73.9885,
      rateBps: 300,
      contactEmail: 'owner@juniper.example',
    },
  ],
});

export const UpdateMerchantBody = definePatchBody(editableProperties, {
  examples: [{ rateBps: 350 }],
});

export const NameQuery = Type.Optional(
  Type.String({ maxLength: 200, description: 'Part of the name' }),
);

export const filterQueryProperties = {
  ...originQueryProperties,
  radiusKm: defineRadiusKm({ default: DEFAULT_RADIUS_KM }),
  category: Type.Optional(Category),
  followed: Type.Optional(Type.Boolean({ default: false })),
  query: NameQuery,
};

export const MerchantMatch = Type.Object(
  {
    id: Id,
    name: Type.String(),
    category: Category,
    address: Type.String(),
    status: MerchantStatus,
  },
  { $id: 'MerchantMatch' },
);

const entityProperties = {
  ...MerchantMatch.properties,
  lat: Latitude,
  lng: Longitude,
  timeZone: TimeZone,
  rateBps: RateBps,
};

export const AdminMerchant = Type.Object(
  {
    ...entityProperties,
    externalId: allowNull(Type.String()),
    contactEmail: allowNull(Type.String()),
    latestPurchaseAt: allowNull({
      ...IsoDateTime,
      description: 'The latest purchase received in an import that is not void',
    }),
    createdAt: IsoDateTime,
  },
  { $id: 'AdminMerchant' },
);

export const Merchant = Type.Object(
  {
    ...entityProperties,
    distanceKm: allowNull(Type.Number()),
    isFollowed: Type.Boolean(),
    localDate: { ...IsoDate, description: "The merchant's today" },
    isDoubleToday: Type.Boolean(),
    effectiveRateBps: RateBps,
    isRateCapped: Type.Boolean(),
    example: Type.Object({
      purchaseCents: Cents,
      usualDonationCents: Cents,
      todayDonationCents: Cents,
    }),
  },
  { $id: 'Merchant' },
);

export const MerchantDetail = Type.Object(
  {
    ...Merchant.properties,
    contribution: Type.Object(
      {
        totalCents: Cents,
        yearTotalCents: Cents,
        yearPurchaseCount: Type.Integer(),
        lastPurchaseDate: allowNull(IsoDate),
      },
      { description: 'What the supporter has raised at this merchant' },
    ),
    events: Type.Array(referenceSchema(UpcomingEvent)),
    offers: Type.Array(referenceSchema(Offer)),
  },
  { $id: 'MerchantDetail' },
);

export const SearchOrigin = Type.Object(
  {
    type: defineEnum(['coordinates', 'postal_code']),
    postalCode: Type.Optional(Type.String()),
    city: Type.Optional(Type.String()),
    lat: Type.Optional(Latitude),
    lng: Type.Optional(Longitude),
  },
  {
    $id: 'SearchOrigin',
    description:
      "The request's own coordinates are not repeated, so that a cached response does not store them",
  },
);
