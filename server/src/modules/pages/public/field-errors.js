/** Shows `message` beside `input`. An empty `message` clears the error. */
function setFieldError(input, message) {
  input.setAttribute('aria-invalid', String(message !== ''));
  document.getElementById(`${input.id}-error`).textContent = message;
}

/** Replaces the browser's validation tooltips in `form` with each field's own message. */
export function enableFieldErrors(form) {
  for (const input of form.querySelectorAll('input[data-message]')) {
    input.addEventListener('input', () => setFieldError(input, ''));
    input.addEventListener('invalid', event => {
      event.preventDefault();
      setFieldError(input, input.dataset.message);
      form.querySelector('input:invalid').focus();
    });
  }
}
