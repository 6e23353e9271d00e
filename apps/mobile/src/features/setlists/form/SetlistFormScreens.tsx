import { buildChanges, LIMITS } from '@setlist/protocol';
import { useLocalSearchParams, useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';

import {
  EMPTY_SETLIST,
  useCreateSetlist,
  type NewSetlist,
} from '../../../components/setlists/use-create-setlist.ts';
import { useBands } from '../../../data/bands/use-bands.ts';
import { buildLastCreatedQuery } from '../../../data/setlists/default-queries.ts';
import { copySetlistContent, fitName } from '../../../data/setlists/setlist-copy.ts';
import { listSongItems, type SetlistDetail } from '../../../data/setlists/setlist-items.ts';
import { useCommitMutations } from '../../../data/use-commit-mutations.ts';
import { useDatabaseQuery } from '../../../data/use-database-query.ts';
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
  /** The setlist whose items and lineup are copied. */
  source?: SetlistDetail;
}

function CreationForm({ source, ...formProps }: CreationFormProps): ReactElement {
  const translate = useTranslate();
  const router = useRouter();
  const { ids } = useServices();
  const createSetlist = useCreateSetlist();

  async function saveSetlist(setlist: NewSetlist, allowNavigation: () => void): Promise<void> {
    // A song that is not on this phone cannot be copied, and only the original band can read it.
    const isIncomplete = listSongItems(source?.items ?? []).some(
      ({ song, isRemoved }) => !song && !isRemoved,
    );
    if (isIncomplete && setlist.bandId !== formProps.initialSetlist.bandId) {
      showErrorToast(translate('setlists.form.notDownloaded'));
      return;
    }
    const content =
      source &&
      copySetlistContent(source, { bandId: setlist.bandId, includesSongs: true, createId: ids.createId });
    const setlistId = await createSetlist(setlist, content?.items ?? [], content?.lineup);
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
  const requestedBandId =
    params.bandId === undefined ? undefined : (bands?.find(({ id }) => id === params.bandId)?.id ?? null);
  const lastCreated = useDatabaseQuery(buildLastCreatedQuery(requestedBandId));
  if (isPending || lastCreated.isPending) {
    return (
      <Screen header={<StackHeader fallbackHref="/setlists" />}>
        <LoadingState />
      </Screen>
    );
  }
  const initialSetlist = { ...EMPTY_SETLIST, bandId: requestedBandId ?? null, ...lastCreated.data };
  return <CreationForm title={translate('setlists.new')} initialSetlist={initialSetlist} />;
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
            name: fitName(
              source.name,
              (name) => translate('setlists.form.copyName', { name }),
              LIMITS.setlistNameLength,
            ),
            date: null,
          }}
          source={source}
        />
      )}
    </SetlistLoader>
  );
}

export function EditSetlistScreen(): ReactElement {
  return <SetlistLoader>{(setlist) => <EditForm setlist={setlist} />}</SetlistLoader>;
}
