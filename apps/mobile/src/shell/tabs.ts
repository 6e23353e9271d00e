import Library from 'lucide-react-native/icons/library';
import ListMusic from 'lucide-react-native/icons/list-music';
import Settings from 'lucide-react-native/icons/settings';
import Users from 'lucide-react-native/icons/users';

export const TABS = [
  { name: 'index', href: '/', titleKey: 'common.tab.library', icon: Library },
  { name: 'setlists', href: '/setlists', titleKey: 'common.tab.setlists', icon: ListMusic },
  { name: 'bands', href: '/bands', titleKey: 'common.tab.bands', icon: Users },
  { name: 'settings', href: '/settings', titleKey: 'common.tab.settings', icon: Settings },
] as const;

export type Tab = (typeof TABS)[number];

/** Returns the tab that the first segment of `routeName` names, or the Library. */
export function getTab(routeName = ''): Tab {
  const [firstSegment] = routeName.split('/');
  return TABS.find(({ name }) => name === firstSegment) ?? TABS[0];
}
