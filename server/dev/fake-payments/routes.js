/** The routes that stand in for the payment provider's own API. */
export async function registerFakePaymentRoutes(app) {
  app.get('/dev/payment-methods/:id', async request => ({
    isAttached: app.paymentProvider.isAttached(request.params.id),
  }));
}
