import type { DisplayLine, DisplaySymbol } from '@setlist/chords';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { layOutSheet } from '../../components/chord-sheet/layout/lay-out-sheet.ts';
import { SheetRows } from '../../components/chord-sheet/SheetRows.tsx';
import { describeSheetKey } from '../../components/keys/capo-choices.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { Icon } from '../../ui/Icon.tsx';
import { Card } from '../../ui/lists/Card.tsx';
import { Text } from '../../ui/Text.tsx';
import { createThemedStyles } from '../../ui/theme.ts';
import { FONT_SCALE_LIMIT, RADIUS, SPACING } from '../../ui/tokens.ts';
import type { SheetChange } from './sheet-changes.ts';
import type { SuggestionReview } from './use-suggestion-review.ts';

const FONT_SIZE = 16;
/** The width of the lines until they are measured. */
const INITIAL_WIDTH = 200;

type Side = 'removed' | 'added';

function ChangeSide({ side, children }: { side: Side; children: ReactNode }): ReactElement {
  const styles = useStyles();
  const translate = useTranslate();
  const isAdded = side === 'added';
  return (
    <View testID={`${side}-lines`} style={[styles.side, isAdded && styles.addedSide]}>
      <View accessible role="img" aria-label={translate(`suggestions.side.${side}`)}>
        <Icon icon={isAdded ? Plus : Minus} size={14} color={isAdded ? 'positive' : 'textMuted'} />
      </View>
      <View style={styles.sideContent}>{children}</View>
    </View>
  );
}

interface ChangedLinesProps {
  side: Side;
  lines: DisplayLine[];
  changedSymbols: Set<DisplaySymbol>;
}

function ChangedLines({ side, lines, changedSymbols }: ChangedLinesProps): ReactElement | null {
  const styles = useStyles();
  const [width, setWidth] = useState(INITIAL_WIDTH);
  const fontScale = Math.min(useWindowDimensions().fontScale, FONT_SCALE_LIMIT);
  if (lines.length === 0) return null;

  const plainLines = lines.map((line) => ({ ...line, isChorus: false }));
  const layout = layOutSheet(plainLines, { width, fontSize: FONT_SIZE, fontScale });
  return (
    <ChangeSide side={side}>
      <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}>
        <SheetRows
          layout={layout}
          startIndex={0}
          endIndex={layout.rows.length}
          getChordStyle={(symbol) => (changedSymbols.has(symbol) ? styles[`${side}Chord`] : undefined)}
        />
      </View>
    </ChangeSide>
  );
}

function ChangeCard({ title, children }: { title: string | undefined; children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      {title ? (
        <Text role="heading" preset="overline" color="textMuted" style={styles.title}>
          {title}
        </Text>
      ) : null}
      {children}
    </Card>
  );
}

function LineChangeCard({ change }: { change: SheetChange }): ReactElement {
  const { sectionName, removedLines, addedLines, changedSymbols, isConflict } = change;
  const styles = useStyles();
  const translate = useTranslate();
  return (
    <ChangeCard title={sectionName}>
      {isConflict && (
        <Text preset="secondaryStrong" color="danger" style={styles.title}>
          {translate('suggestions.conflict.lines')}
        </Text>
      )}
      <ChangedLines side="removed" lines={removedLines} changedSymbols={changedSymbols} />
      <ChangedLines side="added" lines={addedLines} changedSymbols={changedSymbols} />
    </ChangeCard>
  );
}

/** One card for each change of `review`, with the old lines above the new ones. */
export function ChangeCards({ review }: { review: SuggestionReview }): ReactElement {
  const translate = useTranslate();
  return (
    <>
      {review.isKeyChanged && (
        <ChangeCard title={translate('sheet.key')}>
          <ChangeSide side="removed">
            <Text color="textMuted">{describeSheetKey(review.before, translate)}</Text>
          </ChangeSide>
          <ChangeSide side="added">
            <Text preset="bodyStrong">{describeSheetKey(review.after, translate)}</Text>
          </ChangeSide>
        </ChangeCard>
      )}
      {review.lineChanges.map((change, index) => (
        <LineChangeCard key={index} change={change} />
      ))}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { padding: SPACING.sm },
  title: { paddingHorizontal: SPACING.sm, paddingTop: 6 },
  side: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.sm,
    borderRadius: RADIUS.badge,
  },
  addedSide: { backgroundColor: colors.positiveMuted },
  sideContent: { flex: 1, minWidth: 0 },
  removedChord: { color: colors.textMuted, textDecorationLine: 'line-through' },
  addedChord: { color: colors.positive, textDecorationLine: 'underline' },
}));
