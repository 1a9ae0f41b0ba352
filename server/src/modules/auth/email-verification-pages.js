import { Type } from '@sinclair/typebox';
import { registerForm } from '../pages/forms.js';
import { OPEN_APP_LINK } from '../pages/links.js';
import { markEmailVerified } from '../users/repository.js';
import { findUserToken } from './repository.js';

// Mail scanners open links, so only this form's POST verifies the address.
const VERIFY_EMAIL_FORM = {
  url: '/auth/verify-email',
  template: 'auth/views/verify-email',
  title: 'Confirm your email',
  subtitle: 'Tell us that this address is yours.',
  fields: [],
  hiddenProperties: { token: Type.String() },
};

export function registerEmailVerificationPages(app) {
  registerForm(app, VERIFY_EMAIL_FORM, {
    async handleSubmit(request, reply) {
      const now = app.clock.now();
      const userToken = await findUserToken(app.pool, {
        token: request.body.token,
        purpose: 'email_verification',
        now,
      });
      if (!userToken) {
        return reply.code(410).sendMessagePage({
          title: 'This link has expired',
          subtitle: 'Send a new one from Notification Settings in the app.',
          link: OPEN_APP_LINK,
        });
      }
      await markEmailVerified(app.pool, { userId: userToken.userId, now });
      return reply.sendMessagePage({
        title: 'Email confirmed',
        subtitle: 'Choose which emails you get in Notification Settings.',
        link: OPEN_APP_LINK,
      });
    },
  });
}
