import { Type } from '@sinclair/typebox';
import { defineEnum } from '../../lib/schemas.js';
import { MAX_RATE_BPS } from '../donations/rules.js';

export const Category = defineEnum([
  'food',
  'retail',
  'services',
  'health',
  'other',
]);

export const MerchantStatus = defineEnum(['active', 'paused']);

export const RateBps = Type.Integer({
  minimum: 50,
  maximum: MAX_RATE_BPS,
  description: 'Basis points: 300 is 3%',
});

export const TimeZone = Type.String({
  maxLength: 64,
  description: 'IANA name. Derived from lat and lng unless given',
  examples: ['America/New_York'],
});
