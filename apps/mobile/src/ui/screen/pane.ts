import { useIsFocused } from 'expo-router';
import { createContext, use } from 'react';
import { useWindowDimensions } from 'react-native';

export interface PaneRoute {
  /** The route's file under `app/(app)`, such as `songs/[songId]/index`. */
  name: string;
  params?: { songId?: string; setlistId?: string; itemId?: string; bandId?: string };
}

/** The part of a tablet's window that a screen fills. */
export interface Pane {
  width: number;
  isVisible: boolean;
  /** True while the list pane, with its status strip, is on screen. */
  hasStatusStrip: boolean;
  /** In the list pane, the route that the screen has opened beside itself. */
  selectedRoute?: PaneRoute;
  /** In the list pane, the number of screens that the screen has opened. They close with it. */
  detailCount?: number;
  /** Defined for the first screen of the detail pane, which has this button in place of Back. */
  listToggle?: { isListHidden: boolean; onPress: () => void };
}

/** Undefined in a screen that fills the window, as every screen does on a phone. */
export const PaneContext = createContext<Pane | undefined>(undefined);

/** Returns the width of the screen, including its safe area insets. */
export function usePaneWidth(): number {
  const { width } = useWindowDimensions();
  return use(PaneContext)?.width ?? width;
}

/** Returns the route whose row the screen marks as selected. */
export function useSelectedRoute(): PaneRoute | undefined {
  return use(PaneContext)?.selectedRoute;
}

/** Returns whether the list pane already shows the led sessions and the sync status, so the screen omits its own. */
export function useHasStatusStrip(): boolean {
  return use(PaneContext)?.hasStatusStrip ?? false;
}

/** Unlike `useIsFocused`, also true for a list beside the focused screen. */
export function useIsScreenVisible(): boolean {
  const isFocused = useIsFocused();
  return use(PaneContext)?.isVisible ?? isFocused;
}
