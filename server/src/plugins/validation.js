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
      ? bodyValidator.compile(schema)
      : repeatValidation(urlValidator.compile(schema)),
  );

  app.setSchemaErrorFormatter(([error], httpPart) =>
    httpPart === 'params'
      ? new NotFoundError('Resource', formatValue(error.data))
      : new InvalidRequestError(describeSchemaError(error, httpPart)),
  );
}

/** Ajv coerces "Infinity" to a number and skips its range; a second pass refuses that number. */
function repeatValidation(validateData) {
  return data =>
    (validateData(data) && validateData(data)) || {
      error: validateData.errors,
    };
}
