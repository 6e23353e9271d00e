import type { LucideIcon } from 'lucide-react-native';
import Guitar from 'lucide-react-native/icons/guitar';
import Info from 'lucide-react-native/icons/info';
import Lock from 'lucide-react-native/icons/lock';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { describeCapo } from '../../../components/keys/capo-choices.ts';
import type { PlayerSheet } from '../../../data/song-views/use-player-sheet.ts';
import { useTranslate } from '../../../i18n/use-translate.ts';
import { Icon } from '../../../ui/Icon.tsx';
import { Text } from '../../../ui/Text.tsx';
import { createThemedStyles } from '../../../ui/theme.ts';
import { RADIUS, SPACING } from '../../../ui/tokens.ts';

interface SongNotesProps {
  sheet: PlayerSheet;
  itemNote: string | null;
  privateNote: string;
}

/** What a player needs before the first chord: their capo, the setlist's note and their own. */
export function SongNotes({ sheet, itemNote, privateNote }: SongNotesProps): ReactElement {
  const translate = useTranslate();
  const { lines, notation, shapeKey, options } = sheet;
  const hasCapo = options.playerCapoFret !== 0 && notation === 'chords';
  const missingNames = sheet.playedOrder?.missingNames.join(', ') ?? null;
  const isBlank = lines.every(({ text }) => text.trim() === '');
  const notes = [
    { icon: Guitar, text: hasCapo && describeCapo({ fret: options.playerCapoFret, shapeKey }, translate) },
    { icon: Info, text: missingNames && translate('order.missing', { names: missingNames }) },
    { icon: StickyNote, text: itemNote },
    { icon: Lock, text: privateNote },
    {
      icon: Info,
      text: isBlank && translate(notation === 'lyrics' ? 'sheet.noLyrics.title' : 'sheet.empty.title'),
    },
  ];
  return <NoteList notes={notes} />;
}

/** Shows each of `notes` that has a text. */
export function NoteList({
  notes,
}: {
  notes: { icon: LucideIcon; text: string | null | false }[];
}): ReactElement | null {
  const styles = useStyles();
  const shownNotes = notes.filter(({ text }) => text);
  if (shownNotes.length === 0) return null;
  return (
    <View style={styles.notes}>
      {shownNotes.map(({ icon, text }, index) => (
        <View key={index} style={styles.note}>
          <Icon icon={icon} size={20} color="accent" />
          <Text preset="secondary" style={styles.text}>
            {text}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  notes: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginBottom: SPACING.lg },
  note: {
    flexDirection: 'row',
    flexGrow: 1,
    alignItems: 'flex-start',
    gap: 10,
    maxWidth: '100%',
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.field,
    backgroundColor: colors.surfaceMuted,
  },
  text: { flexShrink: 1 },
}));
