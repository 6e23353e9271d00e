import { randomUUID } from 'node:crypto';
import {
  API_PATHS,
  buildShareLinkPath,
  type SetlistItem,
  type ShareLink,
  type SongItem,
} from '@setlist/protocol';
import { DEMO_PAGES } from '../../apps/server/dev/demo/pages.ts';
import { readDemoSheet } from '../../apps/server/dev/demo/songs.ts';
import { createAccount, type Account } from './account.ts';
import { seedPagesSong } from './pages.ts';
import { seedBand, seedSetlist, seedSong } from './seed.ts';
import type { TestServer } from './test-server.ts';

const LONG_LINES_BODY = `[Intro]
| G | D/F# | Em7 | C9 | (2x)

e|---3-----3-----2-----2-----0-----0-----0-----0-----3---|
B|-----3-----3-----3-----3-----3-----3-----1-----1-------|

[Verse]
[G]Nobody told the [D/F#]lighthouse keeper that the [Em7]harbor had been [C9]closed since [G]winter
Extra[G]ordinarily [D]slow, the [Em]tide`;

function buildItem(songId: string, fields?: Partial<SongItem>): SongItem {
  return { id: randomUUID(), kind: 'song', songId, keyOverride: 0, note: null, ...fields };
}

function buildHeading(title: string): SetlistItem {
  return { id: randomUUID(), kind: 'heading', title, durationSeconds: null };
}

/** Creates a link to `setlistId`, and returns its token and URL. */
export async function seedShareLink(server: TestServer, account: Account, setlistId: string) {
  const { token } = (await account.postRequest(API_PATHS.shareLinks, { setlistId })) as ShareLink;
  return { token, url: server.url + buildShareLinkPath(token) };
}

/** Shares a band's show that has every kind of song: transposed, with a capo, of pages, waiting for consent, deleted. */
export async function seedSharedSetlist(server: TestServer) {
  const owner = await createAccount(server, 'Bia');
  const member = await createAccount(server, 'Marco');
  const { bandId } = await seedBand(owner, { members: [member] });
  const images = DEMO_PAGES.map((image, index) => ({
    ...image,
    page: { ...image.page, rotation: index === 0 ? 0 : 90 } as const,
  }));
  const memberSongId = await seedSong(member, { title: 'Slow River', originalKey: 'Eb' });
  await member.sendMutations([{ name: 'addRepertoireEntry', bandId, songId: memberSongId }]);
  const deletedSongId = await seedSong(owner, { title: 'Deleted' });
  const items = [
    buildHeading('Set 1'),
    buildItem(await seedSong(owner, { body: readDemoSheet('Rain Road'), bpm: 92 }), {
      keyOverride: 2,
      singerId: owner.credential.userId,
      hasSegue: true,
    }),
    buildItem(
      await seedSong(owner, {
        title: 'The Lighthouse Keeper’s Last Winter',
        body: LONG_LINES_BODY,
        originalKey: 'Bb',
        writtenCapoFret: 3,
      }),
      { note: 'Guitar alone until the chorus' },
    ),
    buildItem(memberSongId, { singerId: member.credential.userId }),
    buildItem(deletedSongId),
    buildHeading('Set 2'),
    buildItem(await seedPagesSong(server, owner, { images }), { keyOverride: 2 }),
    buildItem(
      await seedSong(owner, {
        title: 'Night Shift Blues',
        body: readDemoSheet('Night Shift Blues'),
        originalKey: 'A',
      }),
    ),
  ];
  const details = {
    date: '2031-01-12',
    startTime: '19:00',
    venue: 'Pier stage',
    notes: 'Load in at 5, sound check at 6.',
  };
  const setlistId = await seedSetlist(owner, { bandId, name: 'Harbor Festival', ...details });
  await owner.sendMutations([
    { name: 'addSetlistItems', setlistId, items },
    { name: 'deleteSong', songId: deletedSongId },
  ]);
  return { owner, setlistId, ...(await seedShareLink(server, owner, setlistId)) };
}
