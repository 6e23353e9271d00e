import { LIMITS, type Band } from '@setlist/protocol';
import type { ReactElement } from 'react';

import { useTranslate } from '../../i18n/use-translate.ts';
import { useServices } from '../../services/services-context.tsx';
import { PromptSheet } from '../../ui/PromptSheet.tsx';
import { useCommitMutations } from '../account/use-commit-mutations.ts';
import { useBands } from './use-bands.ts';

interface NewBandSheetProps {
  isOpen: boolean;
  onCreated: (band: Pick<Band, 'id' | 'name'>) => void;
  onClose: () => void;
}

export function NewBandSheet({ onCreated, ...sheetProps }: NewBandSheetProps): ReactElement {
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
    <PromptSheet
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
