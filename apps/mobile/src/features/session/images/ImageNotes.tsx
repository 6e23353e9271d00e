import type { Segue } from '@setlist/chords';
import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import Guitar from 'lucide-react-native/icons/guitar';
import Lock from 'lucide-react-native/icons/lock';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { describeCapo } from '../../../components/keys/capo-choices.ts';
import { useKeyNotice } from '../../../components/pages/use-key-notice.ts';
import { resolvePart, type PartOverrides } from '../../../data/song-views/part.ts';
import { useReadingSettings } from '../../../data/song-views/reading-settings.ts';
import type { SongRow } from '../../../database/view-tables.ts';
import { useTranslate } from '../../../i18n/use-translate.ts';
import { joinLabels } from '../../../ui/join-labels.ts';
import { NoteList } from '../pages/SongNotes.tsx';

interface ImageNotesProps {
  song: SongRow;
  semitones: number;
  partOverrides: PartOverrides;
  segue: Segue | undefined;
  itemNote: string | null;
  privateNote: string;
}

/** What a player needs above page images: that they play in another key, the written capo, a segue and the notes. */
export function ImageNotes(props: ImageNotesProps): ReactElement {
  const { song, semitones, partOverrides, segue, itemNote, privateNote } = props;
  const translate = useTranslate();
  const { originalKey, writtenCapoFret } = song;
  const { notation, instrumentSemitones } = resolvePart(partOverrides, useReadingSettings());
  const keyNotice = useKeyNotice(originalKey, semitones + (notation === 'chords' ? instrumentSemitones : 0));
  const notes = [
    { icon: TriangleAlert, text: keyNotice },
    { icon: Guitar, text: writtenCapoFret !== 0 && describeCapo({ fret: writtenCapoFret }, translate) },
    { icon: CornerDownRight, text: segue ? joinLabels(segue.label, segue.remark) : null },
    { icon: StickyNote, text: itemNote },
    { icon: Lock, text: privateNote },
  ];
  return <NoteList notes={notes} />;
}
