/** Gives consent on Add Card and returns the frame of the provider's form. */
export async function openCardForm(page) {
  await page.getByRole('checkbox', { name: /^I agree/ }).click();
  await page.getByRole('button', { name: 'Enter card details' }).click();
  return page.frameLocator('iframe');
}

export async function submitCardForm(page, cardNumber) {
  const form = await openCardForm(page);
  await form.getByLabel('Card number').fill(cardNumber);
  await form.getByLabel('Expiry').fill(`12/${new Date().getFullYear() + 3}`);
  await form.getByLabel('Postal code').fill('10001');
  await form.getByRole('button', { name: 'Link card' }).click();
  return form;
}
