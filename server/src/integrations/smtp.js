import nodemailer from 'nodemailer';

/** Returns a nodemailer transport: `sendMail(message)` and `close()`. */
export function createSmtpMailer({ smtpUrl, mailFrom }) {
  return nodemailer.createTransport(smtpUrl, { from: mailFrom });
}
