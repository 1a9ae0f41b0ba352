import Ajv from 'ajv';
import addFormats from 'ajv-formats';
import {
  formatValue,
  InvalidRequestError,
  NotFoundError,
} from '../lib/errors.js';
import { importModuleFiles } from '../lib/modules.js';
import { Refusal } from '../lib/schemas.js';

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
    (httpPart === 'body' ? bodyValidator : urlValidator).compile(schema),
  );

  app.setSchemaErrorFormatter(([error], httpPart) =>
    httpPart === 'params'
      ? new NotFoundError('Resource', formatValue(error.data))
      : new InvalidRequestError(describeSchemaError(error, httpPart)),
  );
}

function createValidator(options) {
  const validator = new Ajv({
    ...options,
    useDefaults: true,
    allowUnionTypes: true,
    verbose: true,
    keywords: ['x-expected'],
  });
  return addFormats(validator);
}

/** Names the parameter and its value. A schema's `x-expected` replaces Ajv's wording. */
function describeSchemaError(error, httpPart) {
  const { keyword, params, parentSchema, instancePath } = error;
  const path = instancePath.split('/').slice(1);
  if (keyword === 'required') {
    return `${[...path, params.missingProperty].join('.')} is required`;
  }
  if (keyword === 'additionalProperties') {
    const knownNames = Object.keys(parentSchema.properties).join(', ');
    return `${formatValue(params.additionalProperty)} is not a known field; expected ${knownNames || 'none'}`;
  }
  const name = path.join('.') || httpPart;
  return `${name} ${describeRequirement(error)}, received ${formatValue(error.data)}`;
}

function describeRequirement({ keyword, parentSchema, message }) {
  const { minimum, maximum } = parentSchema;
  if (parentSchema['x-expected']) {
    return `must be ${parentSchema['x-expected']}`;
  }
  if (keyword === 'enum') {
    return `must be one of ${parentSchema.enum.join(', ')}`;
  }
  if (keyword === 'const') {
    return `must be ${parentSchema.const}`;
  }
  if (keyword !== 'type' && minimum !== undefined && maximum !== undefined) {
    return `must be between ${minimum} and ${maximum}`;
  }
  return message;
}
