import nodemailer from 'nodemailer';
import {SECOND_MS} from './rules/durations.ts';

export interface MailMessage {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  sendMail(message: MailMessage): Promise<unknown>;
}

// Nodemailer's default timeouts are minutes long, and a user is waiting.
const SMTP_TIMEOUT_MS = 8 * SECOND_MS;

export function createSmtpMailer(url: string, from: string): Mailer {
  return nodemailer.createTransport(
    {
      url,
      dnsTimeout: SMTP_TIMEOUT_MS,
      connectionTimeout: SMTP_TIMEOUT_MS,
      greetingTimeout: SMTP_TIMEOUT_MS,
      socketTimeout: SMTP_TIMEOUT_MS,
    },
    {from},
  );
}
