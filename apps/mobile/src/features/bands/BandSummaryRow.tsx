import type { LucideIcon } from 'lucide-react-native';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { IconBadge } from '../../ui/Badge.tsx';
import { Button } from '../../ui/Button.tsx';
import { ListRow } from '../../ui/lists/ListRow.tsx';
import { usePaneWidth } from '../../ui/screen/pane.ts';
import { COMPACT_FONT_SCALE_LIMIT, SPACING } from '../../ui/tokens.ts';

/** In a narrower screen, or with larger text, the icon leaves too little width for the title. */
const MIN_WIDTH_FOR_ICON = 375;

interface BandSummaryRowProps {
  icon: LucideIcon;
  title: string;
  subtitle: string;
  buttonProps: ComponentProps<typeof Button> | undefined;
  onPress: () => void;
}

/** A row of Band detail with a button at its end. With large text, the button is under the row. */
export function BandSummaryRow({ icon, buttonProps, ...rowProps }: BandSummaryRowProps): ReactElement {
  const width = usePaneWidth();
  const { fontScale } = useWindowDimensions();
  const isStacked = fontScale > COMPACT_FONT_SCALE_LIMIT;
  const button = buttonProps && (
    <Button {...buttonProps} size="compact" style={isStacked ? styles.stackedButton : styles.inlineButton} />
  );
  return (
    <>
      <ListRow
        {...rowProps}
        maxLineCount={0}
        leading={width / fontScale >= MIN_WIDTH_FOR_ICON && <IconBadge icon={icon} />}
        trailing={!isStacked && button}
        hasDivider={!isStacked}
      />
      {isStacked && button}
    </>
  );
}

const styles = StyleSheet.create({
  inlineButton: { gap: 6, paddingHorizontal: 10, marginRight: -SPACING.xs },
  stackedButton: { marginBottom: SPACING.lg },
});
