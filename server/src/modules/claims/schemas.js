import { Type } from '@sinclair/typebox';
import {
  allowNull,
  Cents,
  defineBody,
  defineEnum,
  defineText,
  Id,
  IsoDate,
  IsoDateTime,
  referenceSchema,
} from '../../lib/schemas.js';
import { MAX_PURCHASE_CENTS } from '../donations/rules.js';
import { Donation } from '../donations/schemas.js';
import { UNQUALIFIED_REASONS } from '../feeds/rules.js';
import { CLAIMABLE_OUTCOMES } from './rules.js';

const purchaseProperties = {
  merchantId: Id,
  cardId: Id,
  purchaseDate: IsoDate,
  amountCents: Type.Integer({ minimum: 1, maximum: MAX_PURCHASE_CENTS }),
};

export const PurchaseCheckBody = defineBody(
  { ...purchaseProperties, cardId: Type.Optional(Id) },
  { description: 'Omit cardId for a card that the supporter never linked' },
);

export const CreateClaimBody = defineBody({
  ...purchaseProperties,
  note: Type.Optional(defineText(500)),
});

export const AnswerBody = defineBody(
  { answer: defineText(2000) },
  {
    examples: [
      {
        answer:
          'The merchant confirmed that this purchase was paid with Apple Pay, so it could not be matched to your card.',
      },
    ],
  },
);

export const ClaimStatus = defineEnum(['open', 'answered']);

export const PurchaseCheck = Type.Object(
  {
    outcome: defineEnum([
      'counted',
      'refunded',
      'card_expired',
      ...UNQUALIFIED_REASONS,
      ...CLAIMABLE_OUTCOMES,
    ]),
    donations: Type.Array(referenceSchema(Donation), {
      description:
        'For counted and refunded, the matches. For awaiting_feed and no_match, the donations from this card and merchant within 3 days',
    }),
    cardExpiredOn: allowNull(IsoDate),
    cardLinkedAt: allowNull({
      ...IsoDateTime,
      description: 'Set when the card was linked only after purchaseDate began',
    }),
    receivedThrough: allowNull({
      ...IsoDate,
      description: 'The date of the latest purchase that the merchant has sent',
    }),
    nextDonationCents: allowNull({
      ...Cents,
      description: 'What the same purchase would raise at the current rate',
    }),
    isClaimable: Type.Boolean(),
    claimId: allowNull({
      ...Id,
      description: 'The claim already filed for this purchase',
    }),
  },
  { $id: 'PurchaseCheck' },
);

export const DonationClaim = Type.Object(
  {
    id: Id,
    ...purchaseProperties,
    merchantName: Type.String(),
    merchantCategory: Type.String({ examples: ['food'] }),
    cardBrand: Type.String({ examples: ['visa'] }),
    cardLast4: Type.String({ examples: ['4242'] }),
    outcome: defineEnum(CLAIMABLE_OUTCOMES, {
      description: 'When the claim was filed',
    }),
    note: allowNull(Type.String()),
    status: ClaimStatus,
    answer: allowNull(Type.String()),
    createdAt: IsoDateTime,
    answeredAt: allowNull(IsoDateTime),
  },
  { $id: 'DonationClaim' },
);

export const DonationClaimDetail = Type.Object(
  { ...DonationClaim.properties, currentCheck: referenceSchema(PurchaseCheck) },
  { $id: 'DonationClaimDetail' },
);
