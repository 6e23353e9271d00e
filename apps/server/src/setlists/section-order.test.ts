import { createBand, createSetlist, createSong } from '../../test/builders.ts';
import { setUpTestServer } from '../../test/set-up-test-server.ts';

const testServer = setUpTestServer();
const sectionOrder = ['Verse', 'Chorus', 'Chorus'];
const orderChanges = { sectionOrder: { value: sectionOrder, base: null } };

async function createScenario() {
  const [ana, bia] = await Promise.all([testServer.signIn(), testServer.signIn()]);
  const songId = await createSong(ana);
  const { setlistId, itemIds } = await createSetlist(ana, await createBand(ana, bia), [songId]);
  const updateItem = (changes) => ({ name: 'updateSetlistItem', setlistId, itemId: itemIds[0], changes });
  return { ana, bia, songId, setlistId, updateItem };
}

test("a song's order reaches a bandmate", async () => {
  const { ana, bia, songId } = await createScenario();

  await ana.applyMutations({ name: 'updateSong', songId, changes: orderChanges });

  expect(await bia.fetchContent('song', songId)).toMatchObject({ sectionOrder });
});

test("one member's order and another's segue are both kept", async () => {
  const { ana, bia, setlistId, updateItem } = await createScenario();

  await ana.applyMutations(updateItem(orderChanges));
  await bia.applyMutations(updateItem({ hasSegue: { value: true, base: false } }));

  expect(await ana.fetchContent('setlist', setlistId)).toMatchObject({
    items: [{ sectionOrder, hasSegue: true }],
  });
});
