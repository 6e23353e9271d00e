import { useRouter, type NavigationAction, type NavigationState } from 'expo-router';
import {
  createContext,
  use,
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Screen } from '../../ui/screen/Screen.tsx';
import { getTab } from '../tabs.ts';
import { listPaneRoutes, TABS_ROUTE } from './pane-routes.ts';
import { Panes } from './Panes.tsx';

/** Inside the native stack, the keys of the routes that `Panes` renders instead. */
const PaneRouteKeysContext = createContext<string[]>([]);

/** Wraps every screen of the stack. The native screen of a route that has a pane stays blank. */
export function StackScreen({ routeKey, children }: { routeKey: string; children: ReactNode }): ReactNode {
  return use(PaneRouteKeysContext).includes(routeKey) ? <Screen>{null}</Screen> : children;
}

interface PaneLayoutProps {
  state: NavigationState;
  descriptors: Record<string, { render: () => ReactNode }>;
  navigation: { dispatch: (action: NavigationAction) => void };
  /** The native stack. */
  children: ReactNode;
}

/**
 * The `layout` of the stack on a tablet. A native stack shows one screen at a time and cannot move it, so the panes
 * lie over it. It keeps the history, and shows the routes that fill the window.
 */
export function PaneLayout({ state, descriptors, navigation, children }: PaneLayoutProps): ReactElement {
  const router = useRouter();
  const routes = listPaneRoutes(state.routes);
  const [firstRoute] = routes;
  const hasTabs = firstRoute?.name === TABS_ROUTE;

  // A deep link starts the stack with no list under its route.
  const reopenAboveTab = useEffectEvent(() => {
    if (!firstRoute || hasTabs) return;
    const { name, params } = firstRoute;
    router.replace(getTab(name).href);
    navigation.dispatch({ type: 'PUSH', payload: { name, params } });
  });
  useEffect(() => reopenAboveTab(), [firstRoute?.key]);

  // A pane stays attached when another route opens, so its field would keep the keyboard and a pedal's keys.
  // The cleanup runs before a field of the new route takes the focus.
  const focusedRouteKey = state.routes[state.index]?.key;
  useLayoutEffect(() => () => Keyboard.dismiss(), [focusedRouteKey]);

  return (
    <View style={styles.container}>
      <PaneRouteKeysContext value={routes.map(({ key }) => key)}>{children}</PaneRouteKeysContext>
      {hasTabs && (
        <Panes
          routes={routes}
          isVisible={routes.length === state.routes.length}
          renderRoute={(routeKey) => descriptors[routeKey]?.render()}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { flex: 1 } });
