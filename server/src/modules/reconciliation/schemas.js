import { Type } from '@sinclair/typebox';
import { Id } from '../../lib/schemas.js';

const defineCents = description => Type.Integer({ description });

const recordedCents = defineCents('All donations, net of refunds and voids');

const merchantProperties = {
  recordedCents,
  unbilledCents: defineCents('In no settlement yet, net of credits'),
  billedCents: defineCents('In settlements'),
  collectedCents: defineCents('In paid settlements'),
  outstandingCents: defineCents('In settlements that await payment'),
  merchantCreditCents: defineCents(
    'Refunded after billing and not yet credited; deducted in unbilledCents',
  ),
};

const charityProperties = {
  recordedCents,
  pendingCents: defineCents('Not yet collected from merchants'),
  payableCents: defineCents('Collected, and ready for the next payout batch'),
  heldCents: defineCents('Collected for closed charities with no successor'),
  issuedPayoutCents: defineCents('In payout batches that await payment'),
  paidOutCents: defineCents('In paid payout batches'),
  charityReceivableCents: defineCents(
    'Refunded after a payout was issued and not yet offset',
  ),
};

export const MerchantBalance = Type.Object(
  { merchantId: Id, merchantName: Type.String(), ...merchantProperties },
  { $id: 'MerchantBalance', description: 'recorded = unbilled + billed' },
);

export const CharityBalance = Type.Object(
  { charityId: Id, charityName: Type.String(), ...charityProperties },
  {
    $id: 'CharityBalance',
    description:
      'recorded = pending + payable + held + issuedPayout + paidOut − charityReceivable',
  },
);

export const Reconciliation = Type.Object(
  {
    isBalanced: Type.Boolean({ description: 'No invariant is violated' }),
    ...merchantProperties,
    ...charityProperties,
    violations: Type.Array(
      Type.Object({
        invariant: Type.String(),
        description: Type.String(),
        table: Type.String({ description: 'The table of sampleIds' }),
        rowCount: Type.Integer(),
        sampleIds: Type.Array(Id),
      }),
    ),
  },
  { $id: 'Reconciliation' },
);
