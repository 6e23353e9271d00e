import { screen } from '@testing-library/react-native';

import { REPERTOIRE_SORT } from '../src/data/bands/repertoire-sort.ts';
import { readLocalValue } from '../src/database/local-values.ts';
import { PEDAL_KEYS } from '../src/features/session/pedal/pedal-keys.ts';
import { RESUME_POINT } from '../src/features/session/resume/resume-point.ts';
import { SESSION_SETTINGS } from '../src/features/session/session-settings.ts';
import { openSyncedDatabase } from '../src/sync/upgrade-stored-data.ts';
import { createFakeServices } from './fake-services.ts';
import { RELEASED_CREDENTIAL, setUpReleasedPhone } from './released-phone.ts';
import { renderApp } from './render-app.tsx';
import { pressButton } from './user-actions.ts';

const phone = setUpReleasedPhone();

/** Starts the app offline, on the file and the keychain item that the first release left. */
async function renderReleasedPhone(initialUrl: string) {
  const services = { ...createFakeServices(), sqlite: phone.sqlite };
  await services.secureStorage.setItem('credential', JSON.stringify(RELEASED_CREDENTIAL));
  services.backend.setFailure('offline');
  return renderApp({ initialUrl, services });
}

test('the updated app opens signed in, with an unsent song', async () => {
  await renderReleasedPhone('/');

  expect(await screen.findByText('Luz da Manhã')).toBeOnTheScreen();
});

test('the Library keeps its sort order', async () => {
  await renderReleasedPhone('/');

  await pressButton(/^Filters/);

  expect(await screen.findByRole('radio', { name: 'Artist' })).toBeChecked();
});

test('Settings shows the released reading settings', async () => {
  await renderReleasedPhone('/settings');

  expect(await screen.findByText('Ukulele')).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: /Left-handed/ })).toBeChecked();
  expect(screen.getByRole('switch', { name: /No capo/ })).toBeChecked();
});

test.each([
  [SESSION_SETTINGS, { fontSize: 28, isScrollTimed: true, showsTempoPulse: true, usesTwoColumns: true }],
  [PEDAL_KEYS, { KeyB: 'nextSong', ArrowUp: 'back', Space: 'toggleScroll' }],
  [RESUME_POINT, { itemTitle: 'Rain Road', position: { semitones: 3 }, role: { kind: 'follower' } }],
  [REPERTOIRE_SORT, 'votesAscending'],
])('the released value of $key is read', async (definition, expected) => {
  const database = await openSyncedDatabase(phone.sqlite, RELEASED_CREDENTIAL.userId);

  const value = await database.read((executor) => readLocalValue(executor, definition));

  expect({ value }).toMatchObject({ value: expected });
});
