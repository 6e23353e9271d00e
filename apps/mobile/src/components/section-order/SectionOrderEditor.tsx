import { findSection, type SongSection } from '@setlist/chords';
import { areValuesEqual, LIMITS, type Sheet } from '@setlist/protocol';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Plus from 'lucide-react-native/icons/plus';
import Repeat from 'lucide-react-native/icons/repeat';
import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { orderSong } from '../../data/songs/order-song.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { Button } from '../../ui/Button.tsx';
import { Chip } from '../../ui/Chip.tsx';
import { Banner } from '../../ui/feedback/Banner.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { SectionHeader } from '../../ui/lists/SectionHeader.tsx';
import { Text } from '../../ui/Text.tsx';
import { createThemedStyles } from '../../ui/theme.ts';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../ui/tokens.ts';
import { applyOrderEdit, listPlayedNames, type OrderEdit, type OrderState } from './order-edits.ts';
import { getSectionTitle } from './section-labels.ts';

interface OrderChipsProps {
  state: OrderState;
  sections: readonly SongSection[];
  onEdit: (edit: OrderEdit) => void;
}

/** The order, and under it the actions for its selected section. */
function OrderChips({ state: { names, selectedIndex }, sections, onEdit }: OrderChipsProps): ReactElement {
  const styles = useStyles();
  const translate = useTranslate();
  return (
    <View style={styles.order}>
      <View style={styles.chips}>
        {names.map((name, index) => {
          const section = findSection(sections, name);
          const title = section ? getSectionTitle(section, translate) : name;
          return (
            <Chip
              key={index}
              label={title}
              icon={section ? undefined : TriangleAlert}
              accessibilityLabel={translate('order.entry', { position: index + 1, title })}
              isSelected={index === selectedIndex}
              onPress={() => onEdit({ type: 'toggleSelection', index })}
            />
          );
        })}
      </View>
      <View style={styles.toolbar}>
        {selectedIndex === undefined ? (
          <Text preset="secondary" color="textMuted" style={styles.hint}>
            {translate(names.length > 0 ? 'order.selectHint' : 'order.emptyHint')}
          </Text>
        ) : (
          <>
            <IconButton
              icon={ArrowLeft}
              label={translate('order.moveEarlier')}
              isDisabled={selectedIndex === 0}
              onPress={() => onEdit({ type: 'move', step: -1 })}
            />
            <IconButton
              icon={ArrowRight}
              label={translate('order.moveLater')}
              isDisabled={selectedIndex === names.length - 1}
              onPress={() => onEdit({ type: 'move', step: 1 })}
            />
            <IconButton
              icon={Repeat}
              label={translate('order.repeat')}
              onPress={() => onEdit({ type: 'repeat' })}
            />
            <IconButton
              icon={Trash}
              color="danger"
              label={translate('order.remove')}
              onPress={() => onEdit({ type: 'remove' })}
            />
          </>
        )}
      </View>
    </View>
  );
}

interface SectionOrderEditorProps {
  sheet: Sheet;
  /** Applies while there is no order of its own. Null means the written order. */
  inheritedOrder: string[] | null;
  /** Read once, on mount. */
  initialOrder: string[] | null;
  /** Receives null for an order that is empty, or the same as the inherited one. */
  onChange: (sectionOrder: string[] | null) => void;
}

/** Edits a section order as chips. */
export function SectionOrderEditor({
  sheet,
  inheritedOrder,
  initialOrder,
  onChange,
}: SectionOrderEditorProps): ReactElement {
  const styles = useStyles();
  const translate = useTranslate();
  const inheritedSheet = orderSong({ ...sheet, sectionOrder: inheritedOrder }, {});
  const inheritedNames = listPlayedNames(inheritedSheet);
  const { sections } = inheritedSheet;
  const [state, setState] = useState<OrderState>({
    names: initialOrder ?? inheritedNames,
    selectedIndex: undefined,
  });
  const { names } = state;
  const missingNames = [...new Set(names)].filter((name) => !findSection(sections, name));
  const isFull = names.length >= LIMITS.sectionsPerOrder;

  function applyEdit(edit: OrderEdit): void {
    const nextState = applyOrderEdit(state, edit);
    setState(nextState);
    if (nextState.names === names) return;
    const isInherited = nextState.names.length === 0 || areValuesEqual(nextState.names, inheritedNames);
    onChange(isInherited ? null : [...nextState.names]);
  }

  if (missingNames.length === 0 && sections.every(({ type }) => type === undefined))
    return <Banner message={translate('order.noSections')} style={styles.banner} />;
  return (
    <View>
      {missingNames.length > 0 && (
        <Banner
          message={translate('order.missing', { names: missingNames.join(', ') })}
          style={styles.banner}
        />
      )}
      <SectionHeader
        title={translate('order.played')}
        action={{ label: translate('order.clear'), onPress: () => applyEdit({ type: 'replace', names: [] }) }}
      />
      <OrderChips state={state} sections={sections} onEdit={applyEdit} />
      <SectionHeader title={translate('order.sections')} />
      <View style={styles.chips}>
        {sections.map((section) => {
          const title = getSectionTitle(section, translate);
          return (
            <Chip
              key={section.name}
              icon={Plus}
              label={title}
              accessibilityLabel={translate('order.addSection', { title })}
              isDisabled={isFull}
              onPress={() => applyEdit({ type: 'add', name: section.name })}
            />
          );
        })}
      </View>
      {isFull && <Banner message={translate('order.full', { limit: LIMITS.sectionsPerOrder })} />}
      <Button
        variant="text"
        label={translate(inheritedOrder ? 'order.useSong' : 'order.useWritten')}
        isDisabled={areValuesEqual(names, inheritedNames)}
        onPress={() => applyEdit({ type: 'replace', names: inheritedNames })}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  order: {
    paddingHorizontal: SPACING.md,
    paddingTop: SPACING.sm,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surfaceMuted,
  },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm, minHeight: MIN_TOUCH_SIZE },
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-around',
    minHeight: MIN_TOUCH_SIZE + SPACING.sm,
    marginTop: SPACING.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  banner: { marginTop: SPACING.md },
  hint: { flex: 1, paddingVertical: SPACING.sm, textAlign: 'center' },
}));
