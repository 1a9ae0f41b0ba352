import { once } from 'node:events';
import { after } from 'node:test';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { DEFAULT_ENVIRONMENT } from '../../dev/environment.js';
import { createSmtpMailer } from '../../src/integrations/smtp.js';

const LOOPBACK_ADDRESS = '127.0.0.1';

/**
 * Starts an SMTP server on loopback. Pass its `mailer` to createTestApp. Called
 * at the top of a file, it serves the whole file; with `testContext`, that test.
 */
export async function startSmtpServer(testContext) {
  const deliveries = [];
  let isAvailable = true;

  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onConnect(session, callback) {
      callback(isAvailable ? null : createSmtpError(421, 'Unavailable'));
    },
    onData(stream, { envelope }, callback) {
      const recipients = envelope.rcptTo.map(({ address }) => address);
      simpleParser(stream).then(message => {
        deliveries.push({ recipients, message });
        callback();
      }, callback);
    },
  });
  const listener = server.listen(0, LOOPBACK_ADDRESS);
  await once(listener, 'listening');

  const smtpUrl = `smtp://${LOOPBACK_ADDRESS}:${listener.address().port}`;
  const mailer = createSmtpMailer({
    smtpUrl,
    mailFrom: DEFAULT_ENVIRONMENT.MAIL_FROM,
  });
  (testContext ?? { after }).after(() => {
    mailer.close();
    return new Promise(resolve => server.close(resolve));
  });

  return {
    smtpUrl,
    mailer,
    /** Returns what `address` has received, oldest first, as parsed by mailparser. */
    listMessages: address =>
      deliveries
        .filter(({ recipients }) => recipients.includes(address))
        .map(({ message }) => message),
    /** While false, every connection is refused with 421. */
    setAvailable(value) {
      isAvailable = value;
    },
  };
}

/** Returns the first URL in the text part of `message` whose path starts with `pathPrefix`. */
export function findLink(message, pathPrefix) {
  return message.text
    .match(/https?:\/\/\S+/g)
    .map(link => new URL(link))
    .find(url => url.pathname.startsWith(pathPrefix));
}

function createSmtpError(responseCode, message) {
  return Object.assign(new Error(message), { responseCode });
}
