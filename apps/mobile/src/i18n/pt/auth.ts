import type { authMessages as englishMessages } from '../en/auth.ts';

export const authMessages: typeof englishMessages = {
  'auth.headline': '[G]A banda [D/F#]toda\n[Em7]no mesmo\n[C(add9)]tom.',
  'auth.welcome': 'Vamos começar',
  'auth.email': 'E-mail',
  'auth.email.placeholder': 'voce@exemplo.com',
  'auth.email.invalid': 'Digite um endereço como voce@exemplo.com',
  'auth.email.submit': 'Receber um código',
  'auth.email.hasCode': 'Já tenho um código',
  'auth.email.hint': 'Sem senha. O código chega por e-mail.',
  'auth.code': 'Código',
  'auth.code.title': 'Confira seu e-mail',
  'auth.code.sentTo': 'Digite o código que enviamos para',
  'auth.code.hint': 'Ele vale por 10 minutos. Não chegou? Olhe na caixa de spam.',
  'auth.code.incomplete': 'O código tem {length, number} letras e números',
  'auth.code.paste': 'Colar código',
  'auth.code.notInClipboard': 'Primeiro copie o código do e-mail',
  'auth.code.submit': 'Entrar',
  'auth.code.resend': 'Enviar novo código',
  'auth.code.resent': 'Novo código enviado. Os anteriores não valem mais.',
  'auth.error.wrongCode': 'Código incorreto. Confira o e-mail mais recente e tente de novo.',
  'auth.error.expiredCode': 'O código expirou ou houve tentativas demais. Peça um novo.',
  'auth.error.rateLimited':
    'Muitas tentativas. Espere {minuteCount, plural, =0 {um instante} one {# minuto} other {# minutos}} e tente de novo.',
  'auth.error.offline': 'Sem conexão. Confira a sua internet e tente de novo.',
  'auth.error.upgradeRequired': 'Atualize o app para entrar nesta conta.',
  'auth.error.timeout': 'O servidor demorou para responder. Tente de novo.',
  'auth.error.server': 'Algo deu errado do nosso lado. Tente de novo.',
  'auth.name': 'Seu nome',
  'auth.name.title': 'Como podemos chamar você?',
  'auth.name.hint': 'É assim que a banda vê você. Seu e-mail não aparece para ninguém.',
  'auth.expired.title': 'Entre de novo',
  'auth.expired.message':
    'Seu acesso terminou, e este celular não está sincronizando. Entrar de novo não apaga nada dele.',
  'auth.local.start': 'Continuar sem conta',
  'auth.local.signIn': 'Entrar ou criar conta',
  'auth.local.note': 'Sua biblioteca está só neste celular',
  'auth.local.bands':
    'Entre para dividir músicas e setlists com a banda, votar e seguir quem conduz no palco.',
  'auth.local.general.title': 'Entre ou crie uma conta',
  'auth.local.general.message':
    'Com uma conta, suas músicas ficam a salvo se você perder o celular, e você ganha outros aparelhos, bandas e busca de letras.',
  'auth.local.join.title': 'Entre para participar da banda',
  'auth.local.join.message': 'A banda precisa saber quem você é. As músicas deste celular podem ir junto.',
  'auth.local.lyrics.title': 'Entre para buscar letras',
  'auth.local.lyrics.message':
    'Com uma conta, basta o artista e o título para achar a letra. As músicas deste celular podem ir junto.',
  'auth.move.title': 'Levar sua biblioteca junto?',
  'auth.move.message':
    'Sua biblioteca de {songCount, plural, =0 {0 músicas} one {# música} other {# músicas}}{setlistCount, plural, =0 {} one { e # setlist} other { e # setlists}} está só neste celular. Tudo pode ir para {email}, com suas anotações, páginas e rascunhos.',
  'auth.move.hint':
    'Se você não levar, tudo fica neste celular. Para ver de novo, saia e continue sem conta.',
  'auth.move.accept': 'Levar tudo',
  'auth.move.decline': 'Deixar neste celular',
  'auth.move.failed.download':
    'Não conseguimos acessar sua conta. Nada se perdeu. Confira a sua internet e tente de novo.',
  'auth.move.failed.storage':
    'Este celular não conseguiu terminar. Nada se perdeu. Libere espaço e tente de novo.',
};
