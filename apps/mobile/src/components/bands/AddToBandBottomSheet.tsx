import { LIMITS, type Band } from '@setlist/protocol';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement, type ReactNode } from 'react';

import { buildAdditionQuery } from '../../data/bands/sharing-queries.ts';
import { useBands } from '../../data/bands/use-bands.ts';
import { useDatabaseQuery } from '../../data/use-database-query.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { Avatar } from '../../ui/Avatar.tsx';
import { Button } from '../../ui/Button.tsx';
import { ErrorState } from '../../ui/feedback/ErrorState.tsx';
import { Icon } from '../../ui/Icon.tsx';
import { ListRow } from '../../ui/lists/ListRow.tsx';
import { BottomSheet } from '../../ui/overlay/BottomSheet.tsx';
import { Text } from '../../ui/Text.tsx';
import { NewBandBottomSheet } from './NewBandBottomSheet.tsx';
import { useAddToRepertoire } from './use-add-to-repertoire.ts';

interface BandOptionProps {
  band: Band;
  songIds: readonly string[];
  onPress: () => void;
}

function BandOption({ band, songIds, onPress }: BandOptionProps): ReactElement {
  const translate = useTranslate();
  const { data: plan } = useDatabaseQuery(buildAdditionQuery(band.id, songIds));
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

interface AddToBandBottomSheetProps {
  isOpen: boolean;
  songIds: readonly string[];
  onClose: () => void;
  onAdded?: () => void;
}

/** Adds `songIds` to the repertoire of a band that the user picks, or of a new one. */
export function AddToBandBottomSheet({
  isOpen,
  songIds,
  onClose,
  onAdded,
}: AddToBandBottomSheetProps): ReactElement {
  const translate = useTranslate();
  const addToRepertoire = useAddToRepertoire();
  const [isCreating, setIsCreating] = useState(false);

  function closeBottomSheets(): void {
    setIsCreating(false);
    onClose();
  }

  async function addSongs(band: Pick<Band, 'id' | 'name'>): Promise<void> {
    closeBottomSheets();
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
        onClose={closeBottomSheets}
      >
        <BandOptions songIds={songIds} onPick={addSongs} />
      </BottomSheet>
      <NewBandBottomSheet isOpen={isOpen && isCreating} onCreated={addSongs} onClose={closeBottomSheets} />
    </>
  );
}
