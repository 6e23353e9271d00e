import { screen } from '@testing-library/react-native';

import { buildSetlist } from '../../../test/builders.ts';
import { renderSignedInApp } from '../../../test/render-signed-in-app.ts';

const setlist = buildSetlist({ name: 'Harbor Festival' });

async function openRejectedNote() {
  const app = await renderSignedInApp({
    documents: { setlist: [setlist] },
    isOffline: true,
    unsentMutations: [
      {
        name: 'updateSetlist',
        setlistId: setlist.id,
        changes: { notes: { value: 'Wear black', base: null } },
      },
    ],
  });
  await screen.findByRole('tab', { name: 'Library' });
  app.server.getRejection = () => 'deleted';
  await app.setOffline(false);
  await app.user.press(await screen.findByRole('button', { name: 'Review' }));
  await screen.findByText('Wear black');
  return app;
}

test('a rejected note is offered with the name of its setlist, and can be copied', async () => {
  const { user, services } = await openRejectedNote();

  await user.press(screen.getByRole('button', { name: 'Copy note' }));

  expect(screen.getByText('Harbor Festival')).toBeVisible();
  expect(await services.clipboard.readText()).toBe('Wear black');
});

test('a rejected note is discarded after a confirmation', async () => {
  const { user } = await openRejectedNote();
  await user.press(screen.getByRole('button', { name: 'Discard' }));
  await screen.findByText(/You cannot get it back/);

  await user.press(screen.getAllByRole('button', { name: 'Discard' }).at(-1)!);

  expect(await screen.findByText('Everything is sent')).toBeVisible();
});
