import { foldText, LIMITS } from '@setlist/protocol';
import Plus from 'lucide-react-native/icons/plus';
import Tag from 'lucide-react-native/icons/tag';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { buildUsedTagsQuery } from '../../data/song-list/filter-option-queries.ts';
import { addTags, includesTag, removeTags } from '../../data/songs/tags.ts';
import { useDatabaseQuery } from '../../data/use-database-query.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { Chip } from '../../ui/Chip.tsx';
import { TextField } from '../../ui/forms/TextField.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { SPACING } from '../../ui/tokens.ts';

const MAX_SUGGESTION_COUNT = 6;

function isTooLong(tag: string): boolean {
  return tag.trim().length > LIMITS.tagLength;
}

interface TagInputProps {
  initialTags: readonly string[];
  /** The tags include the text in the field, so a form that is saved in mid-word keeps it. */
  onChange: (tags: string[]) => void;
}

/** Edits a list of tags. A comma or the return key ends a tag, and the most used tags are suggested. */
export function TagInput({ initialTags, onChange }: TagInputProps): ReactElement {
  const translate = useTranslate();
  const usedTags = useDatabaseQuery(buildUsedTagsQuery({})).data ?? [];
  const [tags, setTags] = useState(initialTags);
  const [text, setText] = useState('');
  const isFull = tags.length >= LIMITS.tagsPerSong;
  const suggestions = usedTags
    .filter(({ value }) => !isFull && foldText(value).includes(foldText(text)) && !includesTag(tags, value))
    .sort((first, second) => second.songCount - first.songCount)
    .slice(0, MAX_SUGGESTION_COUNT);

  function updateInput(nextTags: readonly string[], nextText: string): void {
    setTags(nextTags);
    setText(nextText);
    onChange(addTags(nextTags, [nextText]));
  }

  function addTag(tag: string): void {
    if (!isTooLong(tag)) updateInput(addTags(tags, [tag]), '');
  }

  function changeText(nextText: string): void {
    const parts = nextText.split(',');
    const endedParts = parts.slice(0, -1);
    // A tag that is too long stays in the field, beside its error.
    const remainingText = [...endedParts.filter(isTooLong), ...parts.slice(-1)].join(',');
    updateInput(addTags(tags, endedParts), remainingText.trimStart());
  }

  return (
    <View style={styles.container}>
      <TextField
        label={translate('library.tags')}
        icon={Tag}
        placeholder={translate('library.tags.placeholder')}
        hint={isFull ? translate('library.tags.limit', { limit: LIMITS.tagsPerSong }) : undefined}
        value={text}
        readOnly={isFull}
        error={isTooLong(text) ? translate('library.tags.tooLong', { limit: LIMITS.tagLength }) : undefined}
        autoCorrect={false}
        enterKeyHint="done"
        submitBehavior={text === '' ? 'blurAndSubmit' : 'submit'}
        onChangeText={changeText}
        onSubmitEditing={() => addTag(text)}
        trailing={
          text !== '' && (
            <IconButton
              icon={Plus}
              color="accent"
              label={translate('library.tags.addTyped')}
              onPress={() => addTag(text)}
            />
          )
        }
      />
      <View style={styles.chips}>
        {tags.map((tag) => (
          <Chip
            key={tag}
            label={tag}
            icon={X}
            isSelected
            accessibilityLabel={translate('library.tags.remove', { tag })}
            onPress={() => updateInput(removeTags(tags, [tag]), text)}
          />
        ))}
        {suggestions.map(({ value: tag }) => (
          <Chip
            key={tag}
            label={tag}
            icon={Plus}
            accessibilityLabel={translate('library.tags.add', { tag })}
            onPress={() => addTag(tag)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.xs },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
