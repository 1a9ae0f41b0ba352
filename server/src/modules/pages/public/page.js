import { enableFieldErrors } from './field-errors.js';

function togglePasswordVisibility(button) {
  const input = document.getElementById(button.getAttribute('aria-controls'));
  const isMasked = input.type === 'password';
  input.type = isMasked ? 'text' : 'password';
  button.setAttribute('aria-pressed', String(isMasked));
}

/** A second submission would cancel the first, and fail on its single-use token or new account. */
function preventDoubleSubmission(button) {
  button.form.addEventListener('submit', () => {
    button.disabled = true;
  });
  window.addEventListener('pageshow', () => {
    button.disabled = false;
  });
}

document.querySelectorAll('form').forEach(enableFieldErrors);
document
  .querySelectorAll('form button.button')
  .forEach(preventDoubleSubmission);
document.querySelector('[aria-invalid="true"]')?.focus();

for (const button of document.querySelectorAll('.password-toggle')) {
  button.addEventListener('click', () => togglePasswordVisibility(button));
  // The input keeps the focus, so the phone's keyboard stays open.
  button.addEventListener('mousedown', event => event.preventDefault());
}

document
  .querySelector('.back-button')
  ?.addEventListener('click', () => window.history.back());
