const form = document.querySelector('form');
const submitButton = form.querySelector('.button');
const errorElement = document.getElementById('form-error');

/** The bridge is absent when the page is opened outside the app. */
function postToApp(message) {
  window.ReactNativeWebView?.postMessage(JSON.stringify(message));
}

function postHeight() {
  postToApp({ type: 'height', height: document.body.offsetHeight });
}

function showError(message) {
  errorElement.textContent = message;
  postToApp({ type: 'error', message });
}

/** Replaces the form's action with a reload. */
export function showLoadError() {
  showError('The card form didn’t load. Check your connection and try again.');
  submitButton.type = 'button';
  submitButton.textContent = 'Try again';
  submitButton.disabled = false;
  submitButton.addEventListener('click', () => window.location.reload());
}

/**
 * Enables the form. After a success its button stays busy, because the app
 * links the card and closes the page.
 * @param {() => Promise<{ paymentMethodId?: string, errorMessage?: string }>} submitCard
 */
export function enableCardForm(submitCard) {
  submitButton.disabled = false;
  form.addEventListener('submit', async event => {
    event.preventDefault();
    if (submitButton.disabled) {
      return;
    }
    submitButton.disabled = true;
    errorElement.textContent = '';

    const { paymentMethodId, errorMessage } = await submitCard().catch(() => ({
      errorMessage:
        'We couldn’t send your card. Check your connection and try again.',
    }));
    if (paymentMethodId) {
      postToApp({ type: 'success', paymentMethodId });
      return;
    }
    submitButton.disabled = false;
    if (errorMessage) {
      showError(errorMessage);
    }
  });
}

new window.ResizeObserver(postHeight).observe(document.body);
window.addEventListener('load', () => setTimeout(postHeight));
