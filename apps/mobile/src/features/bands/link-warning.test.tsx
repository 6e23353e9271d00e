import { screen } from '@testing-library/react-native';

import { buildBand, buildSetlist, buildShareLink, OTHER_USER_ID, USER_ID } from '../../../test/builders.ts';
import { renderSignedInApp } from '../../../test/render-signed-in-app.ts';
import { pressButton } from '../../../test/user-actions.ts';

const WARNING_PATTERN = /The web link to “Harbor Festival” stops working\.$/;

async function renderSettings({ ownerId, createdBy }: { ownerId: string; createdBy: string }) {
  const band = buildBand({ ownerId });
  const setlist = buildSetlist({ bandId: band.id, shareLink: buildShareLink({ createdBy }) });
  await renderSignedInApp({
    initialUrl: `/bands/${band.id}/settings`,
    documents: { band: [band], setlist: [setlist] },
  });
  await screen.findByRole('switch', { name: /^Show my sheets in links/ });
}

test('a member who leaves is told that their link ends', async () => {
  await renderSettings({ ownerId: OTHER_USER_ID, createdBy: USER_ID });

  await pressButton(/^Leave band/);

  expect(await screen.findByText(WARNING_PATTERN)).toBeOnTheScreen();
});

test("a member who leaves is told nothing about a bandmate's link", async () => {
  await renderSettings({ ownerId: OTHER_USER_ID, createdBy: OTHER_USER_ID });

  await pressButton(/^Leave band/);

  expect(await screen.findByText(/^You lose its repertoire/)).not.toHaveTextContent(WARNING_PATTERN);
});

test("an owner who removes a member is told that the member's link ends", async () => {
  await renderSettings({ ownerId: USER_ID, createdBy: OTHER_USER_ID });

  await pressButton(/Bruno/);
  await pressButton(/^Remove/);

  expect(await screen.findByText(WARNING_PATTERN)).toBeOnTheScreen();
});
