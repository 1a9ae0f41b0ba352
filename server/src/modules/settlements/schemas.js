import { Type } from '@sinclair/typebox';
import {
  allowNull,
  Cents,
  defineBody,
  defineEnum,
  defineText,
  Id,
  IsoDateTime,
} from '../../lib/schemas.js';

export const PaymentStatus = defineEnum(['issued', 'paid']);

/** Shared by settlements, payouts and payout batches. */
export const paymentProperties = {
  totalCents: Cents,
  status: PaymentStatus,
  issuedAt: IsoDateTime,
  paidAt: allowNull(IsoDateTime),
  paymentReference: allowNull(Type.String()),
};

/** Shared by settlements and payouts, which each have a statement. */
export const statementProperties = {
  entryCount: Type.Integer(),
  donationCents: Cents,
  creditCents: Type.Integer({ description: 'Refunds and voids deducted' }),
  ...paymentProperties,
  emailedAt: allowNull({
    ...IsoDateTime,
    description: 'When the statement was last emailed',
  }),
};

export const Settlement = Type.Object(
  {
    id: Id,
    merchantId: Id,
    merchantName: Type.String(),
    ...statementProperties,
  },
  { $id: 'Settlement' },
);

export const PaymentBody = defineBody(
  { paymentReference: defineText(200) },
  { examples: [{ paymentReference: 'ACH 20481' }] },
);

/** `{}`, or no body at all. */
export const EmptyBody = allowNull(defineBody({}, { examples: [{}] }));
