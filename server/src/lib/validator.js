import Ajv from 'ajv';
import addFormats from 'ajv-formats';
import { formatValue } from './errors.js';

export function createValidator(options) {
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
export function describeSchemaError(error, httpPart) {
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
  if (keyword === 'minProperties') {
    return `must have at least one of ${Object.keys(parentSchema.properties).join(', ')}`;
  }
  if (keyword === 'const') {
    return `must be ${parentSchema.const}`;
  }
  if (keyword !== 'type' && minimum !== undefined && maximum !== undefined) {
    return `must be between ${minimum} and ${maximum}`;
  }
  return message;
}
