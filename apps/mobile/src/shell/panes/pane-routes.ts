import { dropRightWhile } from 'es-toolkit/array/dropRightWhile';
import { takeWhile } from 'es-toolkit/array/takeWhile';

import { SONG_ROUTE } from '../../navigation/routes.ts';
import type { PaneRoute } from '../../ui/screen/pane.ts';

export const TABS_ROUTE = '(tabs)';
const SETLIST_ROUTE = 'setlists/[setlistId]/index';
const REPERTOIRE_ROUTE = 'bands/[bandId]/repertoire';

const FULL_SCREEN_ROUTES = ['session', 'sign-in-again', 'songs/new', 'songs/[songId]/edit'];
/** These routes open in the list pane. */
const LIST_ROUTES = [TABS_ROUTE, 'artists/index', 'artists/[artistId]'];
/** These routes open in the detail pane, and move to the list pane when they open a song. */
const SONG_LIST_ROUTES = [SETLIST_ROUTE, REPERTOIRE_ROUTE];

/** A route stays open under the routes of a higher level. */
const ROUTE_LEVELS = new Map([
  [TABS_ROUTE, 0],
  ['artists/index', 1],
  ['bands/[bandId]/index', 1],
  ['bands/join', 1],
  ['artists/[artistId]', 2],
  ['bands/[bandId]/settings', 2],
  [REPERTOIRE_ROUTE, 2],
  [SETLIST_ROUTE, 2],
  ['setlists/new', 2],
  [SONG_ROUTE, 3],
]);
const DEFAULT_LEVEL = 4;

function isFullScreen({ name }: PaneRoute): boolean {
  return FULL_SCREEN_ROUTES.includes(name) || name.startsWith('import/');
}

/** The level of a settings screen is its depth: 1 for `settings/pedal`. */
function getLevel({ name }: PaneRoute): number {
  const [section, ...segments] = name.replace(/\/index$/, '').split('/');
  return section === 'settings' ? segments.length : (ROUTE_LEVELS.get(name) ?? DEFAULT_LEVEL);
}

function isParentRoute(route: PaneRoute, openedRoute: PaneRoute): boolean {
  // The Library can be beside a setlist, and its songs are not that setlist's items.
  if (route.name === SETLIST_ROUTE && openedRoute.name === SONG_ROUTE)
    return openedRoute.params?.setlistId === route.params?.setlistId;
  return getLevel(route) < getLevel(openedRoute);
}

/** Returns the routes that panes show: those under the first route that fills the window. */
export function listPaneRoutes<Route extends PaneRoute>(routes: readonly Route[]): Route[] {
  return takeWhile(routes, (route) => !isFullScreen(route));
}

/** Returns `routes` without those that the last one replaces, such as the previously selected song. */
export function removeReplacedRoutes<Route extends PaneRoute>(routes: Route[]): Route[] {
  const openedRoute = routes.at(-1);
  if (!openedRoute || routes.some(isFullScreen)) return routes;
  return [...dropRightWhile(routes.slice(0, -1), (route) => !isParentRoute(route, openedRoute)), openedRoute];
}

/** Returns the index of the route in the list pane. The routes after it are the stack of the detail pane. */
export function findListIndex(routes: readonly PaneRoute[]): number {
  return routes.findLastIndex(
    ({ name }, index) =>
      LIST_ROUTES.includes(name) ||
      (SONG_LIST_ROUTES.includes(name) && routes[index + 1]?.name === SONG_ROUTE),
  );
}
