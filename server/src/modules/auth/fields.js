import addFormats from 'ajv-formats';
import { EmailAddress } from '../../lib/schemas.js';
import { DisplayName } from '../users/schemas.js';

const MIN_PASSWORD_LENGTH = 8;
const EMAIL_PATTERN = addFormats.get(EmailAddress.format);
const DISPLAY_NAME_PATTERN = new RegExp(DisplayName.pattern, 'u');
const VERBATIM_ATTRIBUTES = {
  autocapitalize: 'none',
  autocorrect: 'off',
  spellcheck: 'false',
};

export const DISPLAY_NAME_FIELD = {
  name: 'displayName',
  label: 'Name',
  message: 'Enter your name',
  attributes: {
    autocomplete: 'name',
    autocapitalize: 'words',
    maxlength: DisplayName.maxLength,
  },
  isValid: value =>
    value.length <= DisplayName.maxLength && DISPLAY_NAME_PATTERN.test(value),
};

export const EMAIL_FIELD = {
  name: 'email',
  label: 'Email',
  type: 'email',
  message: 'Enter an email like name@example.com',
  attributes: { ...VERBATIM_ATTRIBUTES, autocomplete: 'username' },
  isValid: value =>
    value.length <= EmailAddress.maxLength && EMAIL_PATTERN.test(value),
};

export const PASSWORD_FIELD = {
  name: 'password',
  label: 'Password',
  type: 'password',
  message: 'Enter your password',
  attributes: { ...VERBATIM_ATTRIBUTES, autocomplete: 'current-password' },
  isValid: value => value !== '',
};

export const NEW_PASSWORD_FIELD = {
  ...PASSWORD_FIELD,
  hint: `At least ${MIN_PASSWORD_LENGTH} characters`,
  message: `Use at least ${MIN_PASSWORD_LENGTH} characters`,
  attributes: {
    ...VERBATIM_ATTRIBUTES,
    autocomplete: 'new-password',
    minlength: MIN_PASSWORD_LENGTH,
  },
  isValid: value => value.length >= MIN_PASSWORD_LENGTH,
};
