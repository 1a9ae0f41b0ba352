/** An in-memory `paymentProvider`. */
export function createFakePaymentProvider() {
  const detachedIds = new Set();
  return {
    async detachPaymentMethod(paymentMethodId) {
      detachedIds.add(paymentMethodId);
    },
    isAttached: paymentMethodId => !detachedIds.has(paymentMethodId),
  };
}
