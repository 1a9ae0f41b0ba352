/** For display only: the server enforces the limit. */
export const MAX_ACTIVE_CARDS = 5;

export const countCardsWithStatus = (cards, status) =>
  cards.filter(card => card.status === status).length;

export const isCardLimitReached = cards =>
  countCardsWithStatus(cards, 'active') >= MAX_ACTIVE_CARDS;

/** MM/YY in every locale, as it is printed on the card. */
export const formatCardExpiry = ({ expMonth, expYear }) =>
  `${String(expMonth).padStart(2, '0')}/${String(expYear).slice(-2)}`;
