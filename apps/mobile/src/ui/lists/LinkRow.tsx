import { useRouter } from 'expo-router';
import type { ComponentProps, ReactElement } from 'react';

import { useSelectedRoute } from '../screen/pane.ts';
import { ListRow } from './ListRow.tsx';

interface LinkRowProps extends Omit<ComponentProps<typeof ListRow>, 'onPress' | 'hasChevron' | 'isSelected'> {
  /** A route with no parameters. */
  href: `/${string}`;
}

/** A row that opens a screen, and is marked while that screen is beside it. */
export function LinkRow({ href, ...rowProps }: LinkRowProps): ReactElement {
  const router = useRouter();
  const selectedName = useSelectedRoute()?.name.replace(/\/index$/, '');
  return (
    <ListRow
      {...rowProps}
      hasChevron
      isSelected={selectedName === href.slice(1)}
      onPress={() => router.navigate(href)}
    />
  );
}
