import nodemailer from 'nodemailer';

const LOOPBACK = ['localhost', '127.0.0.1', '[::1]'];
const PATIENCE_MS = 8000;

/** Sends `{ to, subject, text }` through the operator's server. Mail that leaves this machine must travel over TLS. */
export function createMailer({ smtpUrl, mailFrom = 'yanimda@localhost' }) {
  if (!smtpUrl) return undefined;
  const transport = nodemailer.createTransport({
    url: smtpUrl,
    requireTLS: !LOOPBACK.includes(new URL(smtpUrl).hostname),
    connectionTimeout: PATIENCE_MS,
    greetingTimeout: PATIENCE_MS,
    socketTimeout: PATIENCE_MS,
  });
  return {
    send: ({ to, subject, text }) => transport.sendMail({ from: mailFrom, to: { address: to }, subject, text }),
  };
}
