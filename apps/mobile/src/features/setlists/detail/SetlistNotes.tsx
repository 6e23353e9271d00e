import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslate } from '../../../i18n/use-translate.ts';
import { Button } from '../../../ui/Button.tsx';
import { Text } from '../../../ui/Text.tsx';
import { SPACING } from '../../../ui/tokens.ts';
import { getNotesPreview } from './notes-preview.ts';

/** Long notes start collapsed, so that the first songs stay in view. */
export function SetlistNotes({ notes }: { notes: string }): ReactElement {
  const translate = useTranslate();
  const [isExpanded, setIsExpanded] = useState(false);
  const preview = getNotesPreview(notes);
  return (
    <View>
      <Text preset="secondary" selectable>
        {isExpanded ? notes : preview}
      </Text>
      {preview !== notes && (
        <Button
          variant="text"
          size="compact"
          label={translate(isExpanded ? 'setlists.showLess' : 'setlists.showMore')}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.toggle}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ toggle: { alignSelf: 'flex-start', marginVertical: -SPACING.sm } });
