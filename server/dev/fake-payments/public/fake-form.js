import { enableCardForm } from '../../static/cards/card-form.js';
import { enableFieldErrors } from '../../static/field-errors.js';

const form = document.querySelector('form');
const { setupId, cardNumber, expiry, postalCode } = form.elements;

function groupDigits(text, groupPattern, separator) {
  return (text.replace(/\D/g, '').match(groupPattern) ?? []).join(separator);
}

/** Reads "530" and "05/2030" as "05 / 30". */
function formatExpiry(text) {
  const digits = text
    .replace(/^([2-9]|1(?=\/))/, '0$1')
    .replace(/\D/g, '')
    .replace(/^(\d\d)20(\d\d?)$/, '$1$2');
  return groupDigits(digits.slice(0, 4), /\d{1,2}/g, ' / ');
}

async function submitCard() {
  const [expMonth, shortYear] = expiry.value.split('/').map(Number);
  const response = await fetch('/dev/payment-methods', {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({
      setupId: setupId.value,
      cardNumber: cardNumber.value,
      expMonth,
      expYear: 2000 + shortYear,
      postalCode: postalCode.value,
    }),
  });
  const { id, message } = await response.json();
  return { paymentMethodId: id, errorMessage: message };
}

cardNumber.addEventListener('input', () => {
  cardNumber.value = groupDigits(cardNumber.value, /\d{1,4}/g, ' ');
});
expiry.addEventListener('input', () => {
  expiry.value = formatExpiry(expiry.value);
});
enableFieldErrors(form);
enableCardForm(submitCard);
