import { formatCode, type Language } from '@setlist/protocol';
import nodemailer from 'nodemailer';

import type { Mailer } from './mailer.ts';

const SMTP_TIMEOUT_MS = 10_000;

type Template = (code: string, lifetimeMinutes: number) => { subject: string; paragraphs: string[] };

const TEMPLATES: Record<Language, Template> = {
  en: (code, lifetimeMinutes) => ({
    subject: 'Your Chord Sheet Setlist sign-in code',
    paragraphs: [
      'Enter this code in the app to sign in:',
      code,
      `It works once and expires in ${lifetimeMinutes} minutes.`,
      'If you did not ask for it, you can ignore this email.',
    ],
  }),
  pt: (code, lifetimeMinutes) => ({
    subject: 'Seu código de acesso ao Chord Sheet Setlist',
    paragraphs: [
      'Digite este código no app para entrar:',
      code,
      `Ele vale uma única vez e expira em ${lifetimeMinutes} minutos.`,
      'Se você não pediu o código, pode ignorar este e-mail.',
    ],
  }),
};

export function createSmtpMailer({ smtpUrl, mailFrom }: { smtpUrl: string; mailFrom: string }): Mailer {
  const transport = nodemailer.createTransport({
    url: smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendSignInCode({ email, code, language, lifetimeMinutes }) {
      const { subject, paragraphs } = TEMPLATES[language](formatCode(code), lifetimeMinutes);
      await transport.sendMail({
        from: mailFrom,
        to: email,
        subject,
        text: paragraphs.join('\n\n'),
        headers: { 'Content-Language': language, 'Auto-Submitted': 'auto-generated' },
      });
    },
  };
}
