import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTranslate } from '../../../../i18n/use-translate.ts';
import { SwitchRow } from '../../../../ui/forms/SwitchRow.tsx';
import { createThemedStyles } from '../../../../ui/theme.ts';
import type { SavedContent } from '../song-edits.ts';

interface ContentSwitchesProps {
  content: SavedContent;
  onChange: (content: SavedContent) => void;
}

/** Keeps the pages of a PDF with the text that was read from them, or instead of it. */
export function ContentSwitches({ content, onChange }: ContentSwitchesProps): ReactElement {
  const styles = useStyles();
  const translate = useTranslate();
  return (
    <View style={styles.switches}>
      {content !== 'text' && (
        <SwitchRow
          title={translate('import.review.keepText')}
          subtitle={content === 'pages' ? translate('pages.fixedKey') : undefined}
          value={content === 'textAndPages'}
          hasDivider={false}
          onChange={(keepsText) => onChange(keepsText ? 'textAndPages' : 'pages')}
        />
      )}
      <SwitchRow
        title={translate('import.review.keepPages')}
        value={content !== 'text'}
        hasDivider={false}
        onChange={(keepsPages) => onChange(keepsPages ? 'textAndPages' : 'text')}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  switches: { borderTopWidth: 1, borderTopColor: colors.border },
}));
