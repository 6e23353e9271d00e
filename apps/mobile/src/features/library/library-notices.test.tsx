import { screen, waitFor } from '@testing-library/react-native';

import { buildBand, buildEntry, buildSetlist, buildSong, OTHER_USER_ID } from '../../../test/builders.ts';
import { renderSignedInApp } from '../../../test/render-signed-in-app.ts';
import { pressButton } from '../../../test/user-actions.ts';
import { addDays, getCalendarDate } from '../../i18n/calendar-date.ts';

test('a search hides the next event, so that its results are above the keyboard', async () => {
  const setlist = buildSetlist({ date: addDays(getCalendarDate(new Date()), 3) });
  const { user } = await renderSignedInApp({ documents: { song: [buildSong()], setlist: [setlist] } });
  await screen.findByText('Harbor Festival');

  await user.type(screen.getByPlaceholderText('Title, artist or lyrics'), 'rain');

  await waitFor(() => expect(screen.queryByText('Harbor Festival')).not.toBeOnTheScreen());
  expect(screen.getByText('Rain Road')).toBeOnTheScreen();
});

test('Select mode hides the next event', async () => {
  const setlist = buildSetlist({ date: addDays(getCalendarDate(new Date()), 3) });
  await renderSignedInApp({ documents: { song: [buildSong()], setlist: [setlist] } });
  await screen.findByText('Harbor Festival');

  await pressButton('Select');

  await waitFor(() => expect(screen.queryByText('Harbor Festival')).not.toBeOnTheScreen());
});

test('the owner of a replaced song can tell it from the corrected copy', async () => {
  const original = buildSong();
  const copy = buildSong({ ownerId: OTHER_USER_ID });
  const band = buildBand({
    songReplacements: [{ songId: original.id, replacementId: copy.id, replacedAt: 1 }],
  });

  await renderSignedInApp({
    documents: { song: [original, copy], band: [band], repertoireEntry: [buildEntry(band, copy)] },
  });

  expect(await screen.findAllByText('North plays a corrected copy')).toHaveLength(1);
});
