import nodemailer from 'nodemailer';
import { settings } from '../config/settings.js';

const TIMEOUT_MS = 10_000;

let transport;

export const canSendMail = () => Boolean(settings.smtpUrl);

/** Plain text only, so that nothing a member typed can become markup. */
export function sendMail({ to, subject, text }) {
  transport ??= nodemailer.createTransport({
    url: settings.smtpUrl,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  return transport.sendMail({ from: settings.mailFrom, to, subject, text });
}
