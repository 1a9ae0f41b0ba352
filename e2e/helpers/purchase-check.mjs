/** Fills in and submits the open "Missing a donation?" form, for a purchase made today. */
export async function submitPurchaseCheck(page, { merchant, amount, cardId }) {
  await page.getByRole('button', { name: /^Merchant\b/ }).click();
  await page.getByRole('searchbox').fill(merchant.name);
  await page
    .getByRole('dialog')
    .getByRole('button', { name: merchant.name })
    .click();
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
  await page.getByLabel('Amount').fill(amount);
  if (cardId) {
    await page.getByLabel('Card', { exact: true }).selectOption(cardId);
  }
  await page.getByRole('button', { name: 'Check purchase' }).click();
}
