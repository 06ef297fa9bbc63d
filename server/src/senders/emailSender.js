import nodemailer from 'nodemailer';

const SMTP_TIMEOUT_MS = 10_000;

/** @returns {import('./registry.js').Sender} */
export function createEmailSender({ smtpUrl, from }) {
  const url = new URL(smtpUrl);
  for (const option of ['connectionTimeout', 'greetingTimeout', 'socketTimeout']) {
    url.searchParams.set(option, String(SMTP_TIMEOUT_MS));
  }
  const transport = nodemailer.createTransport(url.href);

  return {
    async send({ to, title, body }) {
      await transport.sendMail({ from, to, subject: title, text: body });
    },
  };
}
