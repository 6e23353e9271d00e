import ListMusic from 'lucide-react-native/icons/list-music';
import type { ReactElement } from 'react';

import { useFormatters } from '../../../../i18n/use-formatters.ts';
import { useTranslate } from '../../../../i18n/use-translate.ts';
import { IconBadge } from '../../../../ui/Badge.tsx';
import { CheckboxMark } from '../../../../ui/forms/CheckboxMark.tsx';
import { joinLabels } from '../../../../ui/join-labels.ts';
import { ListRow } from '../../../../ui/lists/ListRow.tsx';
import { Text } from '../../../../ui/Text.tsx';
import type { SetlistCandidate } from '../import-review.ts';

interface SetlistCandidateRowProps {
  candidate: SetlistCandidate;
  isSelected: boolean;
  onToggle: () => void;
}

export function SetlistCandidateRow({
  candidate,
  isSelected,
  onToggle,
}: SetlistCandidateRowProps): ReactElement {
  const translate = useTranslate();
  const { formatDate } = useFormatters();
  const { name, date, items } = candidate.setlist;
  const songCount = items.filter((item) => item.kind === 'song').length;
  return (
    <ListRow
      role="checkbox"
      isChecked={isSelected}
      title={name}
      subtitle={joinLabels(
        translate('import.review.setlist'),
        translate('common.songCount', { count: songCount }),
        date && formatDate(date),
      )}
      detail={
        candidate.isDifferent && (
          <Text preset="caption" color="accent">
            {translate('import.review.different')}
          </Text>
        )
      }
      leading={<CheckboxMark isChecked={isSelected} />}
      accessory={<IconBadge icon={ListMusic} tone="neutral" />}
      onPress={onToggle}
    />
  );
}
