import { Type } from '@sinclair/typebox';

/** Ids are numbers in query results and strings in requests and responses. */
export const Id = Type.String({
  pattern: '^[1-9][0-9]{0,14}$',
  'x-expected': 'an id such as "12"',
});

export const IdParams = Type.Object({ id: Id });

export const Cents = Type.Integer({ description: 'US cents' });

export const IsoDate = Type.String({
  format: 'date',
  'x-expected': 'a date such as "2026-11-19"',
});

export const IsoDateTime = Type.String({
  format: 'date-time',
  'x-expected': 'a time such as "2026-11-19T14:30:00Z"',
});

export const EmailAddress = Type.String({
  format: 'email',
  maxLength: 254,
  'x-expected': 'an email address',
});

export const NoContent = Type.Null({ description: 'No content' });

export const DryRunQuery = Type.Object(
  {
    dryRun: Type.Optional(
      Type.Boolean({
        default: false,
        description: 'Returns the same report and stores nothing',
      }),
    ),
  },
  // A misspelled dryRun must not store the upload.
  { additionalProperties: false },
);

export const Refusal = Type.Object(
  { code: Type.String(), message: Type.String() },
  { $id: 'Refusal', description: 'The request was refused' },
);

/** A string of at most `maxLength` characters that is not blank. */
export function defineText(maxLength, options) {
  return Type.String({
    maxLength,
    pattern: '\\S',
    'x-expected': `text of 1 to ${maxLength} characters`,
    ...options,
  });
}

export function defineEnum(values, options) {
  return Type.String({ enum: values, ...options });
}

/** A request body that refuses unknown fields, so that a misspelled one is not ignored. */
export function defineBody(properties, options) {
  return Type.Object(properties, { additionalProperties: false, ...options });
}

/** A PATCH body: any of `properties`, and at least one. */
export function definePatchBody(properties, options) {
  return Type.Partial(defineBody(properties, { minProperties: 1, ...options }));
}

/** Takes an inline schema or a named one, which it inlines. */
export function allowNull({ $id, ...schema }) {
  return Type.Unsafe({
    ...schema,
    nullable: true,
    ...(schema.enum && { enum: [...schema.enum, null] }),
  });
}

/** References a schema that a module's schemas.js exports with an `$id`. */
export function referenceSchema(schema) {
  return Type.Ref(`${schema.$id}#`);
}

/** An optional body field that null clears. */
export function defineClearable(schema) {
  return Type.Optional(allowNull(schema));
}
