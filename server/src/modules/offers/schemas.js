import { Type } from '@sinclair/typebox';
import {
  allowNull,
  defineBody,
  defineClearable,
  definePatchBody,
  defineText,
  Id,
  IsoDate,
} from '../../lib/schemas.js';

const editableProperties = {
  title: defineText(200),
  description: defineClearable(defineText(2000)),
  startsOn: Type.Optional({
    ...IsoDate,
    description: "The first day. Defaults to the merchant's today",
  }),
  endsOn: defineClearable({
    ...IsoDate,
    description: 'The last day, or null for no end',
  }),
  cancelled: Type.Optional(Type.Boolean()),
};

export const CreateOfferBody = defineBody(
  { merchantId: Id, ...editableProperties },
  {
    examples: [
      {
        merchantId: '1',
        title: 'Free coffee with any loaf',
        description: 'Mention Nearkind at the counter.',
      },
    ],
  },
);

export const UpdateOfferBody = definePatchBody(editableProperties, {
  examples: [{ cancelled: true }],
});

export const Offer = Type.Object(
  {
    id: Id,
    merchantId: Id,
    title: Type.String(),
    description: allowNull(Type.String()),
    startsOn: IsoDate,
    endsOn: allowNull(IsoDate),
    cancelled: Type.Boolean(),
  },
  { $id: 'Offer' },
);
