import { setlists } from '../../apps/mobile/src/database/view-tables.ts';
import { resolveShareLink } from '../../apps/server/src/setlists/share-link-access.ts';
import { buildCreateSetlist, buildSetConsent, createBand } from '../../apps/server/test/builders.ts';
import { setUpTestServer } from '../../apps/server/test/set-up-test-server.ts';
import { createBackup, createDevice, type TestDevice } from './test-device.ts';

const testServer = setUpTestServer();

function resolveToken(token: string) {
  return resolveShareLink(testServer.database, token, testServer.clock.getTime());
}

async function createLinkedSetlist(device: TestDevice) {
  const creation = buildCreateSetlist();
  await device.edit(creation);
  const token = await device.client.createShareLink(creation.setlistId);
  await device.sync();
  return { setlistId: creation.setlistId, token };
}

async function createBandDevice() {
  const device = await createDevice(testServer);
  const bandId = await createBand(device.client);
  await device.sync();
  return { device, bandId };
}

async function fetchMember({ client }: TestDevice, bandId: string) {
  return (await client.fetchContent('band', bandId))!.members[0];
}

test('a link that was revoked after the backup stays ended, also on the phone', async () => {
  const device = await createDevice(testServer);
  const { setlistId, token } = await createLinkedSetlist(device);
  const restoreBackup = await createBackup(testServer);
  await device.client.revokeShareLink(setlistId, token);
  await restoreBackup();

  await device.signIn();

  expect(await resolveToken(token)).toBeUndefined();
  expect(await device.readRows(setlists)).toMatchObject([{ shareLink: null }]);
});

test('a setlist that the backup lacks returns without its link', async () => {
  const device = await createDevice(testServer);
  const restoreBackup = await createBackup(testServer);
  const { setlistId } = await createLinkedSetlist(device);
  await restoreBackup();

  await device.signIn();

  expect(await device.client.fetchContent('setlist', setlistId)).toMatchObject({ shareLink: null });
});

test('a member whose consent the backup holds is asked again', async () => {
  const { device, bandId } = await createBandDevice();
  await device.edit(buildSetConsent(bandId, true));
  const restoreBackup = await createBackup(testServer);
  await restoreBackup();

  await device.signIn();

  expect(await fetchMember(device, bandId)).toMatchObject({
    allowsShareLinks: false,
    hasAnsweredShareLinks: false,
  });
});

test('a replayed consent has no effect, since a phone that is gone may have withdrawn it', async () => {
  const { device, bandId } = await createBandDevice();
  const lostDevice = await createDevice(testServer, device);
  const restoreBackup = await createBackup(testServer);
  await device.edit(buildSetConsent(bandId, true));
  await lostDevice.edit(buildSetConsent(bandId, false));
  await restoreBackup();

  await device.signIn();

  expect(await fetchMember(device, bandId)).toMatchObject({ allowsShareLinks: false });
});

test('a consent that is given after the restore holds', async () => {
  const { device, bandId } = await createBandDevice();
  const restoreBackup = await createBackup(testServer);
  await restoreBackup();
  await device.signIn();

  await device.edit(buildSetConsent(bandId, true));

  expect(await fetchMember(device, bandId)).toMatchObject({ allowsShareLinks: true });
});
