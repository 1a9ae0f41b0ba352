export const DUPLICATE_PAYMENT_METHOD_ID = 'pm_duplicate';

export const buildCard = overrides => ({
  id: '1',
  userId: '1',
  providerPaymentMethodId: 'pm_visa',
  fingerprint: 'fp_visa',
  brand: 'visa',
  last4: '4242',
  expMonth: 8,
  expYear: 2039,
  status: 'active',
  createdAt: '2025-04-02T15:00:00.000Z',
  removedAt: null,
  ...overrides,
});

export const createState = () => ({ cards: [buildCard()], cardSetupCount: 0 });

export const routes = {
  'GET /cards': ({ state, query }) => {
    const items = state.cards.filter(
      card => query.includeRemoved || card.status !== 'removed',
    );
    return [200, { items, nextCursor: null }];
  },
  'POST /cards/setup': ({ state }) => {
    state.cardSetupCount += 1;
    const setupId = `setup_${state.cardSetupCount}`;
    const formPath = `/cards/form?token=${setupId}`;
    return [
      201,
      { setupId, formPath, formUrl: `https://api.nearkind.test${formPath}` },
    ];
  },
  'POST /cards': ({ state, body }) => {
    if (body.paymentMethodId === DUPLICATE_PAYMENT_METHOD_ID) {
      return [
        409,
        {
          code: 'card_linked_to_another_account',
          message: 'This card is linked to another account',
        },
      ];
    }
    const card = buildCard({
      id: String(state.cards.length + 1),
      providerPaymentMethodId: body.paymentMethodId,
      fingerprint: 'fp_mastercard',
      brand: 'mastercard',
      last4: '4444',
    });
    state.cards.push(card);
    return [201, card];
  },
  'DELETE /cards/{id}': ({ state, params }) => {
    state.cards = state.cards.map(card =>
      card.id === params.id
        ? { ...card, status: 'removed', removedAt: new Date().toISOString() }
        : card,
    );
    return [204];
  },
};

export const exampleRequests = {
  'POST /cards/setup': { body: { hasConsent: true } },
  'POST /cards': { body: { paymentMethodId: 'pm_mastercard' } },
};
