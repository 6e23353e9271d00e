import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING, type TextPreset } from '../../../ui/tokens.ts';
import type { ItemLabels } from '../queue/use-item-labels.ts';
import { BarText } from './BarText.tsx';

interface ItemTitleProps extends ItemLabels {
  preset: TextPreset;
  prefix?: string;
  role?: 'heading';
}

/** Shows "Rain Road · A". A long title is truncated, and the key never is. */
export function ItemTitle({ title, keyName, preset, prefix, role }: ItemTitleProps): ReactElement {
  const label = [prefix, title, keyName && `· ${keyName}`].filter(Boolean).join(' ');
  return (
    <View accessible role={role ?? 'group'} aria-label={label} style={styles.row}>
      {prefix ? (
        <BarText preset="secondary" color="textMuted" style={styles.fixedText}>
          {prefix}
        </BarText>
      ) : null}
      <BarText preset={preset} style={styles.title}>
        {title}
      </BarText>
      {keyName ? (
        <>
          <BarText preset={preset} color="textMuted" style={styles.fixedText}>
            ·
          </BarText>
          <BarText preset={preset} color="accent" style={styles.fixedText}>
            {keyName}
          </BarText>
        </>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexShrink: 1, gap: SPACING.xs },
  title: { flexShrink: 1 },
  fixedText: { flexShrink: 0 },
});
