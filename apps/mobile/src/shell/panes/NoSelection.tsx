import type { ReactElement } from 'react';

import { useTranslate } from '../../i18n/use-translate.ts';
import { EmptyState } from '../../ui/feedback/EmptyState.tsx';
import { Screen } from '../../ui/screen/Screen.tsx';
import type { Tab } from '../tabs.ts';

/** The detail pane before a row of `tab` is selected. */
export function NoSelection({ tab }: { tab: Tab }): ReactElement {
  const translate = useTranslate();
  return (
    <Screen>
      <EmptyState
        icon={tab.icon}
        tone="neutral"
        title={translate(`panes.noSelection.${tab.name}.title`)}
        message={translate(`panes.noSelection.${tab.name}.message`)}
      />
    </Screen>
  );
}
