import { formatDate, formatTime } from '../../utils/dates';
import { formatMoney } from '../../utils/numbers';

/** `nextScreen` is where the outcome's action leads. */
export const OUTCOME_APPEARANCES = {
  counted: { icon: 'check-circle', tone: 'success' },
  refunded: { icon: 'undo', tone: 'danger' },
  card_not_linked: {
    icon: 'credit-card-off',
    tone: 'danger',
    nextScreen: 'AddCard',
  },
  card_expired: {
    icon: 'credit-card-clock',
    tone: 'danger',
    nextScreen: 'Cards',
  },
  no_active_charity: {
    icon: 'heart-off',
    tone: 'danger',
    nextScreen: 'Charities',
  },
  merchant_paused: {
    icon: 'store-clock',
    tone: 'neutral',
    nextScreen: 'MerchantDetail',
  },
  below_minimum: { icon: 'cash-remove', tone: 'neutral' },
  unsupported_currency: { icon: 'currency-usd-off', tone: 'neutral' },
  awaiting_feed: { icon: 'clock-outline', tone: 'info' },
  no_match: { icon: 'magnify', tone: 'neutral' },
};

const CARD_OUTCOMES = ['card_not_linked', 'card_expired'];

export const isUnmatched = ({ outcome }) =>
  outcome === 'awaiting_feed' || outcome === 'no_match';

/** Returns the screen that resolves the outcome; none when the card has been linked since. */
export const getNextScreen = ({ outcome }, card) =>
  CARD_OUTCOMES.includes(outcome) && card?.status === 'active'
    ? undefined
    : OUTCOME_APPEARANCES[outcome].nextScreen;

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
