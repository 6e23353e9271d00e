import { xor } from 'es-toolkit/array/xor';
import { LIMITS, type Band } from '@setlist/protocol';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';

import { useAccount } from '../../data/account/account-context.ts';
import { buildAdditionQuery } from '../../data/bands/sharing-queries.ts';
import { useBands } from '../../data/bands/use-bands.ts';
import { useDatabaseQuery } from '../../data/use-database-query.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { Avatar } from '../../ui/Avatar.tsx';
import { Button } from '../../ui/Button.tsx';
import { ErrorState } from '../../ui/feedback/ErrorState.tsx';
import { CheckboxMark } from '../../ui/forms/CheckboxMark.tsx';
import { Icon } from '../../ui/Icon.tsx';
import { ListRow } from '../../ui/lists/ListRow.tsx';
import { BottomSheet } from '../../ui/overlay/BottomSheet.tsx';
import { Text } from '../../ui/Text.tsx';
import { SignInButton } from '../account/SignInButton.tsx';
import { NewBandBottomSheet } from './NewBandBottomSheet.tsx';
import { useAddToRepertoire } from './use-add-to-repertoire.ts';

interface BandOptionProps {
  band: Band;
  songIds: readonly string[];
  /** When defined, the row is a checkbox. */
  isChecked: boolean | undefined;
  onPress: () => void;
}

function BandOption({ band, songIds, isChecked, onPress }: BandOptionProps): ReactElement {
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
      accessory={
        plan?.refusal === 'alreadyAdded' ? (
          <Icon icon={Check} color="positive" />
        ) : (
          isChecked !== undefined && <CheckboxMark isChecked={isChecked} />
        )
      }
      role={isChecked === undefined ? 'button' : 'checkbox'}
      isChecked={isChecked}
      hasDivider={false}
      onPress={onPress}
    />
  );
}

interface AddToBandBottomSheetProps {
  isOpen: boolean;
  songIds: readonly string[];
  onClose: () => void;
  onAdded?: () => void;
}

/** Adds `songIds` to the repertoires of the bands that the user picks, or of a new one. One band takes one tap. */
export function AddToBandBottomSheet({
  isOpen,
  songIds,
  onClose,
  onAdded,
}: AddToBandBottomSheetProps): ReactElement {
  const translate = useTranslate();
  const addToRepertoire = useAddToRepertoire();
  const { data: bands = [], isError, isSuccess, refetch } = useBands();
  const { isLocal } = useAccount();
  const [isCreating, setIsCreating] = useState(false);
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const hasSeveralBands = bands.length > 1;
  const selectedBands = bands.filter(({ id }) => selectedIds.includes(id));

  function closeBottomSheets(): void {
    setIsCreating(false);
    setSelectedIds([]);
    onClose();
  }

  async function addSongs(targetBands: readonly Pick<Band, 'id' | 'name'>[]): Promise<void> {
    closeBottomSheets();
    if (await addToRepertoire(targetBands, songIds)) onAdded?.();
  }

  const selectAllAction = {
    label: translate('repertoire.add.allBands'),
    onPress: () => setSelectedIds(bands.map(({ id }) => id)),
  };
  const footer = (
    <>
      {hasSeveralBands && (
        <Button
          label={translate('repertoire.add.toBands', { count: selectedBands.length })}
          isDisabled={selectedBands.length === 0}
          onPress={() => addSongs(selectedBands)}
        />
      )}
      <Button
        variant="muted"
        icon={Plus}
        label={translate('bands.new')}
        onPress={() => setIsCreating(true)}
      />
    </>
  );
  return (
    <>
      <BottomSheet
        isOpen={isOpen && !isCreating}
        title={translate('repertoire.add.title')}
        headerAction={hasSeveralBands ? selectAllAction : undefined}
        hasUnsavedChanges={selectedBands.length > 0}
        footer={isLocal ? <SignInButton onPress={closeBottomSheets} /> : footer}
        onClose={closeBottomSheets}
      >
        {isError && <ErrorState onRetry={refetch} />}
        {isSuccess && bands.length === 0 && (
          <Text color="textMuted">{translate(isLocal ? 'auth.local.bands' : 'repertoire.add.noBands')}</Text>
        )}
        {bands.map((band) => (
          <BandOption
            key={band.id}
            band={band}
            songIds={songIds}
            isChecked={hasSeveralBands ? selectedIds.includes(band.id) : undefined}
            onPress={() =>
              hasSeveralBands ? setSelectedIds((ids) => xor(ids, [band.id])) : addSongs([band])
            }
          />
        ))}
      </BottomSheet>
      <NewBandBottomSheet
        isOpen={isOpen && isCreating}
        onCreated={(band) => addSongs([band])}
        onClose={closeBottomSheets}
      />
    </>
  );
}
