import {
  formatValue,
  InvalidRequestError,
  NotFoundError,
} from '../lib/errors.js';
import { importModuleFiles } from '../lib/modules.js';
import { Refusal } from '../lib/schemas.js';
import { createValidator, describeSchemaError } from '../lib/validator.js';

/** Registers the modules' named schemas and the request validators. */
export async function registerValidation(app) {
  const schemaModules = await importModuleFiles('schemas.js');
  const schemas = [Refusal, ...schemaModules.flatMap(Object.values)].filter(
    schema => schema.$id,
  );
  schemas.forEach(schema => app.addSchema(schema));

  // Coercion would turn a null in a JSON body into false, 0 or "".
  const bodyValidator = createValidator({ schemas, coerceTypes: false });
  const urlValidator = createValidator({ schemas, coerceTypes: true });
  app.setValidatorCompiler(({ schema, httpPart }) =>
    httpPart === 'body'
      ? compileBodySchema(bodyValidator, schema)
      : compileUrlSchema(urlValidator, schema),
  );

  app.setSchemaErrorFormatter(([error], httpPart) =>
    httpPart === 'params'
      ? new NotFoundError('Resource', formatValue(error.data))
      : new InvalidRequestError(describeSchemaError(error, httpPart)),
  );
}

/** A missing body is validated as `{}`, so that the refusal names a required field. */
function compileBodySchema(validator, schema) {
  const validateBody = validator.compile(schema);
  return body => {
    const value = body ?? {};
    return validateBody(value) ? { value } : { error: validateBody.errors };
  };
}

function compileUrlSchema(validator, schema) {
  const validateValues = validator.compile(schema);
  const names = Object.keys(schema.properties);
  return values => {
    for (const name of names) {
      // An empty value is absent, except that a bare `?dryRun` must not store an upload.
      if (values[name] === '') {
        values[name] = name === 'dryRun' ? true : undefined;
      }
    }
    // Ajv coerces "Infinity" to a number and skips its range; a second pass refuses that number.
    const isValid = validateValues(values) && validateValues(values);
    return isValid || { error: validateValues.errors };
  };
}
