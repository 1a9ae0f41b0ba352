import { Type } from '@sinclair/typebox';
import { registerForm } from '../pages/forms.js';
import { OPEN_APP_LINK } from '../pages/links.js';
import { EMAIL_FIELD, NEW_PASSWORD_FIELD } from './fields.js';
import { createEmailRateLimiter } from './password-authenticator.js';
import { findUserToken } from './repository.js';
import { CodeChallenge } from './schemas.js';
import { requestPasswordReset, resetPassword } from './service.js';

const FORGOT_PASSWORD_FORM = {
  url: '/auth/forgot-password',
  template: 'auth/views/forgot-password',
  title: 'Reset your password',
  subtitle: 'We’ll email you a link to choose a new one.',
  fields: [EMAIL_FIELD],
  hiddenProperties: { codeChallenge: Type.Optional(CodeChallenge) },
};

const RESET_PASSWORD_FORM = {
  url: '/auth/reset-password',
  template: 'auth/views/reset-password',
  title: 'Choose a new password',
  subtitle: 'This signs you out on every device.',
  fields: [{ ...NEW_PASSWORD_FIELD, label: 'New password' }],
  hiddenProperties: { token: Type.String() },
};

export function registerPasswordResetPages(app) {
  const rateLimiter = createEmailRateLimiter(app, 'password-reset');

  registerForm(app, FORGOT_PASSWORD_FORM, {
    async handleSubmit(request, reply) {
      await rateLimiter.countAttempt(request);
      await requestPasswordReset(app, request.body);
      return sendEmailSentPage(reply, request.body);
    },
  });

  registerForm(app, RESET_PASSWORD_FORM, {
    async preHandler(request, reply) {
      const userToken = await findUserToken(app.pool, {
        token: (request.body ?? request.query).token,
        purpose: 'password_reset',
        now: app.clock.now(),
      });
      if (!userToken) {
        return sendExpiredPage(reply);
      }
      reply.locals = { email: userToken.email };
    },
    async handleSubmit(request, reply) {
      if (!(await resetPassword(app, request.body))) {
        return sendExpiredPage(reply);
      }
      return reply.sendMessagePage({
        title: 'Password changed',
        subtitle: 'Open Nearkind on your phone and sign in with it.',
        link: OPEN_APP_LINK,
      });
    },
  });
}

function sendEmailSentPage(reply, { codeChallenge }) {
  return reply.sendMessagePage({
    title: 'Check your email',
    subtitle:
      'If that address has a Nearkind account, a link to reset your password is on its way. Look in your spam folder too.',
    link: codeChallenge && {
      label: 'Back to sign in',
      url: `/auth/sign-in?codeChallenge=${codeChallenge}`,
    },
  });
}

function sendExpiredPage(reply) {
  return reply.code(410).sendMessagePage({
    title: 'This link has expired',
    subtitle: 'A password reset link works once, and only for a short time.',
    link: { label: 'Get a new link', url: FORGOT_PASSWORD_FORM.url },
  });
}
