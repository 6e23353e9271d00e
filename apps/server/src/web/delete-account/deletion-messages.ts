import type { Language } from '@setlist/protocol';

const EN = {
  title: 'Delete your account',
  intro: 'This deletes your account for good, right away. It cannot be undone.',
  library: { title: 'Your library is deleted', body: 'Every song, page, note and personal setlist.' },
  bands: {
    title: 'Bands you own are deleted',
    body: 'For every member. To keep a band, hand it over in the app first.',
  },
  sharedSongs: {
    title: 'Songs you shared are removed',
    body: 'Your bandmates see “Song removed” in their place.',
  },
  setlists: { title: 'Other bands keep your setlists', body: 'They pass to the owner of each band.' },
  exportHint: 'To keep a copy of your songs, open Settings in the app and tap “Export everything” first.',
  email: 'Email',
  emailHint: 'The address you sign in with. We email you a code to confirm.',
  invalidEmail: 'Enter a valid email address.',
  sendCode: 'Send me a code',
  sendFailed: 'Could not send the email. Check the address and try again.',
  codeTitle: 'Check your email',
  codeIntro: (email: string) => `We sent a code to ${email}. Entering it deletes the account for good.`,
  code: 'Code',
  codeHint: (minuteCount: number) => `It expires in ${minuteCount} minutes.`,
  codeResent: 'We sent a new code. Only the latest one works.',
  wrongCode: 'That code is not right. Check the latest email and try again.',
  expiredCode: 'That code has expired or was tried too many times. Send a new one.',
  deleteAccount: 'Delete for good',
  deleteFailed: 'Could not delete the account. Send a new code and try again.',
  resendCode: 'Send a new code',
  changeEmail: 'Use another address',
  doneTitle: 'Deletion complete',
  doneBody: (email: string) =>
    `If ${email} had an account, it has been deleted. To remove the songs from a phone, sign out or uninstall the app there.`,
};

const PT: typeof EN = {
  title: 'Excluir sua conta',
  intro: 'Sua conta é excluída na hora e para sempre. Não dá para desfazer.',
  library: {
    title: 'Sua biblioteca será excluída',
    body: 'Todas as músicas, páginas, anotações e setlists pessoais.',
  },
  bands: {
    title: 'As bandas sob sua responsabilidade serão excluídas',
    body: 'Para todos os integrantes. Para manter uma banda, transfira-a antes pelo app.',
  },
  sharedSongs: {
    title: 'Suas músicas saem das bandas',
    body: 'Os integrantes vão ver “Música removida” no lugar.',
  },
  setlists: {
    title: 'As outras bandas ficam com seus setlists',
    body: 'Eles passam para quem é responsável por cada banda.',
  },
  exportHint:
    'Para guardar uma cópia das suas músicas, abra antes os Ajustes do app e toque em “Exportar tudo”.',
  email: 'E-mail',
  emailHint: 'O endereço que você usa para entrar. Enviamos um código para confirmar.',
  invalidEmail: 'Digite um e-mail válido.',
  sendCode: 'Enviar código',
  sendFailed: 'Não foi possível enviar o e-mail. Confira o endereço e tente de novo.',
  codeTitle: 'Digite o código',
  codeIntro: (email) => `Enviamos um código para ${email}. Ao digitá-lo, a conta é excluída para sempre.`,
  code: 'Código',
  codeHint: (minuteCount) => `Ele expira em ${minuteCount} minutos.`,
  codeResent: 'Enviamos um novo código. Só o mais recente vale.',
  wrongCode: 'Código incorreto. Confira o e-mail mais recente e tente de novo.',
  expiredCode: 'O código expirou ou houve tentativas demais. Peça um novo.',
  deleteAccount: 'Excluir para sempre',
  deleteFailed: 'Não foi possível excluir a conta. Peça um novo código e tente de novo.',
  resendCode: 'Enviar novo código',
  changeEmail: 'Usar outro endereço',
  doneTitle: 'Exclusão concluída',
  doneBody: (email) =>
    `Se ${email} tinha uma conta, ela foi excluída. Para tirar as músicas de um celular, saia da conta ou desinstale o app.`,
};

export const DELETION_MESSAGES: Record<Language, typeof EN> = { en: EN, pt: PT };
