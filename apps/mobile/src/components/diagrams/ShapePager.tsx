import { getShownShape, type ChordShape, type ShapeNotes } from '@setlist/chords';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { useState, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { useTranslate } from '../../i18n/use-translate.ts';
import { SwitchRow } from '../../ui/forms/SwitchRow.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { joinLabels } from '../../ui/join-labels.ts';
import { Text } from '../../ui/Text.tsx';
import { SPACING } from '../../ui/tokens.ts';
import { describeShape } from './describe-diagram.ts';
import { ShapeDiagram } from './ShapeDiagram.tsx';

const MAX_PAGER_WIDTH = 400;

interface ShapePagerProps {
  shapes: readonly ChordShape[];
  isLeftHanded: boolean;
  /** Gives the drawing the whole row, and moves the buttons beside the counter. */
  isFullWidth: boolean;
  onPick: (notes: ShapeNotes | undefined) => void;
  onPlay: (pitches: number[]) => void;
}

/** Shows one of `shapes` at a time, starting with the player's pick. Change its `key` to start there again. */
export function ShapePager({
  shapes,
  isLeftHanded,
  isFullWidth,
  onPick,
  onPlay,
}: ShapePagerProps): ReactElement | null {
  const translate = useTranslate();
  const [openedNotes, setOpenedNotes] = useState<ShapeNotes>();
  const shape = shapes.find(({ notes }) => notes.join() === openedNotes?.join()) ?? getShownShape(shapes);
  if (!shape) return null;
  const pageIndex = shapes.indexOf(shape);

  function showPage(index: number): void {
    const nextShape = shapes[index];
    if (!nextShape) return;
    setOpenedNotes(nextShape.notes);
    AccessibilityInfo.announceForAccessibility(describeShape(nextShape, translate));
  }

  const drawing = (
    <View accessible role="img" aria-label={describeShape(shape, translate)} style={styles.drawing}>
      <ShapeDiagram shape={shape} isLeftHanded={isLeftHanded} />
    </View>
  );
  const caption = (
    <View style={styles.caption}>
      {shapes.length > 1 && (
        <Text preset="secondary" color="textMuted" style={styles.counter}>
          {joinLabels(
            translate('diagrams.shapePosition', { position: pageIndex + 1, count: shapes.length }),
            shape.isDefinedBySheet && translate('diagrams.definedBySheet'),
          )}
        </Text>
      )}
      <IconButton
        icon={Volume2}
        color="accent"
        label={translate('click.hearChord')}
        onPress={() => onPlay(shape.pitches)}
      />
    </View>
  );
  if (shapes.length === 1) {
    return (
      <View style={styles.pager}>
        {drawing}
        {caption}
      </View>
    );
  }

  return (
    <>
      <View style={styles.pager}>
        {isFullWidth && drawing}
        <View style={styles.buttonRow}>
          <IconButton
            icon={ChevronLeft}
            variant="muted"
            label={translate('diagrams.previousShape')}
            isDisabled={pageIndex === 0}
            onPress={() => showPage(pageIndex - 1)}
          />
          {isFullWidth ? caption : drawing}
          <IconButton
            icon={ChevronRight}
            variant="muted"
            label={translate('diagrams.nextShape')}
            isDisabled={pageIndex === shapes.length - 1}
            onPress={() => showPage(pageIndex + 1)}
          />
        </View>
        {!isFullWidth && caption}
      </View>
      <SwitchRow
        title={translate('diagrams.pickShape')}
        value={shape.isPicked}
        onChange={(isPicked) => {
          setOpenedNotes(shape.notes);
          onPick(isPicked ? shape.notes : undefined);
        }}
        hasDivider={!isFullWidth}
      />
    </>
  );
}

const styles = StyleSheet.create({
  pager: { width: '100%', maxWidth: MAX_PAGER_WIDTH, alignSelf: 'center', gap: SPACING.xs },
  buttonRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  drawing: { flexShrink: 1, alignItems: 'center' },
  caption: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  counter: { flexShrink: 1, textAlign: 'center' },
});
