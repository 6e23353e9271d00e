import { formatCode } from '@setlist/protocol';
import nodemailer from 'nodemailer';

import { CODE_TEMPLATES } from './code-templates.ts';
import type { Mailer } from './mailer.ts';

const SMTP_TIMEOUT_MS = 10_000;

export function createSmtpMailer({ smtpUrl, mailFrom }: { smtpUrl: string; mailFrom: string }): Mailer {
  const transport = nodemailer.createTransport(
    {
      url: smtpUrl,
      connectionTimeout: SMTP_TIMEOUT_MS,
      greetingTimeout: SMTP_TIMEOUT_MS,
      socketTimeout: SMTP_TIMEOUT_MS,
    },
    { from: mailFrom, headers: { 'Auto-Submitted': 'auto-generated' } },
  );
  return {
    async sendCode({ kind, email, code, language, lifetimeMinutes }) {
      const { subject, paragraphs } = CODE_TEMPLATES[kind][language](formatCode(code), lifetimeMinutes);
      const text = paragraphs.join('\n\n');
      await transport.sendMail({ to: email, subject, text, headers: { 'Content-Language': language } });
    },
    async sendReport({ operatorEmail, reporterEmail, subject, text }) {
      await transport.sendMail({ to: operatorEmail, replyTo: reporterEmail, subject, text });
    },
  };
}
