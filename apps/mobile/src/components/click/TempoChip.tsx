import Metronome from 'lucide-react-native/icons/metronome';
import { useState, type ReactElement } from 'react';

import type { SongRow } from '../../database/view-tables.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { Chip } from '../../ui/Chip.tsx';
import { describeTempo } from '../songs/song-details.ts';
import { ClickBottomSheet } from './ClickBottomSheet.tsx';
import { useClick } from './use-click.ts';

/** Shows the tempo of `song` and opens its click. Renders nothing for a song with no BPM and no time signature. */
export function TempoChip({ song }: { song: SongRow }): ReactElement | null {
  const translate = useTranslate();
  const click = useClick(song);
  const [isOpen, setIsOpen] = useState(false);
  const label = describeTempo(song, translate);
  if (label === '') return null;

  return (
    <>
      <Chip
        icon={Metronome}
        label={label}
        accessibilityLabel={translate('click.label', { tempo: label })}
        isSelected={click.isPlaying}
        onPress={() => setIsOpen(true)}
      />
      <ClickBottomSheet isOpen={isOpen} onClose={() => setIsOpen(false)} click={click} />
    </>
  );
}
