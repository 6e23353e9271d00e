import type { settingsMessages as englishMessages } from '../en/settings.ts';

export const settingsMessages: typeof englishMessages = {
  'settings.profile.edit': 'Alterar seu nome',
  'settings.section.appearance': 'Aparência',
  'settings.section.playing': 'Para tocar',
  'settings.section.data': 'Suas músicas',
  'settings.section.account': 'Conta',
  'settings.language': 'Idioma',
  'settings.language.system': 'Sistema',
  'settings.language.pt': 'Português',
  'settings.language.en': 'English',
  'settings.theme': 'Tema',
  'settings.theme.system': 'Sistema',
  'settings.theme.light': 'Claro',
  'settings.theme.dark': 'Escuro',
  'settings.accidentals': 'Sustenidos ou bemóis',
  'settings.accidentals.hint': 'Usados ao mudar o tom. Tons com bemol sempre usam bemóis.',
  'settings.accidentals.sharps': 'Sustenidos',
  'settings.accidentals.flats': 'Bemóis',
  'settings.signOut': 'Sair da conta',
  'settings.signOut.title': 'Sair da conta?',
  'settings.signOut.message':
    'Suas músicas saem deste celular, e suas escolhas de tom, capotraste e pedal ficam. Você vai precisar de internet para entrar de novo e baixar as músicas.',
  'settings.signOut.unauthorized':
    'Seu acesso terminou, e não dá para conferir sua conta. Se ela foi excluída, este celular pode ter a única cópia das suas músicas: exporte tudo antes.',
  'settings.signOut.unsent.title': 'Sair e perder as alterações?',
  'settings.signOut.unsent.message': 'Ao sair, você perde o que está só neste celular:',
  'settings.signOut.unsent.confirm': 'Descartar e sair',
  'settings.signOut.mutationCount':
    '{count, plural, =0 {0 alterações não enviadas} one {# alteração não enviada} other {# alterações não enviadas}}',
  'settings.signOut.draftCount':
    '{count, plural, =0 {0 rascunhos não salvos} one {# rascunho não salvo} other {# rascunhos não salvos}}',
  'settings.signOut.rejectedEditCount':
    '{count, plural, =0 {0 edições não aceitas} one {# edição não aceita} other {# edições não aceitas}}',
  'settings.signOut.pageCount':
    '{count, plural, =0 {0 páginas não enviadas} one {# página não enviada} other {# páginas não enviadas}}',
  'settings.signOut.unknownCount':
    'Alterações não enviadas e rascunhos. Não foi possível conferir se existem.',
  'settings.deleteAccount': 'Excluir conta',
  'settings.deleteAccount.intro': 'A conta {email} será excluída para sempre. Não dá para desfazer.',
  'settings.deleteAccount.library.title': 'Sua biblioteca será excluída',
  'settings.deleteAccount.library.message': 'Todas as músicas, anotações e setlists pessoais.',
  'settings.deleteAccount.bands.title': 'As bandas sob sua responsabilidade serão excluídas',
  'settings.deleteAccount.bands.message':
    '{count, plural, =0 {Você não criou nenhuma banda.} other {{names}: o repertório, os votos e os setlists somem para todos os integrantes.}}',
  'settings.deleteAccount.sharedSongs.title': 'Suas músicas saem das bandas',
  'settings.deleteAccount.sharedSongs.message': 'Os integrantes vão ver “Música removida” no lugar.',
  'settings.deleteAccount.setlists.title': 'As outras bandas ficam com seus setlists',
  'settings.deleteAccount.setlists.message': 'Eles passam para quem é responsável por cada banda.',
  'settings.deleteAccount.keepCopy': 'Antes, guarde uma cópia',
  'settings.deleteAccount.action': 'Excluir minha conta',
  'settings.deleteAccount.confirm.title': 'Excluir sua conta?',
  'settings.deleteAccount.confirm.word': 'excluir',
  'settings.deleteAccount.confirm.action': 'Excluir para sempre',
  'settings.deleteAccount.error.unauthorized': 'Entre de novo antes de excluir sua conta.',
};
