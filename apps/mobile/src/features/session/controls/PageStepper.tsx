import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Direction } from '../../../data/session/queue-items.ts';
import { useTranslate } from '../../../i18n/use-translate.ts';
import { IconButton } from '../../../ui/IconButton.tsx';
import { createThemedStyles } from '../../../ui/theme.ts';
import { RADIUS } from '../../../ui/tokens.ts';
import type { PageNumbers } from '../pages/page-controls.ts';
import { usePageFrame } from '../pages/use-page-frame.ts';
import { BarText } from './BarText.tsx';

interface PageStepperProps extends PageNumbers {
  onTurn: (direction: Direction) => void;
}

/** Shows the page number, between the buttons that do what a tap on the sheet does. */
export function PageStepper({
  pageNumber,
  lastPageNumber = pageNumber,
  pageCount,
  onTurn,
}: PageStepperProps): ReactElement {
  const styles = useStyles();
  const translate = useTranslate();
  // On a narrow screen, the whole label would leave no room for the next song.
  const { fitsTwoColumns: isWide } = usePageFrame();
  const label = translate(lastPageNumber > pageNumber ? 'pages.spread' : 'session.page.position', {
    pageNumber,
    lastPageNumber,
    pageCount,
  });
  return (
    <View style={styles.pill}>
      <IconButton
        icon={ChevronUp}
        label={translate('session.page.previous')}
        isDisabled={pageNumber === 1}
        onPress={() => onTurn(-1)}
      />
      <BarText preset="secondaryStrong" aria-live="polite">
        {isWide ? label : `${pageNumber}/${pageCount}`}
      </BarText>
      <IconButton
        icon={ChevronDown}
        label={translate('session.page.next')}
        isDisabled={lastPageNumber === pageCount}
        onPress={() => onTurn(1)}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surfaceMuted,
  },
}));
