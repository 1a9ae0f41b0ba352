import { Type } from '@sinclair/typebox';
import {
  allowNull,
  definePatchBody,
  defineText,
  Id,
  IsoDateTime,
} from '../../lib/schemas.js';

export const DisplayName = defineText(80, {
  // Not blank, and without control characters such as a line break.
  pattern: '^(?=.*\\S)[^\\u0000-\\u001f\\u007f]+$',
});

export const User = Type.Object(
  {
    id: Id,
    email: Type.String(),
    isEmailVerified: Type.Boolean(),
    displayName: Type.String(),
    postalCode: allowNull(Type.String()),
    city: allowNull(Type.String()),
    countryCode: Type.String({ examples: ['US'] }),
    currency: Type.String({ examples: ['USD'] }),
    homeLat: allowNull(Type.Number()),
    homeLng: allowNull(Type.Number()),
    activeCharityId: allowNull(Id),
    followCount: Type.Integer(),
    createdAt: IsoDateTime,
    deletedAt: allowNull(IsoDateTime),
  },
  { $id: 'User' },
);

export const UpdateProfileBody = definePatchBody({
  displayName: DisplayName,
  postalCode: allowNull(Type.String({ description: 'null clears it' })),
  activeCharityId: Id,
});
