import type { panesMessages as englishMessages } from '../en/panes.ts';

export const panesMessages: typeof englishMessages = {
  'panes.hideList': 'Ocultar a lista',
  'panes.showList': 'Mostrar a lista',
  'panes.noSelection.index.title': 'Escolha uma música',
  'panes.noSelection.index.message': 'A cifra abre aqui, pronta para mudar o tom e tocar.',
  'panes.noSelection.setlists.title': 'Escolha um setlist',
  'panes.noSelection.setlists.message': 'As músicas abrem aqui, na ordem e no tom de cada uma.',
  'panes.noSelection.bands.title': 'Escolha uma banda',
  'panes.noSelection.bands.message': 'O repertório, os setlists e os integrantes abrem aqui.',
  'panes.noSelection.settings.title': 'Escolha um ajuste',
  'panes.noSelection.settings.message': 'Os ajustes que têm uma página própria abrem aqui.',
};
