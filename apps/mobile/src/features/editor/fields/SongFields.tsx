import type { ReactElement, ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import type { SongForm } from '../../../data/drafts/song-form.ts';
import { SCREEN_MARGIN, SPACING } from '../../../ui/tokens.ts';
import { PagesSummary } from '../pages/PagesSummary.tsx';
import type { FieldBottomSheetName } from './FieldBottomSheets.tsx';
import { FieldChips } from './FieldChips.tsx';
import { TitleField } from './TitleField.tsx';

interface SongFieldsProps {
  form: SongForm;
  banner: ReactNode;
  /** Leaves the space to the body, unless the title has an error to show. */
  isCollapsed: boolean;
  onOpenBottomSheet: (sheetName: FieldBottomSheetName) => void;
}

/** The title and the optional fields, above the body. */
export function SongFields({ form, banner, isCollapsed, onOpenBottomSheet }: SongFieldsProps): ReactElement {
  const { errors } = useFormState({ control: form.control, name: 'title' });
  const hasTitleError = errors.title !== undefined;
  return (
    <View style={isCollapsed && !hasTitleError && styles.hidden}>
      {banner}
      <View style={styles.fields}>
        <TitleField form={form} />
        <FieldChips form={form} onOpenBottomSheet={onOpenBottomSheet} />
        <PagesSummary form={form} onPress={() => onOpenBottomSheet('pages')} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.sm },
  hidden: { display: 'none' },
});
