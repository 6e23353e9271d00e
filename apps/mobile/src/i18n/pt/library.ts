import type { libraryMessages as englishMessages } from '../en/library.ts';

export const libraryMessages: typeof englishMessages = {
  'library.import': 'Importar',
  'library.newSong': 'Nova música',
  'library.search.placeholder': 'Título, artista ou letra',
  'library.search.results': 'Melhores resultados',
  'library.filter.all': 'Todas {count, number}',
  'library.filter.key': 'Tom',
  'library.filter.key.title': 'Filtrar por tom',
  'library.filter.key.major': 'Maior',
  'library.filter.key.minor': 'Menor',
  'library.filter.key.empty': 'Nenhuma música tem tom ainda. Defina o tom ao editar uma música.',
  'library.filter.tag.title': 'Filtrar por tag',
  'library.filter.tag.selected': 'Tag {tag}',
  'library.filter.tag.empty':
    'Nenhuma tag ainda. As tags agrupam músicas por estilo ou ocasião. Toque em Selecionar para marcar várias de uma vez.',
  'library.filter.clear': 'Limpar',
  'library.filter.clearAll': 'Limpar filtros',
  'library.sort': 'Ordenar por',
  'library.sort.current': 'Ordenar por: {sort}',
  'library.sort.title': 'Título',
  'library.sort.artist': 'Artista',
  'library.sort.recent': 'Recentes',
  'library.sort.title.description': 'De A a Z',
  'library.sort.artist.description': 'De A a Z, depois por título',
  'library.sort.recent.description': 'Últimas adicionadas ou editadas primeiro',
  'library.select': 'Selecionar',
  'library.select.all': 'Selecionar todas',
  'library.select.none': 'Limpar seleção',
  'library.select.count':
    '{count, plural, =0 {Nenhuma selecionada} one {# selecionada} other {# selecionadas}}',
  'library.select.setlist': 'Setlist',
  'library.select.band': 'Banda',
  'library.addToSetlist': 'Adicionar ao setlist',
  'library.addToBand': 'Adicionar ao repertório da banda',
  'library.empty.title': 'Adicione sua primeira música',
  'library.empty.message': 'Cole uma cifra, compartilhe um link ou traga seus arquivos de outro app.',
  'library.firstSync.loading': 'Buscando suas músicas…',
  'library.firstSync.failed.title': 'Suas músicas ainda não chegaram',
  'library.firstSync.failed.offline':
    'Conecte-se à internet uma vez para baixar sua biblioteca. Depois ela funciona offline.',
  'library.firstSync.failed.server':
    'O servidor não conseguiu enviar sua biblioteca. Vamos continuar tentando.',
  'library.firstSync.failed.storage':
    'Não foi possível salvar sua biblioteca neste celular. Libere espaço e tente de novo.',
  'library.firstSync.failed.unauthorized': 'Entre de novo para baixar sua biblioteca.',
  'library.noResults.title': 'Nada encontrado',
  'library.noResults.search': 'Nenhum título, artista ou letra tem “{text}”.',
  'library.noResults.filters': 'Nenhuma música aparece com esses filtros.',
  'library.noResults.import': 'Importar uma música',
  'library.delete.title':
    '{count, plural, =0 {Excluir # músicas?} =1 {Excluir “{title}”?} other {Excluir # músicas?}}',
  'library.delete.bandUses':
    '{count, plural, =0 {Elas estão em} =1 {Ela está em} other {Elas estão em}} {repertoireCount, plural, =0 {{setlistCount, plural, =0 {# setlists de banda} =1 {1 setlist de banda} other {# setlists de banda}}} other {{repertoireCount, plural, =0 {# repertórios de banda} =1 {1 repertório de banda} other {# repertórios de banda}}{setlistCount, plural, =0 {} other { e {setlistCount, plural, =0 {# setlists de banda} =1 {1 setlist de banda} other {# setlists de banda}}}}}}. Os integrantes vão ver “Música removida” no lugar.',
  'library.delete.formerBands':
    '{bandCount, plural, =0 {Nenhuma banda da qual você saiu usa} =1 {Uma banda da qual você saiu ainda usa} other {# bandas das quais você saiu ainda usam}} {count, plural, =0 {estas músicas} =1 {esta música} other {algumas delas}}.',
  'library.delete.restoreHint':
    'Você pode {count, plural, =0 {restaurá-las} =1 {restaurá-la} other {restaurá-las}} em Ajustes por {dayCount, number} dias.',
  'library.delete.done':
    '{count, plural, =0 {Nenhuma música excluída} =1 {“{title}” excluída} other {# músicas excluídas}}',
  'library.copy.action': 'Copiar para minha biblioteca',
  'library.copy.done': 'Copiada para sua biblioteca',
  'library.tags': 'Tags',
  'library.tags.placeholder': 'Adicionar uma tag',
  'library.tags.addTyped': 'Adicionar esta tag',
  'library.tags.add': 'Adicionar a tag {tag}',
  'library.tags.remove': 'Remover a tag {tag}',
  'library.tags.limit': 'Uma música pode ter até {limit, number} tags.',
  'library.tags.shared': 'Para as {count, number} músicas selecionadas',
  'library.tags.overflow':
    'Nada foi salvo: {count, plural, =0 {# músicas ficariam} =1 {1 música ficaria} other {# músicas ficariam}} com mais de {limit, number} tags.',
  'library.tags.saved': 'Tags salvas',
  'library.tags.edit': 'Editar tags',
  'library.picker.add':
    '{count, plural, =0 {Escolha as músicas} one {Adicionar # música} other {Adicionar # músicas}}',
  'library.picker.added': 'Já incluída',
  'library.picker.source': 'Escolher de',
  'library.picker.source.repertoire': 'Repertório',
  'library.picker.source.library': 'Minha biblioteca',
  'library.picker.empty.title': 'Nenhuma música ainda',
  'library.picker.empty.repertoire': 'O repertório da banda está vazio. Escolha músicas da sua biblioteca.',
  'library.picker.empty.library': 'Crie ou importe músicas na aba Biblioteca e depois escolha aqui.',
};
