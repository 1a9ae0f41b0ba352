export async function openSignInForm(page) {
  await page.getByRole('button', { name: 'Sign in' }).click();
  return page.frameLocator('iframe');
}

export async function signIn(page, { email, password }) {
  const form = await openSignInForm(page);
  await form.getByLabel('Email').fill(email);
  await form.getByLabel('Password', { exact: true }).fill(password);
  await form.getByRole('button', { name: 'Sign in' }).click();
  return form;
}

export async function signUp(page, { email }) {
  await page.getByRole('button', { name: 'Sign up' }).click();
  const form = page.frameLocator('iframe');
  await form.getByLabel('Name').fill('Sam Rivera');
  await form.getByLabel('Email').fill(email);
  await form
    .getByLabel('Password', { exact: true })
    .fill('correct-horse-battery');
  await form.getByRole('button', { name: 'Create account' }).click();
}

export async function signOut(page) {
  await page.getByRole('tab', { name: 'Account' }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('button', { name: 'Yes, sign out' }).click();
}

/** Completes step 1 of onboarding. */
export async function chooseFirstCharity(page) {
  await page.getByRole('radio').first().click();
  await page.getByRole('button', { name: 'Continue' }).click();
}
