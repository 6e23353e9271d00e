import { createFakeServices } from '../../../test/fake-services.ts';
import { PENDING_INVITE_LIFETIME_MS, savePendingInvite, takePendingInvite } from './pending-invite.ts';

async function createStorageWithInvite() {
  const { secureStorage } = createFakeServices();
  await savePendingInvite(secureStorage, 'K7QD4XNP', 0);
  return secureStorage;
}

test('a pending invite is returned once', async () => {
  const storage = await createStorageWithInvite();

  expect(await takePendingInvite(storage, 1)).toBe('K7QD4XNP');
  expect(await takePendingInvite(storage, 1)).toBeUndefined();
});

test('a pending invite expires', async () => {
  const storage = await createStorageWithInvite();

  expect(await takePendingInvite(storage, PENDING_INVITE_LIFETIME_MS)).toBeUndefined();
});
