import { updateRow } from '../../lib/database.js';
import { sendEmail } from '../../lib/email.js';
import { ConflictError } from '../../lib/errors.js';
import { enqueueJobs, JOB_PRIORITIES } from '../../lib/jobs.js';
import { PAYOUT_STATEMENT } from './payout-statement.js';
import { SETTLEMENT_STATEMENT } from './settlement-statement.js';
import { buildStatementEmail } from './views/email.js';
import { buildStatement } from './views/statement.js';

export const STATEMENT_TYPES = {
  settlement: SETTLEMENT_STATEMENT,
  payout: PAYOUT_STATEMENT,
};

export async function loadStatement({ pool, config }, { typeName, id }) {
  const type = STATEMENT_TYPES[typeName];
  return buildStatement({
    type,
    record: await type.getRecord(pool, id),
    lines: await type.listLines(pool, id),
    operator: config.operator,
  });
}

export function enqueueStatementEmails(db, typeName, ids) {
  const payloads = ids.map(id => ({ typeName, id }));
  return enqueueJobs(db, 'sendStatementEmail', payloads, {
    priority: JOB_PRIORITIES.statement,
  });
}

/** For a statement whose contactEmail was missing or wrong when it was issued. */
export async function resendStatementEmail({ pool }, { typeName, id }) {
  const record = await STATEMENT_TYPES[typeName].getRecord(pool, id);
  if (!record.contactEmail) {
    throw new ConflictError(
      'no_contact_email',
      `${record.recipientName} has no contactEmail`,
    );
  }
  await enqueueStatementEmails(pool, typeName, [id]);
  return { contactEmail: record.contactEmail };
}

export async function sendStatementEmail(dependencies, { typeName, id }) {
  const { pool, clock } = dependencies;
  const { contactEmail } = await STATEMENT_TYPES[typeName].getRecord(pool, id);
  if (!contactEmail) {
    return;
  }
  const statement = await loadStatement(dependencies, { typeName, id });
  const email = await buildStatementEmail(statement);
  await sendEmail(dependencies, { to: contactEmail, ...email });
  await updateRow(pool, statement.type.table, id, { emailedAt: clock.now() });
}
