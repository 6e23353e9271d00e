import type { Language } from '@setlist/protocol';

import type { CodeKind } from './mailer.ts';

type Template = (code: string, lifetimeMinutes: number) => { subject: string; paragraphs: string[] };

export const CODE_TEMPLATES: Record<CodeKind, Record<Language, Template>> = {
  signInCode: {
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
  },
  deletionCode: {
    en: (code, lifetimeMinutes) => ({
      subject: 'Confirm the deletion of your Chord Sheet Setlist account',
      paragraphs: [
        'This code deletes your account, your songs and the bands you own, for good. To confirm, enter it on the deletion page:',
        code,
        `It works once, expires in ${lifetimeMinutes} minutes and does not sign you in.`,
        'If you did not ask to delete your account, give this code to no one. Nothing is deleted without it.',
      ],
    }),
    pt: (code, lifetimeMinutes) => ({
      subject: 'Confirme a exclusão da sua conta no Chord Sheet Setlist',
      paragraphs: [
        'Este código exclui para sempre sua conta, suas músicas e as bandas sob sua responsabilidade. Para confirmar, digite-o na página de exclusão:',
        code,
        `Ele vale uma única vez, expira em ${lifetimeMinutes} minutos e não serve para entrar no app.`,
        'Se você não pediu a exclusão, não passe este código para ninguém. Sem ele, nada é excluído.',
      ],
    }),
  },
};
