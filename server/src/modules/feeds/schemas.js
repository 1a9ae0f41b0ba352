import { Type } from '@sinclair/typebox';
import {
  allowNull,
  Cents,
  defineBody,
  defineEnum,
  Id,
  IsoDate,
  IsoDateTime,
} from '../../lib/schemas.js';
import { RowErrorEntry } from '../../lib/uploads.js';
import { UNQUALIFIED_REASONS } from './rules.js';

export const UnqualifiedReason = defineEnum(UNQUALIFIED_REASONS);

// Rows have no schema here: parser.js validates them one by one, so that a bad row costs no other.
export const FeedBody = defineBody(
  {
    transactions: Type.Array(Type.Unknown(), {
      description:
        'Purchases `{ feedRef, cardFingerprint, amountCents, currency, occurredAt, refundedCents? }` ' +
        'and refunds `{ type: "refund", feedRef, originalFeedRef, amountCents, occurredAt }`',
    }),
  },
  {
    examples: [
      {
        transactions: [
          {
            feedRef: 'ch_1001',
            cardFingerprint: 'Qm4kT8vB2nLr6XcA',
            amountCents: 4000,
            currency: 'USD',
            occurredAt: '2026-11-19T14:30:00Z',
          },
          {
            type: 'refund',
            feedRef: 're_1001',
            originalFeedRef: 'ch_1001',
            amountCents: 1000,
            occurredAt: '2026-11-20T09:00:00Z',
          },
        ],
      },
    ],
  },
);

const reportCountProperties = {
  rowCount: Type.Integer({
    description: 'storedCount + duplicateCount + skippedCount + errorCount',
  }),
  storedCount: Type.Integer({ description: 'New purchase and refund rows' }),
  donationCount: Type.Integer(),
  donationCents: Type.Integer({
    description: 'The new donations, after the refunds known so far',
  }),
  refundCount: Type.Integer({
    description: 'New refund rows, and purchases whose refundedCents grew',
  }),
  duplicateCount: Type.Integer({
    description: 'Rows with a known feedRef, conflicts included',
  }),
  conflictCount: Type.Integer(),
  skippedCount: Type.Integer({
    description: 'Failed, cancelled and uncaptured payments',
  }),
  errorCount: Type.Integer(),
  unqualifiedCounts: Type.Object(
    Object.fromEntries(
      UNQUALIFIED_REASONS.map(reason => [reason, Type.Integer()]),
    ),
  ),
};

const reportListProperties = {
  conflicts: Type.Array(
    Type.Object({
      rowNumber: Type.Integer(),
      feedRef: Type.String(),
      fields: Type.Array(Type.String()),
      message: Type.String(),
    }),
  ),
  errors: Type.Array(RowErrorEntry),
};

export const ImportReport = Type.Object(
  {
    importId: allowNull({ ...Id, description: 'null in a dry run' }),
    ...reportCountProperties,
    ...reportListProperties,
  },
  { $id: 'ImportReport' },
);

export const FeedImport = Type.Object(
  {
    id: Id,
    merchantId: Id,
    merchantName: Type.String(),
    format: defineEnum(['json', 'csv']),
    matchRate: allowNull(
      Type.Number({ description: 'Donations per new purchase, from 0 to 1' }),
    ),
    ...reportCountProperties,
    latestPurchaseAt: allowNull(IsoDateTime),
    createdAt: IsoDateTime,
    voidedAt: allowNull(IsoDateTime),
    voidReason: allowNull(Type.String()),
  },
  { $id: 'FeedImport' },
);

export const FeedImportDetail = Type.Object(
  { ...FeedImport.properties, ...reportListProperties },
  { $id: 'FeedImportDetail' },
);

export const Transaction = Type.Object(
  {
    id: Id,
    merchantId: Id,
    importId: Id,
    feedRef: Type.String(),
    cardFingerprint: allowNull(
      Type.String({ description: 'null once erased' }),
    ),
    amountCents: Type.Integer(),
    refundedCents: Type.Integer(),
    currency: Type.String(),
    occurredAt: IsoDateTime,
    localDate: IsoDate,
    unqualifiedReason: allowNull(UnqualifiedReason),
    isVoided: Type.Boolean(),
    donationId: allowNull(Id),
    donationStatus: allowNull(Type.String()),
    netDonationCents: allowNull(Cents),
  },
  { $id: 'Transaction' },
);
