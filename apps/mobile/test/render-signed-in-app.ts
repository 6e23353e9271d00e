import type { MutationInput } from '@setlist/protocol';
import { act } from '@testing-library/react-native';
import { saveCredential } from '../src/data/account/credential-store.ts';
import { SERVER_FEATURES } from '../src/data/account/server-features.ts';
import { writeLocalValue } from '../src/database/local-values.ts';
import { createFakeServices } from './fake-services.ts';
import { renderApp } from './render-app.tsx';
import { createSyncedDevice, type DocumentsByKind } from './synced-device.ts';

/**
 * Renders the app for a signed-in user whose phone has already synced `documents`.
 *
 * @example await renderSignedInApp({ initialUrl: `/songs/${song.id}`, documents: { song: [song] } })
 */
export async function renderSignedInApp({
  initialUrl = '/',
  documents = {} as DocumentsByKind,
  unsentMutations = [] as MutationInput[],
  isOffline = false,
  services = createFakeServices(),
} = {}) {
  const { server, credential, context, commitMutations } = await createSyncedDevice(documents, services);
  await commitMutations(...unsentMutations);
  await context.database.write((executor) =>
    writeLocalValue(executor, SERVER_FEATURES, services.backend.getFeatures() ?? {}),
  );
  await context.database.close();
  await saveCredential(services, credential);

  function applyOffline(value: boolean) {
    services.backend.setFailure(value ? 'offline' : null);
    services.connectivity.setConnected(!value);
  }

  applyOffline(isOffline);
  const app = await renderApp({ initialUrl, services });
  return { ...app, server, setOffline: (value: boolean) => act(async () => applyOffline(value)) };
}
