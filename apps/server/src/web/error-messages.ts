import type { Language } from '@setlist/protocol';

const EN = {
  notFound: {
    title: 'There is no page here',
    body: 'Check that the whole address was copied, or ask whoever sent it for a new one.',
  },
  rateLimited: {
    title: 'Too many requests',
    body: 'This network has made too many requests. Wait a few minutes, then reload the page.',
  },
  invalidRequest: {
    title: 'That did not work',
    body: 'The address or the form was not as expected. Go back and try again.',
  },
  serverError: {
    title: 'Something went wrong',
    body: 'The problem is on our side. Reload the page in a moment.',
  },
};

export const ERROR_MESSAGES: Record<Language, typeof EN> = {
  en: EN,
  pt: {
    notFound: {
      title: 'Página não encontrada',
      body: 'Confira se o endereço foi copiado inteiro, ou peça um novo a quem enviou.',
    },
    rateLimited: {
      title: 'Muitos acessos',
      body: 'Esta rede fez acessos demais. Espere alguns minutos e recarregue a página.',
    },
    invalidRequest: {
      title: 'Não deu certo',
      body: 'O endereço ou o formulário não veio como esperado. Volte e tente de novo.',
    },
    serverError: {
      title: 'Algo deu errado',
      body: 'O problema é do nosso lado. Recarregue a página daqui a pouco.',
    },
  },
};
