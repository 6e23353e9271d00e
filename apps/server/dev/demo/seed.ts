import { fileURLToPath } from 'node:url';

import { EMPTY_SONG_FIELDS, type MutationInput } from '@setlist/protocol';

import { findUserByEmail } from '../../src/account/account-queries.ts';
import type { Database } from '../../src/database/database.ts';
import { importLyrics } from '../../src/lyrics/import-lyrics.ts';
import { signInClient, type ApiClient, type ApiTarget } from '../api-client.ts';
import { DEMO_BANDS, type DemoBand } from './bands.ts';
import {
  buildSetlistMutations,
  buildSongMutations,
  deriveDemoId,
  getPerformerId,
  type DemoUserIds,
} from './mutations.ts';
import { seedDemoPages } from './pages.ts';
import { DEMO_SETLISTS, type DemoSetlist } from './setlists.ts';
import { DELETED_SONG_FIELDS, DEMO_SONG_NOTES, DEMO_SONGS } from './songs.ts';
import { buildSuggestionMutation, DEMO_SUGGESTIONS } from './suggestions.ts';
import { DEMO_EMAIL, DEMO_USERS, type DemoUserName } from './users.ts';

const LYRICS_DIRECTORY = fileURLToPath(new URL('lyrics', import.meta.url));
const USER_NAMES = Object.keys(DEMO_USERS) as DemoUserName[];

type DemoClients = Record<DemoUserName, ApiClient>;

async function signInDemoUsers(target: ApiTarget): Promise<DemoClients> {
  const entries = USER_NAMES.map(async (name) => [name, await signInClient(target, DEMO_USERS[name].email)]);
  return Object.fromEntries(await Promise.all(entries)) as DemoClients;
}

async function seedLibraries(clients: DemoClients): Promise<void> {
  for (const name of USER_NAMES) {
    const ownSongs = DEMO_SONGS.filter(({ owner }) => owner === name);
    await clients[name].applyMutations(...ownSongs.flatMap(buildSongMutations));
  }
  for (const [title, value] of Object.entries(DEMO_SONG_NOTES)) {
    await clients.demo.applyMutations({
      name: 'updateSongNote',
      songId: deriveDemoId('song', title),
      changes: { text: { value, base: '' } },
    });
  }
}

async function seedDeletedSong(client: ApiClient): Promise<void> {
  const fields = { ...EMPTY_SONG_FIELDS, ...DELETED_SONG_FIELDS };
  const songId = deriveDemoId('song', fields.title);
  await client.applyMutations(
    { name: 'createSong', songId, source: 'manual', fields },
    { name: 'deleteSong', songId },
  );
}

async function seedBand(
  clients: DemoClients,
  { name, owner, members, votesByTitle }: DemoBand,
): Promise<void> {
  const bandId = deriveDemoId('band', name);
  const entries = DEMO_SONGS.flatMap((song) => {
    const votes = votesByTitle[song.fields.title];
    return votes ? [{ songId: deriveDemoId('song', song.fields.title), songOwner: song.owner, votes }] : [];
  });

  await clients[owner].applyMutations({ name: 'createBand', bandId, fields: { name } });
  for (const member of members) {
    await clients[member].joinBand(bandId, clients[owner]);
    const additions = entries
      .filter(({ songOwner }) => songOwner === member)
      .map(({ songId }): MutationInput => ({ name: 'addRepertoireEntry', bandId, songId }));
    await clients[member].applyMutations(...additions);
  }
  for (const [index, member] of members.entries()) {
    const memberVotes = entries.map(({ songId, votes }): MutationInput => ({
      name: 'setVote',
      bandId,
      songId,
      value: votes[index] ?? 0,
    }));
    await clients[member].applyMutations(...memberVotes);
  }
}

async function seedSetlist(clients: DemoClients, setlist: DemoSetlist, now: number): Promise<void> {
  const userIds = Object.fromEntries(USER_NAMES.map((name) => [name, clients[name].userId])) as DemoUserIds;
  await clients[setlist.owner].applyMutations(...buildSetlistMutations(setlist, userIds, now));
  for (const performer of setlist.lineup ?? []) {
    if (!performer.attendance) continue;
    await clients['member' in performer ? performer.member : setlist.owner].applyMutations({
      name: 'setAttendance',
      setlistId: deriveDemoId('setlist', setlist.name),
      performerId: getPerformerId(performer, userIds),
      attendance: performer.attendance,
    });
  }
}

/** Creates the demo accounts through the real routes. Once that has completed, later calls change nothing. */
export async function seedDemoData(target: ApiTarget, database: Database): Promise<void> {
  const demoUser = await findUserByEmail(database, DEMO_EMAIL);
  if (demoUser?.displayName) return;

  const clients = await signInDemoUsers(target);
  await importLyrics(database, LYRICS_DIRECTORY);
  await seedLibraries(clients);
  await seedDemoPages(clients.demo);
  await seedDeletedSong(clients.demo);
  for (const band of DEMO_BANDS) await seedBand(clients, band);
  for (const setlist of DEMO_SETLISTS) await seedSetlist(clients, setlist, target.clock.getTime());
  await clients.demo.applyMutations({
    name: 'setMemberRole',
    bandId: deriveDemoId('band', 'North'),
    userId: clients.marta.userId,
    role: 'admin',
  });
  for (const suggestion of DEMO_SUGGESTIONS) {
    await clients[suggestion.author].applyMutations(buildSuggestionMutation(suggestion));
  }
  // Sam has not answered, so the link shows only the title of his song.
  await clients.demo.createShareLink(deriveDemoId('setlist', 'Harbor Festival'));
  // This link asks the demo user whether it may show their sheets.
  await clients.marta.createShareLink(deriveDemoId('setlist', 'Noite de bossa'));
  await clients.bruno.applyMutations({
    name: 'setShareLinkConsent',
    bandId: deriveDemoId('band', 'North'),
    allowsShareLinks: true,
  });
  // The demo user's display name is set last, since it marks the seed as complete.
  for (const name of USER_NAMES.toReversed()) {
    const displayName = { value: DEMO_USERS[name].displayName, base: '' };
    await clients[name].applyMutations({ name: 'updateProfile', changes: { displayName } });
  }
}
