import { buildChanges } from '@setlist/protocol';
import { useLocalSearchParams, useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { useTranslate } from '../../../i18n/use-translate.ts';
import { useServices } from '../../../services/services-context.tsx';
import { LoadingState } from '../../../ui/LoadingState.tsx';
import { Screen } from '../../../ui/Screen.tsx';
import { StackHeader } from '../../../ui/StackHeader.tsx';
import { showErrorToast } from '../../../ui/toast.ts';
import { useGoBack } from '../../../ui/use-go-back.ts';
import { useCommitMutations } from '../../account/use-commit-mutations.ts';
import { useBands } from '../../bands/use-bands.ts';
import {
  convertEntryToItem,
  listSongEntries,
  type SetlistDetail,
  type SetlistEntry,
} from '../setlist-entries.ts';
import { getSetlistHref } from '../setlist-routes.ts';
import { SetlistLoader } from '../SetlistLoader.tsx';
import { EMPTY_SETLIST, useCreateSetlist, type NewSetlist } from '../use-create-setlist.ts';
import { SetlistForm } from './SetlistForm.tsx';

interface CreationFormProps {
  title: string;
  initialSetlist: NewSetlist;
  /** Copied into the new setlist, except for removed songs. */
  entries?: readonly SetlistEntry[];
}

function CreationForm({ entries = [], ...formProps }: CreationFormProps): ReactElement {
  const translate = useTranslate();
  const router = useRouter();
  const { ids } = useServices();
  const createSetlist = useCreateSetlist();

  async function saveSetlist(setlist: NewSetlist, allowNavigation: () => void): Promise<void> {
    // A song that is not on this phone cannot be copied, and only the original band can read it.
    const isIncomplete = listSongEntries(entries).some(({ song, isRemoved }) => !song && !isRemoved);
    if (isIncomplete && setlist.bandId !== formProps.initialSetlist.bandId) {
      showErrorToast(translate('setlists.form.notDownloaded'));
      return;
    }
    const items = entries
      .filter((entry) => entry.kind === 'heading' || !entry.isRemoved)
      .map((entry) => ({ ...convertEntryToItem(entry), id: ids.createId() }));
    const setlistId = await createSetlist(setlist, items);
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
          entries={source.entries}
        />
      )}
    </SetlistLoader>
  );
}

export function EditSetlistScreen(): ReactElement {
  return <SetlistLoader>{(setlist) => <EditForm setlist={setlist} />}</SetlistLoader>;
}
