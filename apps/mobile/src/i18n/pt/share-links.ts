import type { shareLinksMessages as englishMessages } from '../en/share-links.ts';

export const shareLinksMessages: typeof englishMessages = {
  'shareLinks.title': 'Link na web',
  'shareLinks.hint': 'Sempre atualizado, e abre sem o app',
  'shareLinks.until': 'Funciona até {date}',
  'shareLinks.createdBy': 'Criado por {name}',
  'shareLinks.banner': 'Link ativo até {date}',
  'shareLinks.banner.waiting':
    '{count, plural, =0 {0 músicas aguardam} one {# música aguarda} other {# músicas aguardam}} {memberCount, plural, =0 {0 integrantes} one {{name}} other {# integrantes}}',
  'shareLinks.banner.action': 'Gerenciar',

  'shareLinks.about.readers': 'Abre em qualquer navegador',
  'shareLinks.about.readers.detail': 'Quem tiver o link vê o setlist, com as observações e as suas cifras.',
  'shareLinks.about.updates': 'Sempre atualizado',
  'shareLinks.about.updates.detail': 'Acompanha as mudanças de ordem, tom e cifra.',
  'shareLinks.about.expiry': 'Expira sozinho',
  'shareLinks.about.expiry.detail':
    '{dayCount} dias após a data do setlist, e dura pelo menos {minDayCount} dias.',

  'shareLinks.create': 'Criar link',
  'shareLinks.create.pending': 'Criando o link…',
  'shareLinks.create.done': 'O link está pronto',
  'shareLinks.create.offline': 'Não foi possível criar o link sem conexão.',
  'shareLinks.create.unauthorized': 'Entre na sua conta de novo para criar um link.',
  'shareLinks.create.failed': 'Não foi possível criar o link. Tente de novo.',
  'shareLinks.offline.none': 'Sem conexão. Para criar um link, você precisa de internet.',
  'shareLinks.offline.live':
    'Sem conexão. O link continua funcionando, e só pode ser desativado com internet.',

  'shareLinks.copy': 'Copiar',
  'shareLinks.copied': 'Link copiado',
  'shareLinks.send': 'Enviar link',
  'shareLinks.send.failed': 'Não foi possível enviar o link. Tente copiar.',

  'shareLinks.revoke': 'Desativar link',
  'shareLinks.revoke.title': 'Desativar o link de {name}?',
  'shareLinks.revoke.message': 'Ele para de funcionar para todos. Um novo link terá outro endereço.',
  'shareLinks.revoke.confirm': 'Desativar',
  'shareLinks.revoke.pending': 'Desativando o link…',
  'shareLinks.revoke.done': 'O link não funciona mais',
  'shareLinks.revoke.offline': 'O link continua funcionando. Conecte-se para desativar.',
  'shareLinks.revoke.unauthorized': 'O link continua funcionando. Entre na sua conta de novo para desativar.',
  'shareLinks.revoke.failed': 'Não foi possível desativar o link, e ele ainda pode funcionar. Tente de novo.',
  'shareLinks.endWarning':
    '{count, plural, =0 {Nenhum link para de funcionar.} one {O link de “{name}” para de funcionar.} other {Os links de # setlists param de funcionar.}}',

  'shareLinks.hidden.title': 'Só título e tom',
  'shareLinks.hidden.own': 'Suas músicas',
  'shareLinks.hidden.waiting': 'Aguardando {name}',
  'shareLinks.hidden.declined': '{name} não permitiu por enquanto',
  'shareLinks.hidden.formerMember': 'De alguém que saiu da banda',
  'shareLinks.hidden.personal': 'O link mostra só as suas cifras. Ficam de fora: {titles}',

  'shareLinks.consent.question': 'Mostrar suas cifras no link?',
  'shareLinks.consent.explanation':
    'Quem abre o link vê só o título e o tom {count, plural, =0 {das suas músicas} one {de {title}} other {das suas # músicas}}. Sua resposta vale para todos os links de {name}.',
  'shareLinks.consent.allow': 'Permitir',
  'shareLinks.consent.decline': 'Agora não',
  'shareLinks.consent.allowed': 'Permitido nos links desta banda. Mude nos ajustes da banda.',
  'shareLinks.consent.declined': 'Você pode permitir depois nos ajustes da banda.',

  'shareLinks.setting': 'Mostrar minhas cifras nos links',
  'shareLinks.setting.hint': 'Vale para os links de outros integrantes.',
  'shareLinks.setting.pending': 'Os links ainda mostram suas cifras até este celular sincronizar.',

  'shareLinks.song.readers': 'Link até {date}',
  'shareLinks.song.pending': 'O link ainda mostra esta cifra até este celular sincronizar',
  'shareLinks.song.stop': 'Tirar acesso do link de {name}',
  'shareLinks.withdraw.title': 'Ocultar suas cifras nos links de {name}?',
  'shareLinks.withdraw.message':
    'Os links que outros integrantes criam passam a mostrar só o título e o tom das suas músicas.',

  'recovery.mutation.setShareLinkConsent': 'Sua escolha para links alterada',
};
