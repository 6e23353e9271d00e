import { LIMITS, type Band } from '@setlist/protocol';
import type { ReactElement } from 'react';

import { useBands } from '../../data/bands/use-bands.ts';
import { useCommitMutations } from '../../data/use-commit-mutations.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { useServices } from '../../services/services-context.tsx';
import { PromptBottomSheet } from '../../ui/overlay/PromptBottomSheet.tsx';

interface NewBandBottomSheetProps {
  isOpen: boolean;
  onCreated: (band: Pick<Band, 'id' | 'name'>) => void;
  onClose: () => void;
}

export function NewBandBottomSheet({ onCreated, ...sheetProps }: NewBandBottomSheetProps): ReactElement {
  const translate = useTranslate();
  const { ids } = useServices();
  const commitMutations = useCommitMutations();
  const isAtLimit = (useBands().data?.length ?? 0) >= LIMITS.bandsPerUser;

  async function createBand(name: string): Promise<boolean> {
    const bandId = ids.createId();
    const isSaved = await commitMutations({ name: 'createBand', bandId, fields: { name } });
    if (isSaved) onCreated({ id: bandId, name });
    return isSaved;
  }

  return (
    <PromptBottomSheet
      {...sheetProps}
      title={translate('bands.new')}
      label={translate('bands.name')}
      hint={translate('bands.new.hint')}
      maxLength={LIMITS.bandNameLength}
      autoCapitalize="words"
      submitLabel={translate('common.create')}
      getError={() => (isAtLimit ? translate('bands.limit', { limit: LIMITS.bandsPerUser }) : undefined)}
      onSubmit={createBand}
    />
  );
}
