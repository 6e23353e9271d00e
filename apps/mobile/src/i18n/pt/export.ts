import type { exportMessages as englishMessages } from '../en/export.ts';

export const exportMessages: typeof englishMessages = {
  // The text reader recognizes these three labels when an exported song is imported again.
  'export.label.key': 'Tom',
  'export.label.capo': 'Capotraste',
  'export.label.shapes': 'forma de',
  'export.failed': 'Não foi possível exportar. Veja se há espaço no celular e tente de novo.',
  'export.label.missingPage': 'Esta página não estava no celular quando o PDF foi criado.',
  'export.tooManyPages':
    'As páginas somam mais de {limit, number} MB, demais para um só PDF. Exporte menos de cada vez.',
  'export.preparingPdf': 'Preparando o PDF',
  'export.text': 'Enviar como texto',
  'export.song.title': 'Compartilhar cifra',
  'export.song.subtitle': 'No tom e na notação que estão na tela',
  'export.song.textHint': 'Pronto para mandar no WhatsApp',
  'export.song.pdf': 'PDF',
  'export.song.pdfHint': 'Para imprimir ou ler em qualquer aparelho',
  'export.song.chordPro': 'Arquivo ChordPro',
  'export.song.chordProHint': 'Para outros apps, sempre com os acordes',
  'export.setlist.title': 'Compartilhar setlist',
  'export.setlist.textHint': 'A ordem das músicas com os tons',
  'export.setlist.floor': 'PDF para o chão do palco',
  'export.setlist.floorHint': 'Uma página só, para ler de longe',
  'export.setlist.sheets': 'PDF com todas as cifras',
  'export.setlist.sheetsHint': 'Cada música no tom do setlist',
  'export.setlist.sheetsFileName': '{name} (cifras)',
  'export.everything.title': 'Exportar tudo',
  'export.everything.hint': 'Um backup das suas músicas e setlists',
  'export.everything.subtitle': 'Um arquivo ZIP para guardar onde quiser',
  'export.everything.backup': 'Um backup para este app',
  'export.everything.backupHint':
    'Importe o ZIP para recuperar músicas, páginas, artistas, anotações, setlists e suas escolhas de tom e capotraste. Rascunhos e outras versões vêm como músicas à parte.',
  'export.everything.chordPro': 'Cada música em ChordPro',
  'export.everything.chordProHint': 'Um formato que outros apps de cifra abrem.',
  'export.everything.incomplete':
    'Sua biblioteca ainda não terminou de baixar. O ZIP terá só o que já está no celular.',
  'export.everything.missingPages':
    '{count, plural, =0 {# páginas não estão} one {# página não está} other {# páginas não estão}} neste celular nem no ZIP. Exporte de novo após o download.',
  'export.everything.submit': 'Exportar ZIP',
  'export.version.rejected': ' (não aceita)',
  'export.version.draft': ' (rascunho)',
  'export.everything.progress': 'Preparando o ZIP… {fraction, number, percent}',
};
