import { enableCardForm, showLoadError } from './card-form.js';

const PAYMENT_ELEMENT_OPTIONS = {
  layout: 'tabs',
  // A wallet's fingerprint differs from that of the card itself.
  wallets: { applePay: 'never', googlePay: 'never', link: 'never' },
  // Stripe's terms describe future charges, and Nearkind makes none.
  terms: { card: 'never' },
};

/** Stripe's frames cannot read our stylesheet, so its tokens are passed as values. */
function buildAppearance() {
  const rootStyle = window.getComputedStyle(document.documentElement);
  const getToken = name => rootStyle.getPropertyValue(`--${name}`).trim();
  return {
    variables: {
      fontFamily: getToken('font-family'),
      fontSizeBase: '16px',
      borderRadius: '12px',
      gridRowSpacing: '16px',
      colorPrimary: getToken('text-link'),
      colorBackground: getToken('surface'),
      colorText: getToken('on-surface'),
      colorTextSecondary: getToken('on-surface-variant'),
      colorTextPlaceholder: getToken('on-surface-variant'),
      colorDanger: getToken('danger'),
    },
    rules: {
      '.Label': { fontSize: '13px', fontWeight: '600' },
      '.Error': { fontSize: '13px', fontWeight: '600' },
      '.Input': {
        padding: '16px 14px',
        border: `1px solid ${getToken('outline')}`,
        boxShadow: 'none',
      },
      '.Input:focus': {
        borderColor: getToken('text-link'),
        boxShadow: `0 0 0 1px ${getToken('text-link')}`,
      },
    },
  };
}

async function confirmSetup(stripe, elements) {
  const { setupIntent, error } = await stripe.confirmSetup({
    elements,
    redirect: 'if_required',
  });
  // After a lost response, a second confirmation fails and carries the succeeded SetupIntent.
  const result = setupIntent ?? error.setup_intent;
  if (result?.status === 'succeeded') {
    return { paymentMethodId: result.payment_method };
  }
  // The Payment Element shows a validation error beside its field.
  return error.type === 'validation_error'
    ? {}
    : { errorMessage: error.message };
}

function mountPaymentElement(container) {
  const { publishableKey, clientSecret } = container.dataset;
  const stripe = window.Stripe(publishableKey, { locale: 'en' });
  const elements = stripe.elements({
    clientSecret,
    appearance: buildAppearance(),
    fonts: [{ cssSrc: `${window.location.origin}/static/fonts/index.css` }],
  });
  const paymentElement = elements.create('payment', PAYMENT_ELEMENT_OPTIONS);
  paymentElement.once('ready', () =>
    enableCardForm(() => confirmSetup(stripe, elements)),
  );
  paymentElement.once('loaderror', showLoadError);
  paymentElement.mount(container);
}

if (window.Stripe) {
  mountPaymentElement(document.getElementById('payment-element'));
} else {
  showLoadError();
}
