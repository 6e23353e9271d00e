import type { SongDraft } from '@setlist/song-formats';
import Eye from 'lucide-react-native/icons/eye';
import ListMusic from 'lucide-react-native/icons/list-music';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useFormatters } from '../../../i18n/use-formatters.ts';
import { useTranslate } from '../../../i18n/use-translate.ts';
import { IconBadge, KeyBadge } from '../../../ui/Badge.tsx';
import { CheckboxMark } from '../../../ui/forms/CheckboxMark.tsx';
import { IconButton } from '../../../ui/IconButton.tsx';
import { joinLabels } from '../../../ui/join-labels.ts';
import { ListRow } from '../../../ui/lists/ListRow.tsx';
import { Text } from '../../../ui/Text.tsx';
import { SPACING } from '../../../ui/tokens.ts';
import type { ImportCandidate } from './import-review.ts';

interface CandidateRowProps {
  candidate: ImportCandidate;
  isSelected: boolean;
  onToggle: () => void;
  onPreview: (song: SongDraft) => void;
}

export function CandidateRow({
  candidate,
  isSelected,
  onToggle,
  onPreview,
}: CandidateRowProps): ReactElement {
  const translate = useTranslate();
  const { formatDate } = useFormatters();
  const leading = (
    <>
      <CheckboxMark isChecked={isSelected} />
      {candidate.kind === 'song' ? (
        <KeyBadge keyName={candidate.song.originalKey} />
      ) : (
        <IconBadge icon={ListMusic} tone="neutral" />
      )}
    </>
  );
  const isRepeated = candidate.kind === 'song' && candidate.earlierSong !== undefined;
  const detail = (isRepeated || candidate.isDifferent) && (
    <Text preset="caption" color="accent">
      {translate(isRepeated ? 'import.review.repeated' : 'import.review.different')}
    </Text>
  );
  const rowProps = { role: 'checkbox', isChecked: isSelected, onPress: onToggle, leading, detail } as const;

  if (candidate.kind === 'setlist') {
    const { name, date, items } = candidate.setlist;
    const songCount = items.filter((item) => item.kind === 'song').length;
    const subtitle = joinLabels(
      translate('import.review.setlist'),
      translate('common.songCount', { count: songCount }),
      date && formatDate(date),
    );
    return <ListRow {...rowProps} title={name} subtitle={subtitle} />;
  }

  const { song } = candidate;
  return (
    <ListRow
      {...rowProps}
      title={song.title}
      subtitle={song.artistName}
      trailing={
        <IconButton
          icon={Eye}
          color="textMuted"
          label={translate('import.review.preview', { title: song.title })}
          onPress={() => onPreview(song)}
          style={styles.previewButton}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ previewButton: { marginRight: -SPACING.sm } });
