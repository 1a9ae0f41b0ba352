import { registerForm } from '../pages/forms.js';
import {
  DISPLAY_NAME_FIELD,
  EMAIL_FIELD,
  NEW_PASSWORD_FIELD,
  PASSWORD_FIELD,
} from './fields.js';
import {
  createEmailRateLimiter,
  createPasswordAuthenticator,
} from './password-authenticator.js';
import { CodeChallenge } from './schemas.js';
import { signIn, signUp } from './service.js';

const CALLBACK_PATH = '/auth/callback';

const SIGN_UP_FORM = {
  url: '/auth/sign-up',
  summary: 'The hosted sign-up page',
  template: 'auth/views/sign-up',
  title: 'Create your account',
  subtitle: 'Shop nearby. Fund what you love.',
  isFooterHidden: true,
  fields: [DISPLAY_NAME_FIELD, EMAIL_FIELD, NEW_PASSWORD_FIELD],
  hiddenProperties: { codeChallenge: CodeChallenge },
};

const SIGN_IN_FORM = {
  url: '/auth/sign-in',
  summary: 'The hosted sign-in page',
  template: 'auth/views/sign-in',
  title: 'Welcome back',
  subtitle: 'Sign in to see what you have raised.',
  fields: [EMAIL_FIELD, PASSWORD_FIELD],
  hiddenProperties: { codeChallenge: CodeChallenge },
};

export function registerSignInPages(app) {
  const signUpRateLimiter = createEmailRateLimiter(app, 'sign-up');
  const authenticateRequest = createPasswordAuthenticator(app);

  registerForm(app, SIGN_UP_FORM, {
    async handleSubmit(request, reply) {
      await signUpRateLimiter.countAttempt(request);
      return redirectToCallback(reply, await signUp(app, request.body));
    },
  });

  registerForm(app, SIGN_IN_FORM, {
    async handleSubmit(request, reply) {
      const code = await signIn(app, {
        credentials: await authenticateRequest(request),
        codeChallenge: request.body.codeChallenge,
      });
      return redirectToCallback(reply, code);
    },
  });

  // The app reads the code from this URL and closes its WebView.
  app.get(CALLBACK_PATH, { schema: { hide: true } }, (request, reply) =>
    reply.sendMessagePage({
      title: 'Signing you in…',
      subtitle: 'This only takes a moment.',
    }),
  );
}

function redirectToCallback(reply, code) {
  return reply
    .header('cache-control', 'no-store')
    .redirect(`${CALLBACK_PATH}?code=${code}`, 303);
}
