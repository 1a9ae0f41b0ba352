import { Type } from '@sinclair/typebox';
import {
  allowNull,
  Cents,
  defineBody,
  defineClearable,
  definePatchBody,
  defineText,
  EmailAddress,
  Id,
  IsoDate,
  IsoDateTime,
} from '../../lib/schemas.js';

const NullableText = allowNull(Type.String());

const Active = Type.Boolean({
  description: 'false once the charity has closed',
});

const charityProperties = {
  id: Id,
  name: Type.String(),
  alternateName: allowNull(
    Type.String({ description: 'A second name, such as that of a chapter' }),
  ),
  taxId: Type.String(),
  city: Type.String(),
  state: NullableText,
  logoUrl: NullableText,
  active: Active,
};

export const Charity = Type.Object(charityProperties, { $id: 'Charity' });

export const SupportedCharity = Type.Object(
  {
    ...charityProperties,
    charityId: Id,
    addedAt: IsoDateTime,
    isActive: Type.Boolean({
      description: "Whether this supporter's new donations go to it",
    }),
    raisedCents: Type.Integer({
      description: 'Raised by this supporter, in all years',
    }),
    raisedSince: allowNull({
      ...IsoDate,
      description: "The date of this supporter's first donation to it",
    }),
    year: Type.Integer({ description: 'The year of the figures below' }),
    communityTotalCents: Cents,
    supporterCount: Type.Integer(),
    goalCents: allowNull(Cents),
    goalPercent: allowNull(
      Type.Integer({ description: 'Rounded down; can exceed 100' }),
    ),
  },
  { $id: 'SupportedCharity' },
);

export const AdminCharity = Type.Object(
  {
    ...charityProperties,
    externalId: NullableText,
    postalCode: NullableText,
    contactEmail: NullableText,
    goalCents: allowNull(Cents),
    successorCharityId: allowNull(Id),
    totalCents: Type.Integer({
      description: 'Donated in all years, net of refunds',
    }),
    createdAt: IsoDateTime,
  },
  { $id: 'AdminCharity' },
);

export const charityInputProperties = {
  name: defineText(200),
  taxId: defineText(64),
  city: defineText(100),
  alternateName: defineClearable(defineText(200)),
  state: defineClearable(defineText(50)),
  postalCode: defineClearable(
    defineText(10, { description: 'Suggests it to supporters nearby' }),
  ),
  logoUrl: defineClearable(
    Type.String({
      format: 'uri',
      pattern: '^https?://',
      maxLength: 2000,
      'x-expected': 'an http or https URL',
    }),
  ),
  externalId: defineClearable(defineText(255)),
  contactEmail: defineClearable(EmailAddress),
  goalCents: defineClearable(
    Type.Integer({
      minimum: 1,
      maximum: 100_000_000_000,
      description: 'The goal for each calendar year',
    }),
  ),
  active: Type.Optional(Active),
  successorCharityId: defineClearable({
    ...Id,
    description: 'Receives its payouts while it is not active',
  }),
};

export const CreateCharityBody = defineBody(charityInputProperties, {
  examples: [
    {
      name: 'Harbor Light Pantry',
      taxId: '00-1234567',
      city: 'Brooklyn',
      state: 'NY',
      postalCode: '11231',
      contactEmail: 'treasurer@harborlight.example',
      goalCents: 2500000,
    },
  ],
});

export const UpdateCharityBody = definePatchBody(charityInputProperties, {
  examples: [{ goalCents: 3000000 }],
});

export const SearchText = Type.String({ maxLength: 200 });
