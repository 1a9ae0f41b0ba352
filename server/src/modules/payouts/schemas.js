import { Type } from '@sinclair/typebox';
import { Id, referenceSchema } from '../../lib/schemas.js';
import {
  paymentProperties,
  statementProperties,
} from '../settlements/schemas.js';

export const Payout = Type.Object(
  {
    id: Id,
    batchId: Id,
    charityId: Id,
    charityName: Type.String(),
    payeeCharityId: {
      ...Id,
      description: 'The charity to pay: charityId, or its successor',
    },
    payeeName: Type.String(),
    ...statementProperties,
  },
  { $id: 'Payout' },
);

export const PayoutBatchSummary = Type.Object(
  { id: Id, payoutCount: Type.Integer(), ...paymentProperties },
  { $id: 'PayoutBatchSummary' },
);

export const PayoutBatch = Type.Object(
  {
    ...PayoutBatchSummary.properties,
    payouts: Type.Array(referenceSchema(Payout)),
  },
  { $id: 'PayoutBatch' },
);
