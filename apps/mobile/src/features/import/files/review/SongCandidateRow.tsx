import FileText from 'lucide-react-native/icons/file-text';
import ImageIcon from 'lucide-react-native/icons/image';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTranslate } from '../../../../i18n/use-translate.ts';
import { IconBadge, KeyBadge } from '../../../../ui/Badge.tsx';
import { CheckboxMark } from '../../../../ui/forms/CheckboxMark.tsx';
import { Icon } from '../../../../ui/Icon.tsx';
import { ListRow } from '../../../../ui/lists/ListRow.tsx';
import { Text } from '../../../../ui/Text.tsx';
import { createThemedStyles } from '../../../../ui/theme.ts';
import { MIN_TOUCH_SIZE, SPACING } from '../../../../ui/tokens.ts';
import { Touchable } from '../../../../ui/Touchable.tsx';
import type { SongCandidate } from '../import-review.ts';
import { describeDoubt, formatCandidateSubtitle } from './describe-candidate.ts';
import { countOriginalPages, OriginalPage } from './OriginalPage.tsx';
import type { PdfPreviewer } from './pdf-previewer.ts';

const THUMBNAIL_BOUNDS = { width: 38, height: 52 };

interface SongCandidateRowProps {
  candidate: SongCandidate;
  isSelected: boolean;
  /** True for every row of a list in which some song has pages, so that the titles line up. */
  hasThumbnail: boolean;
  previewer: PdfPreviewer;
  onToggle: () => void;
  onOpen: () => void;
}

export function SongCandidateRow(props: SongCandidateRowProps): ReactElement {
  const { candidate, isSelected, hasThumbnail, previewer, onToggle, onOpen } = props;
  const { song, earlierSong, isDifferent, content } = candidate;
  const styles = useStyles();
  const translate = useTranslate();
  const doubtText = describeDoubt(candidate, translate);
  const thumbnail = (
    <View aria-hidden>
      {countOriginalPages(candidate) > 0 ? (
        <OriginalPage candidate={candidate} index={0} bounds={THUMBNAIL_BOUNDS} previewer={previewer} />
      ) : (
        <View style={styles.textFile}>
          <Icon icon={FileText} size={20} color="textMuted" />
        </View>
      )}
    </View>
  );
  const detail = (
    <>
      {doubtText && (
        <Text preset="secondary" color={candidate.doubt === 'unrecognizedChords' ? 'danger' : 'accent'}>
          {doubtText}
        </Text>
      )}
      {(earlierSong || isDifferent) && (
        <Text preset="caption" color="accent">
          {translate(earlierSong ? 'import.review.repeated' : 'import.review.different')}
        </Text>
      )}
    </>
  );
  return (
    <View style={styles.row}>
      <Touchable
        role="checkbox"
        aria-label={song.title}
        aria-checked={isSelected}
        onPress={onToggle}
        style={styles.checkbox}
      >
        <CheckboxMark isChecked={isSelected} />
      </Touchable>
      <View style={styles.song}>
        <ListRow
          title={song.title}
          subtitle={formatCandidateSubtitle(candidate, translate)}
          detail={detail}
          leading={hasThumbnail && thumbnail}
          accessory={
            content === 'pages' ? (
              <IconBadge icon={ImageIcon} tone="neutral" />
            ) : (
              <KeyBadge keyName={song.originalKey} />
            )
          }
          hasDivider={false}
          onPress={onOpen}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', borderBottomWidth: 1, borderBottomColor: colors.border },
  // The touch target reaches into the screen's margin, so the mark lines up with the headings.
  checkbox: {
    width: MIN_TOUCH_SIZE,
    marginLeft: -SPACING.sm,
    paddingLeft: SPACING.sm,
    justifyContent: 'center',
  },
  song: { flex: 1 },
  textFile: {
    ...THUMBNAIL_BOUNDS,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: SPACING.xs,
    backgroundColor: colors.surfaceMuted,
  },
}));
