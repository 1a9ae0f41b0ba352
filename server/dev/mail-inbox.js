import getPort from 'get-port';
import { MailDev } from 'maildev';

const LOOPBACK_ADDRESS = '127.0.0.1';

/** Starts an SMTP server and its web inbox, on 1025 and 1080 when those ports are free. */
export async function startMailInbox() {
  const smtpPort = await getPort({ host: LOOPBACK_ADDRESS, port: 1025 });
  const webPort = await getPort({ host: LOOPBACK_ADDRESS, port: 1080 });
  const mailDev = new MailDev({
    ip: LOOPBACK_ADDRESS,
    webIp: LOOPBACK_ADDRESS,
    smtp: smtpPort,
    web: webPort,
    silent: true,
  });
  await mailDev.start();
  return {
    smtpUrl: `smtp://${LOOPBACK_ADDRESS}:${smtpPort}?ignoreTLS=true`,
    webUrl: `http://${LOOPBACK_ADDRESS}:${webPort}`,
    stop: () => mailDev.stop(),
  };
}
