import type { aboutMessages as englishMessages } from '../en/about.ts';

export const aboutMessages: typeof englishMessages = {
  'about.section': 'Sobre',
  'about.support': 'Falar com o suporte',
  'about.support.copied': 'Nenhum app de e-mail encontrado. O endereço foi copiado.',
  'about.privacyPolicy': 'Privacidade',
  'about.privacyPolicy.title': 'Política de privacidade',
  'about.licenses': 'Licenças de código aberto',
  'about.licenses.title': 'Licenças',
  'about.licenses.intro': 'Este app usa estas bibliotecas e fontes de código aberto.',
};
