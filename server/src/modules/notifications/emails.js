import { sendEmail } from '../../lib/email.js';
import { findSendableEmail, markEmailSent } from './broadcast-repository.js';
import {
  composeEventEmail,
  composeOfferEmail,
  composeSummaryEmail,
} from './email-content.js';
import { getPrefs } from './prefs-repository.js';

const OFFERS_LIST = {
  preference: 'emailOffers',
  name: 'offers and double-donation days from merchants you follow',
  reason: 'You get this email because you follow this merchant on Nearkind.',
};

const SUMMARY_LIST = {
  preference: 'emailSummary',
  name: 'your monthly summary',
  reason: 'You get this email because monthly summaries are on in Nearkind.',
};

export const EMAIL_TYPES = {
  offer: { list: OFFERS_LIST, composeEmail: composeOfferEmail },
  event: { list: OFFERS_LIST, composeEmail: composeEventEmail },
  monthly_summary: { list: SUMMARY_LIST, composeEmail: composeSummaryEmail },
};

/** Checks verification, the preference and the follow on every attempt, since a retry can be days later. */
export async function sendBroadcastEmail(dependencies, { emailId }) {
  const { pool, clock, config } = dependencies;
  const email = await findSendableEmail(pool, emailId);
  if (!email) {
    return;
  }
  const { list, composeEmail } = EMAIL_TYPES[email.type];
  const prefs = await getPrefs(pool, email.userId);
  const content =
    prefs[list.preference] &&
    (await composeEmail(pool, { ...email, now: clock.now() }));
  if (!content) {
    return;
  }
  await sendEmail(dependencies, {
    ...content,
    to: email.address,
    unsubscribe: {
      reason: list.reason,
      url: `${config.publicUrl}/unsubscribe?token=${email.unsubscribeToken}`,
    },
  });
  await markEmailSent(pool, emailId, clock.now());
}
