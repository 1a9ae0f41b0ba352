import { expect } from '@playwright/test';

async function listMessageTexts(email) {
  const response = await fetch(`${process.env.MAIL_INBOX_URL}/api/email`);
  const messages = await response.json();
  return messages
    .filter(message => message.to.some(({ address }) => address === email))
    .map(message => message.text);
}

/** Waits until `email` receives a link to `pathname`, and returns that link without its origin. */
export async function waitForEmailedPath(email, pathname) {
  const linkPattern = new RegExp(`${pathname}\\?\\S+`);
  const readInbox = async () => (await listMessageTexts(email)).join('\n');
  await expect.poll(readInbox).toMatch(linkPattern);
  return linkPattern.exec(await readInbox())[0];
}
