import type { reportMessages as englishMessages } from '../en/report.ts';

export const reportMessages: typeof englishMessages = {
  'report.song': 'Denunciar música',
  'report.hint': 'Vai com seu e-mail a quem cuida do serviço. A banda não vê.',
  'report.reason': 'Motivo',
  'report.reason.copyright': 'Viola direitos autorais',
  'report.reason.offensive': 'É ofensiva ou abusiva',
  'report.reason.spam': 'É spam ou golpe',
  'report.reason.other': 'Outro motivo',
  'report.reason.missing': 'Escolha um motivo.',
  'report.details': 'Detalhes (opcional)',
  'report.send': 'Enviar denúncia',
  'report.sent': 'Denúncia enviada. Agradecemos o aviso.',
  'report.error.unauthorized': 'Seu acesso expirou. Entre de novo para enviar a denúncia.',
  'report.error.notFound': 'Esta música não pode mais ser denunciada.',
};
