import { formatDate, formatTime } from '../../utils/dates';
import { formatMoney } from '../../utils/numbers';

export const OUTCOME_APPEARANCES = {
  counted: { icon: 'check-circle', tone: 'success' },
  refunded: { icon: 'undo', tone: 'danger' },
  card_not_linked: { icon: 'credit-card-off', tone: 'danger' },
  card_expired: { icon: 'credit-card-clock', tone: 'danger' },
  no_active_charity: { icon: 'heart-off', tone: 'danger' },
  merchant_paused: { icon: 'store-clock', tone: 'neutral' },
  below_minimum: { icon: 'cash-remove', tone: 'neutral' },
  unsupported_currency: { icon: 'currency-usd-off', tone: 'neutral' },
  awaiting_feed: { icon: 'clock-outline', tone: 'info' },
  no_match: { icon: 'magnify', tone: 'neutral' },
};

const CARD_OUTCOMES = ['card_not_linked', 'card_expired'];

export const isUnmatched = ({ outcome }) =>
  outcome === 'awaiting_feed' || outcome === 'no_match';

/** Returns the arguments of `navigate` for the outcome's next step, if it has one. */
export const getNextRoute = ({ outcome }, { merchantId }, card) => {
  if (!CARD_OUTCOMES.includes(outcome)) {
    const routesByOutcome = {
      no_active_charity: ['Charities'],
      merchant_paused: ['MerchantDetail', { merchantId }],
    };
    return routesByOutcome[outcome];
  }
  if (card?.status === 'active') {
    return undefined;
  }
  return card?.status === 'expired'
    ? ['AddCard', { replacedCardId: card.id }]
    : ['AddCard'];
};

export const buildOutcomeMessage = (t, check, amountCents) => {
  const {
    outcome,
    cardExpiredOn,
    cardLinkedAt,
    receivedThrough,
    nextDonationCents,
  } = check;
  const date = cardExpiredOn ?? receivedThrough;
  const sentences = [
    t(`outcome.${outcome}.message`, {
      date: date && formatDate(date),
      context: date ? undefined : 'undated',
    }),
    isUnmatched(check) &&
      cardLinkedAt &&
      t('result.linkedThatDay', { time: formatTime(cardLinkedAt) }),
    CARD_OUTCOMES.includes(outcome) &&
      nextDonationCents &&
      t('result.nextDonation', {
        purchase: formatMoney(amountCents),
        donation: formatMoney(nextDonationCents),
      }),
  ];
  return sentences.filter(Boolean).join(' ');
};
