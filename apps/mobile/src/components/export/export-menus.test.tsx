import { screen, waitFor } from '@testing-library/react-native';

import { buildSetlist, buildSong, buildSongItem } from '../../../test/builders.ts';
import { buildPage, buildPageImage } from '../../../test/page-device.ts';
import { renderSignedInApp } from '../../../test/render-signed-in-app.ts';

const song = buildSong();
const removedSong = buildSong({ title: 'Slow River', deletedAt: Date.now() });
const setlist = buildSetlist({
  items: [buildSongItem(removedSong), buildSongItem(song, { keyOverride: 2 })],
});

async function renderScreen(initialUrl: string) {
  const { user, services } = await renderSignedInApp({
    initialUrl,
    documents: { song: [song, removedSong], setlist: [setlist] },
  });
  async function pressButtons(...names: (string | RegExp)[]) {
    for (const name of names) await user.press(await screen.findByRole('button', { name }));
  }
  return { user, pressButtons, shareSheet: services.shareSheet };
}

test('a song is shared as text in the key on screen', async () => {
  const { pressButtons, shareSheet } = await renderScreen(`/songs/${song.id}`);

  await pressButtons('Transpose up', 'Transpose up', 'More options', 'Share or export', /^Send as text/);

  expect(shareSheet.sharedTexts).toEqual([expect.stringContaining('A E/G# F#m7 D(add9)')]);
});

test("a song's PDF is named after its title", async () => {
  const { pressButtons, shareSheet } = await renderScreen(`/songs/${song.id}`);

  await pressButtons('More options', 'Share or export', /^PDF/);

  expect(shareSheet.sharedPdfs).toEqual([
    { fileName: 'Rain Road.pdf', html: expect.stringContaining('Em7') },
  ]);
});

test('a setlist is shared as text without its removed songs', async () => {
  const { pressButtons, shareSheet } = await renderScreen(`/setlists/${setlist.id}`);

  await pressButtons('Share', /^Send as text/);

  await waitFor(() => expect(shareSheet.sharedTexts).toEqual([expect.stringContaining('1. Rain Road')]));
});

test('the PDF with every sheet is in the setlist keys', async () => {
  const { pressButtons, shareSheet } = await renderScreen(`/setlists/${setlist.id}`);

  await pressButtons('Share', /^PDF with every sheet/);

  await waitFor(() =>
    expect(shareSheet.sharedPdfs).toEqual([
      { fileName: 'Harbor Festival (sheets).pdf', html: expect.stringContaining('D(add9)') },
    ]),
  );
});

test("the PDF with every sheet holds a song's page images", async () => {
  const page = await buildPage(1);
  const scannedSong = buildSong({ body: '', pages: [page] });
  const scannedSetlist = buildSetlist({ items: [buildSongItem(scannedSong)] });
  const { user, server, services, setOffline } = await renderSignedInApp({
    initialUrl: `/setlists/${scannedSetlist.id}`,
    documents: { song: [scannedSong], setlist: [scannedSetlist] },
    isOffline: true,
  });
  server.pageImages.set(`${server.userId}:${page.hash}`, buildPageImage(1).bytes);
  await setOffline(false);

  await user.press(await screen.findByRole('button', { name: 'Share' }));
  await user.press(await screen.findByRole('button', { name: /^PDF with every sheet/ }));

  await waitFor(() =>
    expect(services.shareSheet.sharedPdfs[0]?.html).toContain('src="data:image/jpeg;base64,'),
  );
});

test('a failed "Export everything" is reported and can be tried again', async () => {
  const { pressButtons, shareSheet } = await renderScreen('/settings');
  jest.spyOn(shareSheet, 'shareStream').mockRejectedValueOnce(new Error('ENOSPC'));

  await pressButtons(/^Export everything/, 'Export ZIP');
  expect(await screen.findByRole('alert', { name: /^Could not export/ })).toBeOnTheScreen();
  await pressButtons('Export ZIP');

  await waitFor(() => expect(shareSheet.sharedFiles).toMatchObject([{ mimeType: 'application/zip' }]));
});

test("a setlist is printed for an instrument in Bb, from each song's setlist key", async () => {
  const { user, pressButtons, shareSheet } = await renderScreen(`/setlists/${setlist.id}`);
  await pressButtons('Share', /^Print a part/);

  await user.press(await screen.findByRole('radio', { name: 'Bb' }));
  await pressButtons('Export PDF');

  await waitFor(() =>
    expect(shareSheet.sharedPdfs).toEqual([
      { fileName: 'Harbor Festival - Part in Bb.pdf', html: expect.stringContaining('B (concert A)') },
    ]),
  );
});
