import type { LucideIcon } from 'lucide-react-native';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { IconBadge } from '../../ui/Badge.tsx';
import { Button } from '../../ui/Button.tsx';
import { ListRow } from '../../ui/lists/ListRow.tsx';
import { usePaneWidth } from '../../ui/screen/pane.ts';
import { SPACING } from '../../ui/tokens.ts';

/** Screen widths at 100% system text. Below each, that part would leave too little width for the title. */
const MIN_WIDTH_FOR_ICON = 375;
const MIN_WIDTH_FOR_INLINE_BUTTON = 300;

interface BandSummaryRowProps {
  icon: LucideIcon;
  title: string;
  subtitle: string;
  buttonProps: ComponentProps<typeof Button> | undefined;
  onPress: () => void;
}

/** A row of Band detail with a button at its end. With large text, the button is under the row. */
export function BandSummaryRow({ icon, buttonProps, ...rowProps }: BandSummaryRowProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const scaledWidth = usePaneWidth() / fontScale;
  const isStacked = scaledWidth < MIN_WIDTH_FOR_INLINE_BUTTON;
  const button = buttonProps && (
    <Button {...buttonProps} size="compact" style={isStacked ? styles.stackedButton : styles.inlineButton} />
  );
  return (
    <>
      <ListRow
        {...rowProps}
        maxLineCount={0}
        leading={scaledWidth >= MIN_WIDTH_FOR_ICON && <IconBadge icon={icon} />}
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
