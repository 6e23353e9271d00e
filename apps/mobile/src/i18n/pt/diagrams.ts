import type { diagramsMessages as englishMessages } from '../en/diagrams.ts';

export const diagramsMessages: typeof englishMessages = {
  'diagrams.instrument': 'Instrumento',
  'diagrams.instrument.guitar': 'Violão',
  'diagrams.instrument.ukulele': 'Ukulele',
  'diagrams.instrument.cavaquinho': 'Cavaco',
  'diagrams.instrument.piano': 'Teclado',
  'diagrams.leftHanded': 'Canhoto',
  'diagrams.previousShape': 'Posição anterior',
  'diagrams.nextShape': 'Próxima posição',
  'diagrams.shapePosition': 'Posição {position} de {count}',
  'diagrams.strip': 'Diagramas dos acordes',
  'diagrams.strip.hint': 'Acima da cifra e no PDF',
  'diagrams.strip.show': 'Diagramas',
  'diagrams.strip.hide': 'Ocultar diagramas',
  'diagrams.strip.noShape': 'Sem posição',
  'diagrams.pickShape': 'Usar sempre esta posição',
  'diagrams.definedBySheet': 'Desta cifra',
  'diagrams.description.frettedString': 'Corda {string}: casa {fret}.',
  'diagrams.noShape.title': 'Sem posição para este acorde',
  'diagrams.noShape.message': 'Não dá para montar este acorde neste instrumento.',
  'diagrams.noShape.showPiano': 'Ver no teclado',
  'diagrams.description.mutedString': 'Corda {string}: não toque.',
  'diagrams.description.openString': 'Corda {string}: solta.',
  'diagrams.description.pressedString': 'Corda {string}: casa {fret}, dedo {finger}.',
  'diagrams.description.barre':
    'Pestana na casa {fret} com o dedo {finger}, da corda {string} à {lastString}.',
  'diagrams.description.piano': 'Teclas do grave ao agudo: {notes}.',
  'diagrams.description.note':
    '{letter, select, C {Dó} D {Ré} E {Mi} F {Fá} G {Sol} A {Lá} other {Si}}{accidental, select, sharp { sustenido} flat { bemol} other {}}',
};
