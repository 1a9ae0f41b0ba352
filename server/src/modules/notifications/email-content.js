import { formatCents } from '../../lib/amounts.js';
import { formatDate } from '../../lib/dates.js';
import { formatRate } from '../../lib/rates.js';
import { findFollowedEvent } from './event-repository.js';
import { findFollowedOffer } from './offer-repository.js';
import { summarizeMonth } from './summary-repository.js';

const TOP_MERCHANT_COUNT = 5;

// Each function returns the fields for sendEmail, or undefined when the email no longer applies.

export async function composeOfferEmail(db, params) {
  const offer = await findFollowedOffer(db, params);
  if (!offer) {
    return undefined;
  }
  const rows = [{ label: 'Where', value: offer.address }];
  if (offer.endsOn) {
    rows.push({ label: 'Until', value: formatDate(offer.endsOn, 'MMMM d, y') });
  }
  return {
    subject: `${offer.merchantName}: ${offer.title}`,
    overline: `An offer from ${offer.merchantName}`,
    heading: offer.title,
    paragraphs: offer.description ? [offer.description] : [],
    tables: [{ rows }],
    note: `Pay with your linked card and ${offer.merchantName} donates to your charity, at no extra cost to you.`,
  };
}

export async function composeEventEmail(db, params) {
  const event = await findFollowedEvent(db, params);
  if (!event) {
    return undefined;
  }
  const { merchantName, rateBps, effectiveRateBps } = event;
  const day = formatDate(event.date, 'EEEE, MMMM d');
  return {
    subject: `Double-donation day at ${merchantName} on ${day}`,
    overline: `Double-donation day at ${merchantName}`,
    heading: event.title,
    figure: {
      label: 'Your charity gets',
      value: formatRate(effectiveRateBps),
      caption:
        effectiveRateBps > rateBps
          ? `of your purchase, instead of ${formatRate(rateBps)}`
          : 'of your purchase, the most a merchant can give',
    },
    tables: [
      {
        rows: [
          { label: 'When', value: day },
          { label: 'Where', value: event.address },
        ],
      },
    ],
    note: 'Pay with your linked card at any time that day. There is nothing to show or activate.',
  };
}

export async function composeSummaryEmail(db, { userId, date: firstDate }) {
  const summary = await summarizeMonth(db, userId, firstDate);
  const { totalCents, donationCount } = summary.total;
  if (totalCents === 0) {
    return undefined;
  }
  const monthName = formatDate(firstDate, 'MMMM');
  return {
    subject: `You raised ${formatCents(totalCents)} in ${monthName}`,
    overline: 'Your monthly summary',
    heading: formatDate(firstDate, 'MMMM y'),
    figure: {
      label: 'You raised',
      value: formatCents(totalCents),
      caption: `from ${donationCount} ${donationCount === 1 ? 'purchase' : 'purchases'}, at no extra cost to you`,
    },
    tables: [
      { title: 'Your charities', rows: summary.charities.map(buildTotalRow) },
      {
        title: 'Top merchants',
        rows: summary.merchants.slice(0, TOP_MERCHANT_COUNT).map(buildTotalRow),
      },
    ],
    note: 'Late purchases and refunds can still change these figures; the app has the latest. The merchants are the donors, so this is not a tax receipt.',
  };
}

function buildTotalRow({ charityName, merchantName, totalCents }) {
  return { label: charityName ?? merchantName, value: formatCents(totalCents) };
}
