import { EMPTY_SONG_FIELDS, type MutationInput, type SongItem } from '@setlist/protocol';
import { router } from 'expo-router';

import { useAccount } from '../../../data/account/account-context.ts';
import { buildSampleRemovalQuery, SAMPLE_IDS } from '../../../data/songs/sample-queries.ts';
import { useCommitMutations } from '../../../data/use-commit-mutations.ts';
import { useDatabaseAction } from '../../../data/use-database-action.ts';
import { useDatabaseQuery } from '../../../data/use-database-query.ts';
import { useLocalValue } from '../../../data/use-local-value.ts';
import { useLocale, useTranslate } from '../../../i18n/use-translate.ts';
import { getSetlistHref } from '../../../navigation/routes.ts';
import { useServices } from '../../../services/services-context.tsx';
import { useExclusiveAction } from '../../../ui/use-exclusive-action.ts';
import { SAMPLE_SONGS } from './sample-songs.ts';

/** Returns an action that adds the sample songs and their setlist in the user's language, and opens the setlist. */
export function useAddSamples(): () => void {
  const translate = useTranslate();
  const locale = useLocale();
  const { ids } = useServices();
  const { localValues, sync } = useAccount();

  const saveSamples = useDatabaseAction(async () => {
    const setlistId = ids.createId();
    const songs = SAMPLE_SONGS[locale].map((song) => ({
      songId: ids.createId(),
      fields: { ...EMPTY_SONG_FIELDS, ...song },
    }));
    const items = songs.map(({ songId }): SongItem => ({
      id: ids.createId(),
      kind: 'song',
      songId,
      keyOverride: 0,
      note: null,
    }));
    const name = translate('library.samples.setlistName');
    const fields = {
      name,
      kind: 'rehearsal',
      date: null,
      startTime: null,
      venue: null,
      notes: null,
    } as const;
    await localValues.setValue(SAMPLE_IDS, { setlistId, songIds: songs.map(({ songId }) => songId) });
    await sync.commitMutations([
      ...songs.map((song): MutationInput => ({ name: 'createSong', source: 'manual', ...song })),
      { name: 'createSetlist', setlistId, bandId: null, fields },
      { name: 'addSetlistItems', setlistId, items },
    ]);
    router.navigate(getSetlistHref(setlistId));
  }, undefined);

  const [addSamples] = useExclusiveAction(saveSamples);
  return () => void addSamples();
}

/** Returns an action that deletes the samples, or undefined when none is left. */
export function useRemoveSamples(): (() => void) | undefined {
  const [sampleIds] = useLocalValue(SAMPLE_IDS);
  const { data: mutations = [] } = useDatabaseQuery(buildSampleRemovalQuery(sampleIds));
  const commitMutations = useCommitMutations();
  return mutations.length > 0 ? () => void commitMutations(...mutations) : undefined;
}
