import Guitar from 'lucide-react-native/icons/guitar';
import Lock from 'lucide-react-native/icons/lock';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { describeCapo } from '../../../components/keys/capo-choices.ts';
import { useKeyNotice } from '../../../components/pages/use-key-notice.ts';
import type { SongRow } from '../../../database/view-tables.ts';
import { useTranslate } from '../../../i18n/use-translate.ts';
import { NoteList } from '../pages/SongNotes.tsx';

interface ImageNotesProps {
  song: SongRow;
  semitones: number;
  itemNote: string | null;
  privateNote: string;
}

/** What a player needs above page images: that the band plays in another key, the written capo, and the notes. */
export function ImageNotes({ song, semitones, itemNote, privateNote }: ImageNotesProps): ReactElement {
  const translate = useTranslate();
  const { originalKey, writtenCapoFret } = song;
  const keyNotice = useKeyNotice(originalKey, semitones);
  const notes = [
    { icon: TriangleAlert, text: keyNotice },
    { icon: Guitar, text: writtenCapoFret !== 0 && describeCapo({ fret: writtenCapoFret }, translate) },
    { icon: StickyNote, text: itemNote },
    { icon: Lock, text: privateNote },
  ];
  return <NoteList notes={notes} />;
}
