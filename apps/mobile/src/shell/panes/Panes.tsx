import { useRouter, type NavigationState } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getTab, type Tab } from '../tabs.ts';
import { HasRailContext, NavigationRail } from './NavigationRail.tsx';
import { NoSelection } from './NoSelection.tsx';
import { findListIndex } from './pane-routes.ts';
import { getListWidth, isWideWindow, RAIL_WIDTH } from './pane-widths.ts';
import { CoverableView, PaneFrame, type PanePlacement } from './PaneFrame.tsx';
import { useIsTabEmpty } from './use-is-tab-empty.ts';

interface PanesProps {
  /** The tabs, then the routes that are open above them. */
  routes: NavigationState['routes'];
  /** False under a full-screen route. */
  isVisible: boolean;
  renderRoute: (routeKey: string) => ReactNode;
}

/** The rail, a list and the screen that it opened. A narrow window shows only the last of `routes`. */
export function Panes({ routes, isVisible, renderRoute }: PanesProps): ReactElement {
  const router = useRouter();
  const { width: windowWidth } = useWindowDimensions();
  const railWidth = RAIL_WIDTH + useSafeAreaInsets().left;
  const [expandedRouteKey, setExpandedRouteKey] = useState<string>();
  const tabsState = routes[0]?.state;
  const selectedTab = getTab(tabsState?.routes[tabsState.index ?? 0]?.name);
  const isListAlone = useIsTabEmpty(selectedTab) && routes.length === 1;

  const isWide = isWideWindow(windowWidth);
  const lastIndex = routes.length - 1;
  const listIndex = findListIndex(routes);
  const selectedRoute = routes[listIndex + 1];
  const isListHidden = selectedRoute !== undefined && selectedRoute.key === expandedRouteKey;
  const listWidth = isListAlone ? windowWidth - railWidth : getListWidth(windowWidth);
  const detailLeft = railWidth + (isListHidden ? 0 : listWidth);
  const hasStatusStrip = isWide && !isListHidden;
  const detailFrame = {
    kind: 'detail',
    left: detailLeft,
    width: windowWidth - detailLeft,
    hasStatusStrip,
  } as const;

  function toggleList(): void {
    setExpandedRouteKey(isListHidden ? undefined : selectedRoute?.key);
  }

  function getPlacement(index: number): PanePlacement {
    const isLastVisible = isVisible && index === lastIndex;
    if (!isWide)
      return { kind: 'window', left: 0, width: windowWidth, isVisible: isLastVisible, hasStatusStrip };
    if (index > listIndex) {
      const listToggle = index === listIndex + 1 ? { isListHidden, onPress: toggleList } : undefined;
      return { ...detailFrame, isVisible: isLastVisible, listToggle };
    }
    return {
      kind: 'list',
      left: railWidth,
      width: listWidth,
      isVisible: isVisible && index === listIndex && !isListHidden,
      hasStatusStrip,
      selectedRoute: routes[index + 1],
      detailCount: lastIndex - index,
    };
  }

  function openTab({ href }: Tab): void {
    if (routes.length > 1) router.dismissTo(href);
    else router.navigate(href);
  }

  return (
    <CoverableView isVisible={isVisible}>
      {isWide && <NavigationRail selectedTab={selectedTab} onTabPress={openTab} />}
      <HasRailContext value={isWide}>
        {routes.map(({ key }, index) => (
          <PaneFrame key={key} placement={getPlacement(index)}>
            {renderRoute(key)}
          </PaneFrame>
        ))}
      </HasRailContext>
      {isWide && !selectedRoute && !isListAlone && (
        <PaneFrame placement={{ ...detailFrame, isVisible }}>
          <NoSelection tab={selectedTab} />
        </PaneFrame>
      )}
    </CoverableView>
  );
}
