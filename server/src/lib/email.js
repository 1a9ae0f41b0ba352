import { fileURLToPath } from 'node:url';
import { Eta } from 'eta';
import { compile } from 'html-to-text';

const templates = new Eta({
  views: fileURLToPath(new URL('views', import.meta.url)),
  cache: true,
});

const convertHtmlToText = compile({
  wordwrap: false,
  selectors: [
    { selector: '.decoration', format: 'skip' },
    { selector: 'h1', options: { uppercase: false } },
    { selector: 'h2', options: { uppercase: false } },
    { selector: 'a', options: { linkBrackets: false } },
    { selector: 'table.rows', format: 'dataTable' },
  ],
});

/**
 * Sends one message in Nearkind's layout, as HTML with a text part. Every value
 * is plain text, which the layout escapes.
 *
 * @param {object} email
 * @param {string} email.to
 * @param {string} email.subject
 * @param {string} email.heading
 * @param {string} [email.overline] A short label above the heading.
 * @param {string[]} [email.paragraphs]
 * @param {{ label: string, value: string, caption?: string }} [email.figure]
 * @param {{ title?: string, rows: { label: string, value: string }[] }[]} [email.tables]
 * @param {{ label: string, url: string }} [email.action]
 * @param {string} [email.note] Small print after the action.
 * @param {{ reason: string, url: string }} [email.unsubscribe] Adds the link and RFC 8058 headers.
 * @param {object[]} [email.attachments] In nodemailer's format.
 */
export function sendEmail({ mailer, config }, email) {
  const html = templates.render('email', {
    ...email,
    operator: config.operator,
  });
  const message = {
    to: email.to,
    subject: email.subject.replace(/\s+/g, ' ').trim(),
    html,
    text: convertHtmlToText(html),
    attachments: email.attachments,
    headers: email.unsubscribe && {
      // `prepared` keeps the URL on the header's first line; some receivers miss a folded one.
      'List-Unsubscribe': {
        prepared: true,
        value: `<${email.unsubscribe.url}>`,
      },
      'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
    },
  };
  return mailer.sendMail(message).catch(error => {
    // An SMTP refusal quotes the recipient, and a job's error is logged and stored.
    throw new Error(error.message.replace(/\S+@\S+/g, '[address]'));
  });
}
