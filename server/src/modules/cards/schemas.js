import { Type } from '@sinclair/typebox';
import { pageQueryProperties } from '../../lib/pagination.js';
import {
  allowNull,
  defineBody,
  defineEnum,
  Id,
  IsoDateTime,
} from '../../lib/schemas.js';
import { CARD_BRANDS } from './rules.js';

export const Card = Type.Object(
  {
    id: Id,
    userId: Id,
    providerPaymentMethodId: Type.String(),
    fingerprint: Type.String(),
    brand: defineEnum(CARD_BRANDS),
    last4: Type.String(),
    expMonth: Type.Integer(),
    expYear: Type.Integer(),
    status: defineEnum(['active', 'expired', 'removed']),
    createdAt: IsoDateTime,
    removedAt: allowNull(IsoDateTime),
  },
  { $id: 'Card' },
);

export const CardSetup = Type.Object(
  {
    setupId: Type.String(),
    formUrl: Type.String({ description: 'The card form, valid for an hour' }),
    formPath: Type.String({ description: 'formUrl without its origin' }),
  },
  { $id: 'CardSetup' },
);

export const CardListQuery = Type.Object({
  includeRemoved: Type.Optional(Type.Boolean({ default: false })),
  ...pageQueryProperties,
});

export const CardFormQuery = Type.Object({ token: Type.String() });

export const CreateCardSetupBody = defineBody({
  hasConsent: Type.Literal(true),
});

export const CreateCardBody = defineBody({
  paymentMethodId: Type.String({
    pattern: '^[\\w-]{1,255}$',
    'x-expected': 'the id that the card form returned',
  }),
});
