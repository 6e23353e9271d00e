import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { buildProfile, buildSong, OTHER_USER_ID } from '../../../test/builders.ts';
import type { FakeServices } from '../../../test/fake-services.ts';
import { renderApp } from '../../../test/render-app.tsx';
import { renderSignedInApp } from '../../../test/render-signed-in-app.ts';
import { buildSongCreation } from '../../../test/synced-device.ts';
import { fillField, pressButton } from '../../../test/user-actions.ts';
import { BackendError } from '../../services/backend/backend.ts';

const EMAIL = 'ana@example.com';
const OTHER_EMAIL = 'bruno@example.com';

async function requestCode(email = EMAIL) {
  await fillField('Email', email);
  await pressButton('Send me a code');
}

async function enterSentCode({ backend }: FakeServices, email = EMAIL) {
  await fillField('Code', backend.signInCodes.get(email)!);
}

async function signIn(services: FakeServices, email = EMAIL) {
  await requestCode(email);
  await enterSentCode(services, email);
}

async function enterName() {
  await fillField('Your name', ' Ana ');
  await pressButton('Continue');
}

async function renderCodeStep() {
  const app = await renderApp();
  app.services.backend.createAccount(EMAIL);
  await requestCode();
  return app;
}

async function expectEmptyLibrary() {
  expect(await screen.findByText('Add your first song')).toBeOnTheScreen();
}

describe('the email step', () => {
  test('an invalid address is refused', async () => {
    const { services } = await renderApp();

    await requestCode('ana@example');

    expect(await screen.findByRole('alert', { name: /Enter an address like/ })).toBeOnTheScreen();
    expect(services.backend.signInCodes.size).toBe(0);
  });

  test('an address is sent without its capitals and spaces', async () => {
    const { services } = await renderApp();

    await requestCode(' Ana@Example.com ');

    expect([...services.backend.signInCodes.keys()]).toEqual([EMAIL]);
  });

  test('a request that failed offline can be repeated', async () => {
    const { services } = await renderApp();
    services.backend.setFailure('offline');
    await requestCode();
    await screen.findByRole('alert', { name: /No connection/ });

    services.backend.setFailure(null);
    await pressButton('Try again');

    expect(await screen.findByLabelText('Code')).toBeOnTheScreen();
  });

  test('a rate limit says how long to wait', async () => {
    const { services } = await renderApp();
    jest
      .spyOn(services.backend, 'requestSignInCode')
      .mockRejectedValue(new BackendError('rateLimited', { retryAfterSeconds: 610 }));

    await requestCode();

    expect(await screen.findByRole('alert', { name: /Wait 11 minutes/ })).toBeOnTheScreen();
  });
});

describe('the code step', () => {
  test('a pasted code signs in', async () => {
    const { services } = await renderCodeStep();
    await services.clipboard.writeText(`Your code: ${services.backend.signInCodes.get(EMAIL)}`);

    await pressButton('Paste code');

    await expectEmptyLibrary();
  });

  test('a wrong code can be corrected', async () => {
    const { services } = await renderCodeStep();
    await fillField('Code', 'AAAA AAAA');
    await screen.findByRole('alert', { name: /That code is not right/ });

    await enterSentCode(services);

    await expectEmptyLibrary();
  });

  test('an expired code can be replaced', async () => {
    const { services } = await renderCodeStep();
    services.backend.signInCodes.clear();
    await fillField('Code', 'AAAA AAAA');
    await screen.findByRole('alert', { name: /That code has expired/ });

    await pressButton('Send a new code');
    await enterSentCode(services);

    await expectEmptyLibrary();
  });

  test('a code that failed offline is sent again without retyping', async () => {
    const { services } = await renderCodeStep();
    services.backend.setFailure('offline');
    await enterSentCode(services);
    await screen.findByRole('alert', { name: /No connection/ });

    services.backend.setFailure(null);
    await pressButton('Try again');

    await expectEmptyLibrary();
  });

  test('Cancel returns to the typed address', async () => {
    await renderCodeStep();

    await pressButton('Cancel');

    expect(screen.getByLabelText('Email')).toHaveDisplayValue(EMAIL);
  });
});

describe('the first sign-in', () => {
  test('the display name reaches the profile', async () => {
    const { services } = await renderApp();
    await signIn(services);

    await enterName();

    await expectEmptyLibrary();
    expect(services.backend.accountsByEmail.get(EMAIL)!.listContents('profile')).toMatchObject([
      { displayName: 'Ana', locale: 'system' },
    ]);
  });

  test('the picked language lasts through the steps and reaches the profile', async () => {
    const { services, user } = await renderApp();

    await user.press(await screen.findByRole('radio', { name: 'Português' }));
    await fillField('E-mail', EMAIL);
    await pressButton('Receber um código');
    await fillField('Código', services.backend.signInCodes.get(EMAIL)!);

    expect(await screen.findByLabelText('Seu nome')).toBeOnTheScreen();
    const server = services.backend.accountsByEmail.get(EMAIL)!;
    await waitFor(() => expect(server.listContents('profile')).toMatchObject([{ locale: 'pt' }]));
  });

  test('a link opened while signed out opens after the name step', async () => {
    const { services, getPathname, getSearchParams } = await renderApp({
      initialUrl: '/artists?code=K7QD4XNP',
    });
    await signIn(services);

    await enterName();

    await waitFor(() => expect(getPathname()).toBe('/artists'));
    expect(getSearchParams()).toEqual({ code: 'K7QD4XNP' });
  });

  test('a link that arrives on the sign-in screen opens after the name step', async () => {
    const { services, getPathname, getSearchParams } = await renderApp();
    await screen.findByLabelText('Email');

    await act(async () => router.navigate('/artists?code=K7QD4XNP'));
    await signIn(services);
    await enterName();

    await waitFor(() => expect(getPathname()).toBe('/artists'));
    expect(getSearchParams()).toEqual({ code: 'K7QD4XNP' });
  });
});

describe('a phone with an unsent song', () => {
  async function renderWithUnsentSong(initialUrl = '/') {
    const app = await renderSignedInApp({
      initialUrl,
      documents: { song: [buildSong()] },
      unsentMutations: [buildSongCreation(buildSong({ title: 'Unsent Song' }))],
      isOffline: true,
    });
    const otherServer = app.services.backend.createAccount(
      OTHER_EMAIL,
      buildProfile({ id: OTHER_USER_ID, displayName: 'Bruno' }),
    );
    return { ...app, otherServer };
  }

  async function renderWithExpiredToken() {
    const app = await renderWithUnsentSong();
    app.services.backend.accountsByToken.clear();
    await app.setOffline(false);
    return app;
  }

  test('an expired token keeps the library and the outbox', async () => {
    await renderWithExpiredToken();

    expect(await screen.findByText('Your sign-in expired. 1 change is waiting.')).toBeOnTheScreen();
    expect(await screen.findByText('Rain Road')).toBeOnTheScreen();
  });

  test('signing in again sends the outbox', async () => {
    const { services, server, getPathname } = await renderWithExpiredToken();

    await pressButton('Sign in');
    await pressButton('Send me a code');
    await enterSentCode(services);

    await screen.findByRole('tab', { name: 'Library' });
    await waitFor(() => expect(server.listContents('song')).toHaveLength(2));
    expect(getPathname()).toBe('/');
  });

  test('another user who signs in after an expired token sees and sends nothing of the last', async () => {
    const { services, server, otherServer } = await renderWithExpiredToken();

    await pressButton('Sign in');
    await signIn(services, OTHER_EMAIL);

    await expectEmptyLibrary();
    expect([...server.receivedMutations, ...otherServer.receivedMutations]).toEqual([]);
  });

  test('another user who signs in after a sign-out sees and sends nothing of the last', async () => {
    const { services, server, otherServer, setOffline } = await renderWithUnsentSong('/settings');
    await pressButton('Sign out');
    await pressButton('Delete and sign out');
    await setOffline(false);

    await signIn(services, OTHER_EMAIL);

    await expectEmptyLibrary();
    expect([...server.receivedMutations, ...otherServer.receivedMutations]).toEqual([]);
  });
});
