import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { loadStatement } from '../../src/modules/statements/service.js';
import { buildStatementEmail } from '../../src/modules/statements/views/email.js';
import { createTestApp } from '../helpers/app.js';
import { createCharity, createMerchant } from '../helpers/factories.js';
import { runQueuedJobs } from '../helpers/jobs.js';
import { updateMerchant } from '../helpers/merchants.js';
import {
  createPaidOutDonation,
  createPendingDonation,
  issueSettlement,
} from '../helpers/money-flow.js';
import { ADMIN, requestJson, sendRequest } from '../helpers/requests.js';
import { startSmtpServer } from '../helpers/smtp.js';

const smtp = await startSmtpServer();
const app = await createTestApp({ mailer: smtp.mailer });

const generateAddress = () => `${randomUUID()}@example.com`;

async function billMerchant(fields) {
  const merchant = await createMerchant(app, fields);
  await createPendingDonation(app, { merchant });
  return issueSettlement(app, merchant);
}

async function deliverMessages(address) {
  await runQueuedJobs(app);
  return smtp.listMessages(address);
}

test("emails a settlement's PDF and CSV to the merchant", async () => {
  const contactEmail = generateAddress();
  await billMerchant({ contactEmail });

  const [message] = await deliverMessages(contactEmail);

  const [pdf, csv] = message.attachments;
  assert.match(message.subject, /^Nearkind merchant statement S-\d+: \$1\.20$/);
  assert.match(pdf.content.toString(), /^%PDF/);
  assert.match(csv.content.toString(), /,40\.00,3,1\.20/);
});

test('attaches only the PDF of a statement with more than 100,000 lines', async () => {
  const { id } = await billMerchant();
  const statement = await loadStatement(app, { typeName: 'settlement', id });
  const lines = Array(100_001).fill(statement.lines[0]);

  const { attachments, note } = await buildStatementEmail({
    ...statement,
    lines,
  });

  assert.deepEqual(
    attachments.map(attachment => attachment.contentType),
    ['application/pdf'],
  );
  assert.match(note, /Its CSV file is too large for email/);
});

test("emails a payout's statement to the charity once", async () => {
  const contactEmail = generateAddress();
  const charity = await createCharity(app, { contactEmail });
  await createPaidOutDonation(app, { charity });

  const messages = await deliverMessages(contactEmail);

  assert.equal(messages.length, 1);
  assert.match(messages[0].text, /Payout amount\n\$1\.20/);
});

test("emails a closed charity's statement to its successor", async () => {
  const contactEmail = generateAddress();
  const successor = await createCharity(app, { contactEmail });
  const charity = await createCharity(app, {
    name: 'Old Mill Trust',
    active: false,
    successorCharityId: successor.id,
  });
  await createPaidOutDonation(app, { charity });

  const [message] = await deliverMessages(contactEmail);

  assert.match(
    message.text,
    /Old Mill Trust\. You receive them as its successor/,
  );
});

test('sends a statement when SMTP returns, and records when', async () => {
  const { id } = await billMerchant({ contactEmail: generateAddress() });
  const getEmailedAt = async () =>
    (await requestJson(app, ADMIN, `GET /admin/settlements/${id}`)).emailedAt;
  smtp.setAvailable(false);
  await runQueuedJobs(app);
  smtp.setAvailable(true);
  assert.equal(await getEmailedAt(), null);

  await runQueuedJobs(app);

  assert.equal(await getEmailedAt(), '2026-11-19T17:00:00.000Z');
});

test('emails a statement again, to a contactEmail added later', async () => {
  const contactEmail = generateAddress();
  const { id, merchantId } = await billMerchant();
  await runQueuedJobs(app);
  await updateMerchant(app, { id: merchantId }, { contactEmail });

  await requestJson(app, ADMIN, `POST /admin/settlements/${id}/email`);

  assert.equal((await deliverMessages(contactEmail)).length, 1);
});

test('refuses to email a merchant that has no contactEmail', async () => {
  const { id } = await billMerchant();

  const route = `POST /admin/settlements/${id}/email`;
  const response = await sendRequest(app, ADMIN, route);

  assert.equal(response.json().code, 'no_contact_email');
});
