import type { calendarMessages as englishMessages } from '../en/calendar.ts';

export const calendarMessages: typeof englishMessages = {
  'calendar.title': 'Agenda',
  'calendar.settingsHint': 'Seus eventos na agenda do celular',
  'calendar.off.title': 'Seus eventos na sua agenda',
  'calendar.off.message':
    'Todo setlist com data, seu ou das suas bandas, aparece no seu app de agenda e acompanha as mudanças.',
  'calendar.turnOn': 'Criar meu endereço de agenda',
  'calendar.on.message':
    'Adicione este endereço à sua agenda uma vez. Novas datas e mudanças chegam sozinhas.',
  'calendar.address': 'Seu endereço particular',
  'calendar.address.hint': 'Quem tiver o endereço vê o nome, a data e o local dos seus eventos.',
  'calendar.copy': 'Copiar endereço',
  'calendar.copied': 'Endereço copiado',
  'calendar.app': 'App de agenda',
  'calendar.app.apple': 'Apple',
  'calendar.app.google': 'Google',
  'calendar.apple.title': 'No Calendário da Apple',
  'calendar.apple.step1': 'Toque em Adicionar ao Calendário e assine.',
  'calendar.apple.step2':
    'Permita os alertas de eventos para receber um lembrete 2 horas antes, ou na véspera se não houver horário.',
  'calendar.apple.add': 'Adicionar ao Calendário',
  'calendar.apple.failed': 'Não foi possível abrir o Calendário. Copie o endereço e adicione por lá.',
  'calendar.google.title': 'No Google Agenda',
  'calendar.google.step1':
    'O app do Google não adiciona endereços. Abra calendar.google.com em um computador.',
  'calendar.google.step2': 'Ao lado de Outras agendas, escolha +, depois Do URL, e cole o endereço.',
  'calendar.google.step3':
    'Nas configurações do app, ative a sincronização e as notificações dessa agenda. Mudanças podem levar um dia.',
  'calendar.google.send': 'Enviar o endereço',
  'calendar.google.failed': 'Não foi possível enviar o endereço. Tente copiar.',
  'calendar.replace': 'Trocar endereço',
  'calendar.replace.title': 'Trocar o endereço?',
  'calendar.replace.message':
    'O atual deixa de funcionar na hora. Remova-o das suas agendas e adicione o novo.',
  'calendar.replace.done': 'O endereço antigo não funciona mais',
  'calendar.turnOff': 'Desativar',
  'calendar.turnOff.title': 'Desativar a agenda?',
  'calendar.turnOff.message':
    'O endereço deixa de funcionar. Remova-o das suas agendas para limpar os eventos que elas mostram.',
  'calendar.offline.title': 'Sem conexão',
  'calendar.error.title': 'Não foi possível carregar a agenda',
  'calendar.error.offline': 'O endereço da agenda precisa de internet.',
  'calendar.error.unauthorized': 'Entre na sua conta de novo para gerenciar a agenda.',
};
