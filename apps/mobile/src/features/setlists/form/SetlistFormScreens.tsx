import { buildChanges } from '@setlist/protocol';
import { useLocalSearchParams, useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';

import {
  EMPTY_SETLIST,
  useCreateSetlist,
  type NewSetlist,
} from '../../../components/setlists/use-create-setlist.ts';
import { useBands } from '../../../data/bands/use-bands.ts';
import {
  omitSongDetail,
  listSongItems,
  type SetlistDetail,
  type SetlistItemDetail,
} from '../../../data/setlists/setlist-items.ts';
import { useCommitMutations } from '../../../data/use-commit-mutations.ts';
import { useTranslate } from '../../../i18n/use-translate.ts';
import { getSetlistHref } from '../../../navigation/routes.ts';
import { useServices } from '../../../services/services-context.tsx';
import { LoadingState } from '../../../ui/feedback/LoadingState.tsx';
import { showErrorToast } from '../../../ui/feedback/toast.ts';
import { Screen } from '../../../ui/screen/Screen.tsx';
import { StackHeader } from '../../../ui/screen/StackHeader.tsx';
import { useGoBack } from '../../../ui/screen/use-go-back.ts';
import { SetlistLoader } from '../SetlistLoader.tsx';
import { SetlistForm } from './SetlistForm.tsx';

interface CreationFormProps {
  title: string;
  initialSetlist: NewSetlist;
  /** Copied into the new setlist, except for removed songs. */
  items?: readonly SetlistItemDetail[];
}

function CreationForm({ items = [], ...formProps }: CreationFormProps): ReactElement {
  const translate = useTranslate();
  const router = useRouter();
  const { ids } = useServices();
  const createSetlist = useCreateSetlist();

  async function saveSetlist(setlist: NewSetlist, allowNavigation: () => void): Promise<void> {
    // A song that is not on this phone cannot be copied, and only the original band can read it.
    const isIncomplete = listSongItems(items).some(({ song, isRemoved }) => !song && !isRemoved);
    if (isIncomplete && setlist.bandId !== formProps.initialSetlist.bandId) {
      showErrorToast(translate('setlists.form.notDownloaded'));
      return;
    }
    const copiedItems = items
      .filter((item) => item.kind === 'heading' || !item.isRemoved)
      .map((item) => ({ ...omitSongDetail(item), id: ids.createId() }));
    const setlistId = await createSetlist(setlist, copiedItems);
    if (setlistId === null) return;
    allowNavigation();
    router.replace(getSetlistHref(setlistId));
  }

  return <SetlistForm {...formProps} isNew onSave={saveSetlist} />;
}

function EditForm({ setlist }: { setlist: SetlistDetail }): ReactElement {
  const translate = useTranslate();
  const goBack = useGoBack(getSetlistHref(setlist.id));
  const commitMutations = useCommitMutations();
  // Changes are relative to the values that the form opened with, so a bandmate's edit of another field survives.
  const [base] = useState(setlist);

  async function saveSetlist({ bandId, ...fields }: NewSetlist, allowNavigation: () => void): Promise<void> {
    const changes = buildChanges(base, fields);
    const hasChanges = Object.keys(changes).length > 0;
    if (hasChanges && !(await commitMutations({ name: 'updateSetlist', setlistId: base.id, changes })))
      return;
    allowNavigation();
    goBack();
  }

  return (
    <SetlistForm
      title={translate('setlists.form.editTitle')}
      initialSetlist={base}
      isNew={false}
      onSave={saveSetlist}
    />
  );
}

export function NewSetlistScreen(): ReactElement {
  const params = useLocalSearchParams<{ bandId?: string }>();
  const translate = useTranslate();
  const { data: bands, isPending } = useBands();
  if (isPending) {
    return (
      <Screen header={<StackHeader fallbackHref="/setlists" />}>
        <LoadingState />
      </Screen>
    );
  }
  const bandId = bands?.find((band) => band.id === params.bandId)?.id ?? null;
  return <CreationForm title={translate('setlists.new')} initialSetlist={{ ...EMPTY_SETLIST, bandId }} />;
}

export function DuplicateSetlistScreen(): ReactElement {
  const translate = useTranslate();
  return (
    <SetlistLoader>
      {(source) => (
        <CreationForm
          title={translate('setlists.form.duplicateTitle')}
          initialSetlist={{
            ...source,
            name: translate('setlists.form.copyName', { name: source.name }),
            date: null,
          }}
          items={source.items}
        />
      )}
    </SetlistLoader>
  );
}

export function EditSetlistScreen(): ReactElement {
  return <SetlistLoader>{(setlist) => <EditForm setlist={setlist} />}</SetlistLoader>;
}
