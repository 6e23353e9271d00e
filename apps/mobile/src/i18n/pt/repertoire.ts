import type { repertoireMessages as englishMessages } from '../en/repertoire.ts';

export const repertoireMessages: typeof englishMessages = {
  'repertoire.title': 'Repertório',
  'repertoire.rehearsal': 'Ensaio',
  'repertoire.summary':
    '{songCount, plural, =0 {Adicione as primeiras músicas} one {# música} other {# músicas}}{unvotedCount, plural, =0 {} other { · # sem o seu voto}}',
  'repertoire.addSongs': 'Adicionar músicas',
  'repertoire.closeSearch': 'Fechar busca',
  'repertoire.empty.title': 'Nenhuma música ainda',
  'repertoire.empty.message': 'Adicione músicas da sua biblioteca. Todos na banda podem ler a cifra e votar.',
  'repertoire.sort': 'Ordenar por',
  'repertoire.sort.current': 'Ordenar por: {sort}',
  'repertoire.sort.votesDescending': 'Mais votos',
  'repertoire.sort.votesAscending': 'Menos votos',
  'repertoire.sort.titleAscending': 'Título A–Z',
  'repertoire.sort.titleDescending': 'Título Z–A',
  'repertoire.sort.update': 'Reordenar',
  'repertoire.vote.for': 'Votar a favor de {title}',
  'repertoire.vote.against': 'Votar contra {title}',
  'repertoire.vote.score': 'Saldo de votos de {title}: {score}',
  'repertoire.addedBy': 'Adicionada por {name}',
  'repertoire.options': 'Opções da música',
  'repertoire.rehearseFromHere': 'Ensaiar a partir daqui',
  'repertoire.remove': 'Remover do repertório',
  'repertoire.remove.mode': 'Remover músicas',
  'repertoire.remove.song': 'Remover {title}',
  'repertoire.remove.notAllowed': 'Só quem adicionou ou é responsável pela banda pode remover.',
  'repertoire.remove.title': 'Remover “{title}”?',
  'repertoire.remove.message':
    'Ela sai do repertório para todos e perde os votos. Continua nos setlists e na biblioteca de quem a compartilhou.',
  'repertoire.removedSong': 'Música removida',
  'repertoire.removedSong.reason': 'Excluída por quem compartilhou',
  'repertoire.removedSong.cleanUp': 'Limpar',
  'repertoire.removedSong.cleanUpAll': 'Limpar {count, number} músicas removidas',
  'repertoire.add.title': 'Adicionar ao repertório',
  'repertoire.add.noBands':
    'Você ainda não tem banda. Crie uma para compartilhar músicas, ou entre em uma na aba Bandas.',
  'repertoire.add.alreadyAdded': 'Já está no repertório',
  'repertoire.add.notShareable': 'Esta música é de outra pessoa. Copie para a sua biblioteca primeiro.',
  'repertoire.add.full': 'Um repertório tem no máximo {limit, number} músicas.',
  'repertoire.add.toBands':
    '{count, plural, =0 {Escolha as bandas} one {Adicionar a # banda} other {Adicionar a # bandas}}',
  'repertoire.add.doneForBands': 'Adicionada a {count, number} bandas',
  'repertoire.add.done':
    '{count, plural, =0 {Nada adicionado} one {Adicionada} other {# músicas adicionadas}} ao repertório de {name}',
  'repertoire.sharing.title': 'Quem pode ver',
  'repertoire.sharing.private': 'Só você',
  'repertoire.sharing.private.message':
    'Uma banda vê a música quando ela entra no repertório ou em um setlist.',
  'repertoire.sharing.setlistCount': '{count, plural, =0 {0 setlists} one {# setlist} other {# setlists}}',
  'repertoire.sharing.formerBand': 'Você não está mais nesta banda',
  'repertoire.sharing.stop': 'Tirar acesso',
  'repertoire.sharing.stopWith': 'Tirar acesso de {name}',
  'repertoire.sharing.stop.title': 'Parar de compartilhar com {name}?',
  'repertoire.sharing.stop.message':
    'A música sai do repertório e de todos os setlists da banda, e perde os votos. Ela continua na sua biblioteca.',
};
