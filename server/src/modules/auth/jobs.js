import { Duration } from 'luxon';
import { runInTransaction } from '../../lib/database.js';
import { sendEmail } from '../../lib/email.js';
import { lockUserIfExists } from '../users/repository.js';
import { deleteExpiredCounters } from './counter-repository.js';
import { createUserToken, deleteExpiredTokens } from './repository.js';
import { TOKEN_LIFETIMES } from './rules.js';

// Anyone can sign up with any address, so these emails hold no text that a user wrote.
const VERIFICATION_EMAIL = {
  purpose: 'email_verification',
  path: '/auth/verify-email',
  isNeeded: user => user.emailVerifiedAt === null,
  subject: 'Confirm your email for Nearkind',
  heading: 'Welcome to Nearkind',
  paragraph:
    'Confirm that this is your address, so that we can send you your monthly summary and offers from the merchants you follow.',
  actionLabel: 'Confirm email',
  note: 'If you didn’t create a Nearkind account, ignore this email.',
};

const PASSWORD_RESET_EMAIL = {
  purpose: 'password_reset',
  path: '/auth/reset-password',
  isNeeded: () => true,
  subject: 'Reset your Nearkind password',
  heading: 'Reset your password',
  paragraph:
    'We received a request to reset the password of your Nearkind account.',
  actionLabel: 'Choose a new password',
  note: 'If you didn’t ask for it, ignore this email and your password stays the same.',
};

export const tasks = {
  sendVerificationEmail: (dependencies, { userId }) =>
    sendTokenEmail(dependencies, userId, VERIFICATION_EMAIL),

  sendPasswordResetEmail: (dependencies, { userId }) =>
    sendTokenEmail(dependencies, userId, PASSWORD_RESET_EMAIL),

  async deleteExpiredAuthRecords({ pool, clock }) {
    await deleteExpiredTokens(pool, clock.now());
    await deleteExpiredCounters(pool, clock.now());
  },
};

export const schedules = [
  { task: 'deleteExpiredAuthRecords', match: '20 * * * *' },
];

/** The job creates the token, so that its payload holds only `userId`. */
async function sendTokenEmail(dependencies, userId, template) {
  const { pool, clock, config } = dependencies;
  const { purpose, path, subject, heading } = template;
  const recipient = await runInTransaction(pool, async client => {
    const user = await lockUserIfExists(client, userId);
    if (!user || !template.isNeeded(user)) {
      return undefined;
    }
    const params = { userId, purpose, now: clock.now() };
    return { email: user.email, token: await createUserToken(client, params) };
  });
  if (!recipient) {
    return;
  }

  const lifetime = Duration.fromObject(TOKEN_LIFETIMES[purpose], {
    locale: 'en-US',
  });
  await sendEmail(dependencies, {
    to: recipient.email,
    subject,
    heading,
    paragraphs: [template.paragraph],
    action: {
      label: template.actionLabel,
      url: `${config.publicUrl}${path}?token=${recipient.token}`,
    },
    note: `This link works for ${lifetime.toHuman()}. ${template.note}`,
  });
}
