import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useTranslate } from '../../i18n/use-translate.ts';
import { SegmentedControl } from '../../ui/forms/SegmentedControl.tsx';
import { SPACING } from '../../ui/tokens.ts';

interface PagesChoiceProps {
  showsPages: boolean;
  onChange: (showsPages: boolean) => void;
}

/** Picks the text or the pages of a song that has both. */
export function PagesChoice({ showsPages, onChange }: PagesChoiceProps): ReactElement {
  const translate = useTranslate();
  const options = [
    { value: false, label: translate('pages.view.text') },
    { value: true, label: translate('pages.view.pages') },
  ];
  return (
    <SegmentedControl
      label={translate('pages.view')}
      options={options}
      value={showsPages}
      onChange={onChange}
      style={styles.control}
    />
  );
}

const styles = StyleSheet.create({ control: { marginVertical: SPACING.xs } });
