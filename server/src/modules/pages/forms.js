import { Type } from '@sinclair/typebox';
import pick from 'lodash-es/pick.js';
import { ApiError } from '../../lib/errors.js';

/**
 * @typedef {object} Field One input's rules, for the browser and the server.
 * @property {string} name
 * @property {string} label
 * @property {string} message Shown beside the input when it is not valid.
 * @property {(value: string) => boolean} isValid
 * @property {Record<string, string | number>} attributes HTML attributes of the input.
 * @property {string} [type]
 * @property {string} [hint]
 *
 * @typedef {object} Form
 * @property {string} url
 * @property {string} template
 * @property {string} title
 * @property {string} [subtitle]
 * @property {string} [summary] Lists the form's routes in the OpenAPI document.
 * @property {boolean} [isFooterHidden] For a template that links the legal pages itself.
 * @property {Field[]} fields
 * @property {object} [hiddenProperties] Schemas of the query parameters that the form posts back.
 */

/** A refusal that is shown beside the input `fieldName`. */
export class FieldError extends ApiError {
  constructor(statusCode, fieldName, message) {
    super(statusCode, 'invalid_field', message);
    this.fieldName = fieldName;
  }
}

/**
 * Registers GET and POST for `form`. `handleSubmit(request, reply)` runs when
 * every field is valid; an ApiError from it shows the form again.
 * @param {Form} form
 */
export function registerForm(app, form, { preHandler, handleSubmit }) {
  const { url, fields, hiddenProperties = {}, summary } = form;
  const schema = {
    hide: !summary,
    tags: ['Sign-in'],
    summary,
    produces: ['text/html'],
  };
  const fieldEntries = fields.map(({ name }) => [
    name,
    Type.String({ default: '' }),
  ]);

  app.get(
    url,
    {
      preHandler,
      schema: {
        ...schema,
        querystring: Type.Object(hiddenProperties),
        response: { 200: Type.String({ description: 'The empty form' }) },
      },
    },
    (request, reply) => {
      const values = pick(request.query, Object.keys(hiddenProperties));
      return reply.sendPage(form.template, { ...form, values });
    },
  );

  app.post(
    url,
    {
      preHandler,
      schema: {
        ...schema,
        consumes: ['application/x-www-form-urlencoded'],
        body: Type.Object({
          ...Object.fromEntries(fieldEntries),
          ...hiddenProperties,
        }),
        response: {
          303: Type.Null({ description: 'Location has `code` in its query' }),
          '4xx': Type.String({ description: 'The form, with its errors' }),
        },
      },
    },
    (request, reply) => submitForm({ form, handleSubmit }, request, reply),
  );
}

async function submitForm({ form, handleSubmit }, request, reply) {
  const values = request.body;
  const sendErrors = (statusCode, errors) =>
    reply.code(statusCode).sendPage(form.template, { ...form, values, errors });

  const errors = {};
  for (const { name, type, isValid, message } of form.fields) {
    if (type !== 'password') {
      values[name] = values[name].trim();
    }
    if (!isValid(values[name])) {
      errors[name] = message;
    }
  }
  if (Object.keys(errors).length > 0) {
    return sendErrors(400, errors);
  }

  try {
    return await handleSubmit(request, reply);
  } catch (error) {
    if (!(error instanceof ApiError)) {
      throw error;
    }
    const { statusCode, fieldName = 'form', message } = error;
    return sendErrors(statusCode, { [fieldName]: message });
  }
}
