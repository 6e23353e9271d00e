import path from 'node:path';
import { userEvent } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { ServicesProvider } from '../src/services/services-context.tsx';
import { createFakeServices } from './fake-services.ts';

const ROUTES_DIRECTORY = path.join(__dirname, '../src/app');

/**
 * Renders the app's real routes at `initialUrl`, with Jest's fake timers on.
 * To restart the app, await `unmount()` and render again with the same `services`.
 */
export async function renderApp({ initialUrl = '/', services = createFakeServices() } = {}) {
  const { getPathname, getSearchParams, unmount } = await renderRouter(ROUTES_DIRECTORY, {
    initialUrl,
    wrapper: ({ children }) => <ServicesProvider services={services}>{children}</ServicesProvider>,
  });
  return { services, user: userEvent.setup(), getPathname, getSearchParams, unmount };
}
