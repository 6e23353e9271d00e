import type { ReactElement, ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import type { SongForm } from '../../../data/drafts/song-form.ts';
import { SCREEN_MARGIN, SPACING } from '../../../ui/tokens.ts';
import { PagesSummary } from '../pages/PagesSummary.tsx';
import { SuggestionFields } from '../suggestion/SuggestionFields.tsx';
import type { FieldBottomSheetName } from './FieldBottomSheets.tsx';
import { FieldChips } from './FieldChips.tsx';
import { TitleField } from './TitleField.tsx';

interface SongFieldsProps {
  form: SongForm;
  banner: ReactNode;
  /** Limits the fields to the sheet's, for a bandmate's song. */
  isFix?: boolean;
  /** Leaves the space to the body, unless the title has an error to show. */
  isCollapsed: boolean;
  onOpenBottomSheet: (sheetName: FieldBottomSheetName) => void;
}

/** The title and the optional fields, above the body. */
export function SongFields({
  form,
  banner,
  isFix,
  isCollapsed,
  onOpenBottomSheet,
}: SongFieldsProps): ReactElement {
  const { errors } = useFormState({ control: form.control, name: 'title' });
  const hasTitleError = errors.title !== undefined;
  return (
    <View style={isCollapsed && !hasTitleError && styles.hidden}>
      {banner}
      <View style={styles.fields}>
        {isFix ? (
          <SuggestionFields form={form} onOpenBottomSheet={onOpenBottomSheet} />
        ) : (
          <>
            <TitleField form={form} />
            <FieldChips form={form} onOpenBottomSheet={onOpenBottomSheet} />
            <PagesSummary form={form} onPress={() => onOpenBottomSheet('pages')} />
          </>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.sm },
  hidden: { display: 'none' },
});
