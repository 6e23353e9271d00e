import type { Language } from '@setlist/protocol';

const EN = {
  title: 'Report this page',
  intro: 'Your report goes to the people who run this service. Whoever shared the setlist does not see it.',
  reason: 'What is wrong?',
  reasons: {
    copyright: 'It infringes copyright',
    offensive: 'It is offensive or abusive',
    spam: 'It is spam or a scam',
    other: 'Something else',
  },
  missingReason: 'Choose a reason.',
  details: 'Details (optional)',
  detailsHint: 'Say which song or text you mean.',
  longDetails: (limit: number) => `Use at most ${limit} characters.`,
  email: 'Your email (optional)',
  emailHint: 'Only used to answer you.',
  invalidEmail: 'Enter a valid email address, or leave this empty.',
  send: 'Send report',
  sendFailed: 'Could not send the report. Try again.',
  back: 'Back to the setlist',
  doneTitle: 'Report sent',
  doneBody: 'Thank you. The people who run this service will look into it.',
};

const PT: typeof EN = {
  title: 'Denunciar esta página',
  intro: 'A denúncia vai para quem administra este serviço. Quem compartilhou o setlist não a vê.',
  reason: 'Qual é o problema?',
  reasons: {
    copyright: 'Viola direitos autorais',
    offensive: 'É ofensivo ou abusivo',
    spam: 'É spam ou golpe',
    other: 'Outro motivo',
  },
  missingReason: 'Escolha um motivo.',
  details: 'Detalhes (opcional)',
  detailsHint: 'Diga de qual música ou texto se trata.',
  longDetails: (limit) => `Use no máximo ${limit} caracteres.`,
  email: 'Seu e-mail (opcional)',
  emailHint: 'Usado só para responder a você.',
  invalidEmail: 'Digite um e-mail válido ou deixe em branco.',
  send: 'Enviar denúncia',
  sendFailed: 'Não foi possível enviar a denúncia. Tente de novo.',
  back: 'Voltar ao setlist',
  doneTitle: 'Denúncia enviada',
  doneBody: 'Agradecemos o aviso. Quem administra este serviço vai analisar.',
};

export const REPORT_MESSAGES: Record<Language, typeof EN> = { en: EN, pt: PT };
