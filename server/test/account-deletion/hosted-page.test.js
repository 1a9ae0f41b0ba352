import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTestApp } from '../helpers/app.js';
import {
  getFormErrors,
  getHeading,
  getProfileStatus,
  postForm,
  signUp,
} from '../helpers/auth.js';

const app = await createTestApp();

function postDeletionForm({ email, password, confirmation = 'DELETE' }) {
  return postForm(app, '/account/delete', { email, password, confirmation });
}

test('deletes the account', async () => {
  const user = await signUp(app);

  const response = await postDeletionForm(user);

  assert.equal(getHeading(response), 'Account deleted');
  assert.equal(await getProfileStatus(app, user), 401);
});

for (const [fieldName, expectedErrors] of [
  ['password', { form: 'Incorrect email or password' }],
  ['confirmation', { confirmation: 'Type DELETE in capital letters' }],
]) {
  test(`keeps the account when the ${fieldName} is wrong`, async () => {
    const user = await signUp(app);

    const response = await postDeletionForm({ ...user, [fieldName]: 'wrong' });

    assert.deepEqual(getFormErrors(response), expectedErrors);
    assert.equal(await getProfileStatus(app, user), 200);
  });
}
