import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';
import { ServicesProvider } from './services/services-context.tsx';
import type { Services } from './services/services.ts';

/** Registers the root component, which renders the routes in src/app with `services`. */
export function registerApp(services: Services): void {
  // shell/Appearance.tsx hides the splash screen.
  void preventAutoHideAsync();
  const routeContext = require.context('./app');

  function App(): ReactElement {
    return (
      <ServicesProvider services={services}>
        <ExpoRoot context={routeContext} />
        <services.pdfReader.Host />
      </ServicesProvider>
    );
  }

  registerRootComponent(App);
}
