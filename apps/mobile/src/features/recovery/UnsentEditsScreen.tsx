import CloudCheck from 'lucide-react-native/icons/cloud-check';
import type { ReactElement } from 'react';

import { RefusedPagesBanner } from '../../components/sync/RefusedPagesBanner.tsx';
import { getUnsentReason } from '../../components/sync/sync-notice.ts';
import type { UnsentPages } from '../../data/pages/page-queries.ts';
import {
  UNSENT_EDITS_QUERY,
  type RejectedNote,
  type RejectedSong,
  type UnsentEdits,
  type UnsentMutation,
} from '../../data/sync/unsent-queries.ts';
import { useSyncStatus } from '../../data/sync/use-sync-status.ts';
import { useDatabaseQuery } from '../../data/use-database-query.ts';
import type { MessageKey } from '../../i18n/messages.ts';
import { useFormatEditTime } from '../../i18n/use-format-edit-time.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { Banner } from '../../ui/feedback/Banner.tsx';
import { EmptyState } from '../../ui/feedback/EmptyState.tsx';
import { ErrorState } from '../../ui/feedback/ErrorState.tsx';
import { LoadingState } from '../../ui/feedback/LoadingState.tsx';
import { joinLabels } from '../../ui/join-labels.ts';
import { List } from '../../ui/lists/List.tsx';
import { ListRow } from '../../ui/lists/ListRow.tsx';
import { SectionHeader } from '../../ui/lists/SectionHeader.tsx';
import { Screen } from '../../ui/screen/Screen.tsx';
import { ScreenTitle } from '../../ui/screen/ScreenTitle.tsx';
import { StackHeader } from '../../ui/screen/StackHeader.tsx';
import { RejectedEditCard } from './RejectedEditCard.tsx';
import { RejectedNoteCard } from './RejectedNoteCard.tsx';
import { SyncRetryButton } from './SyncRetryButton.tsx';

type Row =
  | { kind: 'header'; titleKey: MessageKey; rowCount: number }
  | ({ kind: 'rejectedEdit' } & RejectedSong)
  | ({ kind: 'rejectedNote' } & RejectedNote)
  | ({ kind: 'pages' } & UnsentPages)
  | ({ kind: 'mutation' } & UnsentMutation);

function buildSection(titleKey: MessageKey, rows: Row[]): Row[] {
  return rows.length === 0 ? [] : [{ kind: 'header', titleKey, rowCount: rows.length }, ...rows];
}

function buildRows({ rejectedSongs, rejectedNotes, mutations, unsentPages }: UnsentEdits): Row[] {
  return [
    ...buildSection('recovery.rejected.section', [
      ...rejectedSongs.map((song): Row => ({ kind: 'rejectedEdit', ...song })),
      ...rejectedNotes.map((note): Row => ({ kind: 'rejectedNote', ...note })),
    ]),
    ...buildSection(
      'recovery.unsent.waiting',
      mutations.map((mutation) => ({ kind: 'mutation', ...mutation })),
    ),
    ...buildSection(
      'recovery.pages.section',
      unsentPages.map((song) => ({ kind: 'pages', ...song })),
    ),
  ];
}

function getRowKey(row: Row): string {
  if (row.kind === 'header') return row.titleKey;
  if (row.kind === 'pages') return `pages:${row.songId}`;
  return row.kind === 'rejectedEdit' ? row.songId : row.mutationId;
}

function MutationRow({ mutation }: { mutation: UnsentMutation }): ReactElement {
  const translate = useTranslate();
  const formatEditTime = useFormatEditTime();
  const action = translate(`recovery.mutation.${mutation.name}`);
  const time = formatEditTime(mutation.createdAt);
  if (!mutation.targetName) return <ListRow title={action} subtitle={time} />;
  return <ListRow title={mutation.targetName} subtitle={joinLabels(action, time)} />;
}

function PagesRow({ song }: { song: UnsentPages }): ReactElement {
  const translate = useTranslate();
  const subtitle = translate('recovery.pages.row', {
    count: song.pageCount,
    refusal: song.refusal ?? 'none',
  });
  return <ListRow title={song.title} subtitle={subtitle} />;
}

/** The headers of the waiting mutations and pages also say why they are waiting. */
function HeaderRow({ titleKey, rowCount }: { titleKey: MessageKey; rowCount: number }): ReactElement {
  const translate = useTranslate();
  const reason = getUnsentReason(useSyncStatus());
  return (
    <>
      <SectionHeader title={translate(titleKey)} detail={String(rowCount)} />
      {titleKey === 'recovery.unsent.waiting' && reason && (
        <Banner message={translate(`recovery.unsent.failure.${reason}`)} />
      )}
      {titleKey === 'recovery.pages.section' && <RefusedPagesBanner />}
    </>
  );
}

function UnsentRow({ row }: { row: Row }): ReactElement {
  switch (row.kind) {
    case 'header':
      return <HeaderRow titleKey={row.titleKey} rowCount={row.rowCount} />;
    case 'rejectedEdit':
      return <RejectedEditCard edits={row.edits} />;
    case 'rejectedNote':
      return <RejectedNoteCard note={row} />;
    case 'pages':
      return <PagesRow song={row} />;
    case 'mutation':
      return <MutationRow mutation={row} />;
  }
}

export function UnsentEditsScreen(): ReactElement {
  const translate = useTranslate();
  const reason = getUnsentReason(useSyncStatus());
  // The view tables that `readRows` joins change only together with `outbox` or `serverDocuments`.
  const query = useDatabaseQuery(UNSENT_EDITS_QUERY);
  const rows = query.data && buildRows(query.data);
  const hasMutations = rows?.some((row) => row.kind === 'mutation');
  const title = <ScreenTitle title={translate('recovery.unsent.title')} />;

  function renderStateWithoutRows(): ReactElement {
    if (query.isError) return <ErrorState onRetry={query.refetch} />;
    if (query.isPending) return <LoadingState />;
    return (
      <EmptyState
        tone="positive"
        icon={CloudCheck}
        title={translate('recovery.unsent.empty.title')}
        message={translate('recovery.unsent.empty.message')}
      />
    );
  }

  return (
    <Screen
      header={<StackHeader fallbackHref="/settings" />}
      footer={hasMutations && reason && reason !== 'outdated' && <SyncRetryButton reason={reason} />}
    >
      {rows?.length ? (
        <List
          data={rows}
          ListHeaderComponent={title}
          keyExtractor={getRowKey}
          getItemType={(row) => row.kind}
          renderItem={({ item }) => <UnsentRow row={item} />}
        />
      ) : (
        <>
          {title}
          {renderStateWithoutRows()}
        </>
      )}
    </Screen>
  );
}
