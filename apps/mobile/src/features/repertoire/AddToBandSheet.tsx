import { LIMITS, type Band } from '@setlist/protocol';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement, type ReactNode } from 'react';

import { repertoireEntries, setlistItems, setlists, songs } from '../../database/view-tables.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { Avatar } from '../../ui/Avatar.tsx';
import { BottomSheet } from '../../ui/BottomSheet.tsx';
import { Button } from '../../ui/Button.tsx';
import { ErrorState } from '../../ui/ErrorState.tsx';
import { Icon } from '../../ui/Icon.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Text } from '../../ui/Text.tsx';
import { useDatabaseQuery } from '../account/use-database-query.ts';
import { NewBandSheet } from '../bands/NewBandSheet.tsx';
import { useBands } from '../bands/use-bands.ts';
import { planAddition } from './sharing-queries.ts';
import { useAddToRepertoire } from './use-add-to-repertoire.ts';

interface BandOptionProps {
  band: Band;
  songIds: readonly string[];
  onPress: () => void;
}

function BandOption({ band, songIds, onPress }: BandOptionProps): ReactElement {
  const translate = useTranslate();
  const { data: plan } = useDatabaseQuery({
    key: ['repertoireAddition', band.id, songIds],
    tables: [repertoireEntries, setlistItems, setlists, songs],
    read: (executor, userId) => planAddition(executor, userId, band.id, songIds),
  });
  const subtitle = plan?.refusal
    ? translate(`repertoire.add.${plan.refusal}`, { limit: LIMITS.entriesPerRepertoire })
    : translate('bands.memberCount', { count: band.members.length });
  return (
    <ListRow
      title={band.name}
      subtitle={subtitle}
      leading={<Avatar name={band.name} shape="square" />}
      accessory={plan?.refusal === 'alreadyAdded' && <Icon icon={Check} color="positive" />}
      hasDivider={false}
      onPress={onPress}
    />
  );
}

interface BandOptionsProps {
  songIds: readonly string[];
  onPick: (band: Band) => void;
}

function BandOptions({ songIds, onPick }: BandOptionsProps): ReactNode {
  const translate = useTranslate();
  const { data: bands, isError, refetch } = useBands();
  if (isError) return <ErrorState onRetry={refetch} />;
  if (bands?.length === 0) return <Text color="textMuted">{translate('repertoire.add.noBands')}</Text>;
  return bands?.map((band) => (
    <BandOption key={band.id} band={band} songIds={songIds} onPress={() => onPick(band)} />
  ));
}

interface AddToBandSheetProps {
  isOpen: boolean;
  songIds: readonly string[];
  onClose: () => void;
  onAdded?: () => void;
}

/** Adds `songIds` to the repertoire of a band that the user picks, or of a new one. */
export function AddToBandSheet({ isOpen, songIds, onClose, onAdded }: AddToBandSheetProps): ReactElement {
  const translate = useTranslate();
  const addToRepertoire = useAddToRepertoire();
  const [isCreating, setIsCreating] = useState(false);

  function closeSheets(): void {
    setIsCreating(false);
    onClose();
  }

  async function addSongs(band: Pick<Band, 'id' | 'name'>): Promise<void> {
    closeSheets();
    if (await addToRepertoire(band, songIds)) onAdded?.();
  }

  return (
    <>
      <BottomSheet
        isOpen={isOpen && !isCreating}
        title={translate('repertoire.add.title')}
        footer={
          <Button
            variant="muted"
            icon={Plus}
            label={translate('bands.new')}
            onPress={() => setIsCreating(true)}
          />
        }
        onClose={closeSheets}
      >
        <BandOptions songIds={songIds} onPick={addSongs} />
      </BottomSheet>
      <NewBandSheet isOpen={isOpen && isCreating} onCreated={addSongs} onClose={closeSheets} />
    </>
  );
}
