import { randomUUID } from 'node:crypto';
import { LIMITS } from '@setlist/protocol';
import { act, screen } from '@testing-library/react-native';

import { buildBand, buildMember, OTHER_USER_ID } from '../../../../test/builders.ts';
import { createFakeServices, type FakeServices } from '../../../../test/fake-services.ts';
import { renderApp } from '../../../../test/render-app.tsx';
import { renderSignedInApp } from '../../../../test/render-signed-in-app.ts';
import { fillField, pressButton } from '../../../../test/user-actions.ts';
import { BackendError } from '../../../services/backend/backend.ts';

const EMAIL = 'ana@example.com';
const INVITE_URL = '/bands/join?code=abcd2345';
const ownBand = buildBand({ name: 'South', ownerId: OTHER_USER_ID, inviteCode: 'ABCD2345' });
const invitingBand = { ...ownBand, members: [buildMember({ userId: OTHER_USER_ID })] };

function createServices(band = invitingBand) {
  const services = createFakeServices();
  services.backend.joinableBands.push(band);
  return services;
}

function renderInvite(options: Parameters<typeof renderSignedInApp>[0] = {}) {
  return renderSignedInApp({ initialUrl: INVITE_URL, services: createServices(), ...options });
}

async function expectInvite() {
  expect(await screen.findByText('South')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Join' })).toBeEnabled();
}

describe('looking up an invite', () => {
  test('a link names the band without joining it', async () => {
    const { server } = await renderInvite();

    await expectInvite();

    expect(screen.getByText('1 member')).toBeOnTheScreen();
    expect(server.listContents('band')).toEqual([]);
  });

  test('a pasted link names the band', async () => {
    const { services } = await renderInvite({ initialUrl: '/bands/join' });
    await services.clipboard.writeText('https://setlist.example/join/ABCD2345');

    await pressButton('Paste code');

    await expectInvite();
  });

  test('Join is disabled until the band is named', async () => {
    const services = createServices();
    services.backend.queryInvite = () => new Promise(() => undefined);

    await renderInvite({ services });

    expect(await screen.findByText('Looking for the band…')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Join' })).toBeDisabled();
  });

  test.each([
    ['invalidInviteCode', /^Invalid code/],
    ['offline', /needs a connection/],
    ['rateLimited', /^Too many/],
  ] as const)('%s shows its message and keeps the code', async (errorCode, expectedMessage) => {
    const services = createServices();
    services.backend.queryInvite = () => Promise.reject(new BackendError(errorCode));

    await renderInvite({ services });

    expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
    expect(screen.getByLabelText('Invite code')).toHaveDisplayValue('ABCD 2345');
  });

  test('a failed lookup can be retried', async () => {
    const { setOffline } = await renderInvite({ isOffline: true });
    await screen.findByRole('alert');
    await setOffline(false);

    await pressButton('Try again');

    await expectInvite();
  });

  test('a full band cannot be joined', async () => {
    const members = Array.from({ length: LIMITS.membersPerBand }, () =>
      buildMember({ userId: randomUUID() }),
    );

    await renderInvite({ services: createServices({ ...invitingBand, members }) });

    expect(await screen.findByRole('alert')).toHaveTextContent(/already has 50 members/);
    expect(screen.queryByRole('button', { name: 'Join' })).toBeNull();
  });

  test('a member opens the band, also offline', async () => {
    const { getPathname } = await renderInvite({ documents: { band: [ownBand] }, isOffline: true });
    await screen.findByText('You are already in this band');

    await pressButton('Open band');

    expect(getPathname()).toBe(`/bands/${ownBand.id}`);
  });
});

describe('joining', () => {
  test('Join opens the band', async () => {
    await renderInvite();
    await expectInvite();

    await pressButton('Join');

    expect(await screen.findByRole('heading', { name: 'South' })).toBeOnTheScreen();
  });

  test('a failed join shows its message', async () => {
    const { services } = await renderInvite();
    await expectInvite();
    await act(async () => services.backend.setFailure('bandFull'));

    await pressButton('Join');

    expect(await screen.findByRole('alert')).toHaveTextContent(/already has 50 members/);
  });

  test('joining a band whose leaving is not sent yet is a new join', async () => {
    const { services } = await renderInvite({
      documents: { band: [ownBand] },
      isOffline: true,
      unsentMutations: [{ name: 'leaveBand', bandId: ownBand.id }],
    });
    await screen.findByRole('alert');
    services.backend.setFailure(null);
    await pressButton('Try again');
    await expectInvite();

    await pressButton('Join');

    expect(await screen.findByText('Welcome to the band')).toBeOnTheScreen();
  });
});

describe('an invite that needs a sign-in', () => {
  async function requestCode() {
    await fillField('Email', EMAIL);
    await pressButton('Send me a code');
    await screen.findByLabelText('Code');
  }

  async function enterCode({ backend }: FakeServices) {
    await fillField('Code', backend.signInCodes.get(EMAIL)!);
  }

  async function enterEarlierCode(services: FakeServices) {
    await fillField('Email', EMAIL);
    await pressButton('I already have a code');
    await enterCode(services);
  }

  async function renderSignedOut() {
    const services = createServices();
    services.backend.createAccount(EMAIL);
    return renderApp({ initialUrl: INVITE_URL, services });
  }

  async function renderLocalLibrary() {
    const app = await renderSignedOut();
    await pressButton('Continue without an account');
    await screen.findByText('Sign in to join your band');
    return app;
  }

  async function renderExpiredToken() {
    const app = await renderInvite({ initialUrl: '/bands/join' });
    app.services.backend.accountsByToken.clear();
    await fillField('Invite code', 'ABCD2345');
    await pressButton('Sign in');
    return app;
  }

  test.each([
    ['a first sign-in', renderSignedOut],
    ['a sign-in from the library with no account', renderLocalLibrary],
    ['a sign-in after an expired token', renderExpiredToken],
  ])('survives %s', async (_, renderSignIn) => {
    const { services } = await renderSignIn();

    await requestCode();
    await enterCode(services);

    await expectInvite();
  });

  test.each([
    ['a first sign-in', renderSignedOut],
    ['a sign-in from the library with no account', renderLocalLibrary],
  ])('survives a restart during %s', async (_, renderSignIn) => {
    const { services, unmount } = await renderSignIn();
    await requestCode();

    await unmount();
    await renderApp({ services });
    await enterEarlierCode(services);

    await expectInvite();
  });

  test('survives a restart during a sign-in after an expired token', async () => {
    const { services, unmount } = await renderExpiredToken();
    await requestCode();

    await unmount();
    await renderApp({ services });
    await screen.findByText('Sign in again to join a band.');
    await pressButton('Sign in');
    await enterEarlierCode(services);

    await expectInvite();
  });

  test('does not open again at the next start', async () => {
    const { services, unmount } = await renderSignedOut();
    await requestCode();
    await enterCode(services);
    await expectInvite();

    await unmount();
    const { getPathname } = await renderApp({ services });

    await screen.findByText('Add your first song');
    expect(getPathname()).toBe('/');
  });
});
