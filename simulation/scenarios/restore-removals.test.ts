import { buildCreateSong, buildUpdateNote, buildUpdateSong } from '../../apps/server/test/builders.ts';
import { setUpTestServer } from '../../apps/server/test/set-up-test-server.ts';
import { createBackup, createDevice, type TestDevice } from './test-device.ts';

const testServer = setUpTestServer();

async function createBackedUpSong() {
  const phone = await createDevice(testServer);
  const creation = buildCreateSong({ tags: [] });
  const { songId } = creation;
  await phone.edit(creation);
  await phone.edit(buildUpdateNote(songId, 'Slow'));
  const tablet = await createDevice(testServer, phone);
  return { phone, tablet, songId, restoreBackup: await createBackup(testServer) };
}

async function replayInOrder(...devices: TestDevice[]) {
  for (const device of devices) {
    await device.signIn();
    await device.sync();
  }
}

test('a removed tag stays removed when its addition is replayed last', async () => {
  const { phone, tablet, songId, restoreBackup } = await createBackedUpSong();
  await phone.edit(buildUpdateSong(songId, { tags: ['Rock', 'Live'] }, { tags: [] }));
  await tablet.sync();
  await tablet.edit(buildUpdateSong(songId, { tags: ['Live'] }, { tags: ['Rock', 'Live'] }));
  await restoreBackup();

  await replayInOrder(tablet, phone);

  expect(await phone.client.fetchContent('song', songId)).toMatchObject({ tags: ['Live'] });
});

test('a replaced note line stays replaced when its addition is replayed last', async () => {
  const { phone, tablet, songId, restoreBackup } = await createBackedUpSong();
  await phone.edit(buildUpdateNote(songId, 'Slow\nCapo 2', 'Slow'));
  await tablet.sync();
  await tablet.edit(buildUpdateNote(songId, 'Slow\nCapo 3', 'Slow\nCapo 2'));
  await restoreBackup();

  await replayInOrder(tablet, phone);

  expect(await phone.client.fetchContent('songNote', songId)).toMatchObject({ text: 'Slow\nCapo 3' });
});
