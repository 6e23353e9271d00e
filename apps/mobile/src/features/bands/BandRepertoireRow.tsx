import type { Band } from '@setlist/protocol';
import { router } from 'expo-router';
import Music from 'lucide-react-native/icons/music';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';

import { useAddToRepertoire } from '../../components/bands/use-add-to-repertoire.ts';
import { SongPickerBottomSheet } from '../../components/song-list/SongPickerBottomSheet.tsx';
import { useRepertoireCounts } from '../../data/bands/use-repertoire-counts.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { getBandHref } from '../../navigation/routes.ts';
import { buildSessionHref } from '../../navigation/session-route.ts';
import { BandSummaryRow } from './BandSummaryRow.tsx';

interface BandRepertoireRowProps {
  band: Band;
  /** Fills the row's button. */
  isMainAction: boolean;
}

/** Opens the repertoire. Its button starts a rehearsal, or adds the first songs while there is nothing to rehearse. */
export function BandRepertoireRow({ band, isMainAction }: BandRepertoireRowProps): ReactElement {
  const translate = useTranslate();
  const addToRepertoire = useAddToRepertoire();
  const counts = useRepertoireCounts(band);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const action =
    counts?.songCount === 0
      ? {
          icon: Plus,
          label: translate('common.add'),
          accessibilityLabel: translate('repertoire.addSongs'),
          onPress: () => setIsPickerOpen(true),
        }
      : {
          icon: Play,
          label: translate('repertoire.rehearsal'),
          onPress: () => router.navigate(buildSessionHref({ kind: 'rehearsal', id: band.id })),
        };
  return (
    <>
      <BandSummaryRow
        icon={Music}
        title={translate('repertoire.title')}
        subtitle={counts ? translate('repertoire.summary', { ...counts }) : translate('common.loading')}
        buttonProps={{ ...action, variant: isMainAction ? 'filled' : 'muted' }}
        onPress={() => router.navigate(getBandHref(band.id, 'repertoire'))}
      />
      <SongPickerBottomSheet
        isOpen={isPickerOpen}
        title={translate('repertoire.addSongs')}
        onAdd={(songIds) => addToRepertoire([band], songIds)}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}
