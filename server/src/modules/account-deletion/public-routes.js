import { acceptForms } from '../../plugins/hosted-pages.js';
import { EMAIL_FIELD, PASSWORD_FIELD } from '../auth/fields.js';
import { createPasswordAuthenticator } from '../auth/password-authenticator.js';
import { registerForm } from '../pages/forms.js';
import { deleteAccount } from './service.js';

const CONFIRMATION_TEXT = 'DELETE';

const CONFIRMATION_FIELD = {
  name: 'confirmation',
  label: `Type ${CONFIRMATION_TEXT} to confirm`,
  message: `Type ${CONFIRMATION_TEXT} in capital letters`,
  attributes: {
    autocomplete: 'off',
    autocapitalize: 'characters',
    pattern: ` *${CONFIRMATION_TEXT} *`,
  },
  isValid: value => value === CONFIRMATION_TEXT,
};

const DELETE_ACCOUNT_FORM = {
  url: '/account/delete',
  template: 'account-deletion/views/delete-account',
  title: 'Delete your account',
  subtitle: 'This takes effect at once and can’t be undone.',
  fields: [EMAIL_FIELD, PASSWORD_FIELD, CONFIRMATION_FIELD],
};

/** Google Play requires a way to delete an account without the app. */
export default async function registerAccountDeletionPage(app) {
  const authenticateRequest = createPasswordAuthenticator(app);
  await acceptForms(app);

  registerForm(app, DELETE_ACCOUNT_FORM, {
    async handleSubmit(request, reply) {
      const { userId } = await authenticateRequest(request);
      await deleteAccount(app, { userId });
      return reply.sendMessagePage({
        title: 'Account deleted',
        subtitle:
          'Thank you for what you raised. It still goes to your charities.',
      });
    },
  });
}
