import type { Language } from '@setlist/protocol';

const EN = {
  formatTitle: (bandName: string) => `Join ${bandName}`,
  overline: 'You are invited to join',
  introduction: 'The band keeps its chord sheets, repertoire and setlists in the Chord Sheet Setlist app.',
  openApp: 'Open in the app',
  noApp: 'Don’t have the app yet?',
  installSteps:
    'Install it on your phone, then open this link again. Or tap Bands in the app and join with this code.',
  appStore: 'App Store',
  playStore: 'Google Play',
  code: 'Invite code',
  copy: 'Copy',
  copied: 'Copied',
  unknownTitle: 'This invite doesn’t work',
  unknownBody:
    'The band may have replaced its code, or the link is incomplete. Ask someone in the band for a new one.',
};

export const INVITE_MESSAGES: Record<Language, typeof EN> = {
  en: EN,
  pt: {
    formatTitle: (bandName) => `Entre na banda ${bandName}`,
    overline: 'Convite para entrar na banda',
    introduction: 'A banda guarda as cifras, o repertório e os setlists no app Chord Sheet Setlist.',
    openApp: 'Abrir no app',
    noApp: 'Ainda não tem o app?',
    installSteps:
      'Instale no celular e abra este link de novo. Ou toque em Bandas no app e entre com este código.',
    appStore: 'App Store',
    playStore: 'Google Play',
    code: 'Código de convite',
    copy: 'Copiar',
    copied: 'Copiado',
    unknownTitle: 'Este convite não funciona',
    unknownBody:
      'A banda pode ter trocado o código, ou o link está incompleto. Peça um novo a quem já está na banda.',
  },
};
