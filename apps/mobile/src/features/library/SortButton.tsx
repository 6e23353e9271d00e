import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SONG_SORTS, type SongSort } from '../../data/song-list/song-list-queries.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { Icon } from '../../ui/Icon.tsx';
import { OptionBottomSheet } from '../../ui/overlay/OptionBottomSheet.tsx';
import { Text } from '../../ui/Text.tsx';
import { MIN_TOUCH_SIZE } from '../../ui/tokens.ts';
import { Touchable } from '../../ui/Touchable.tsx';

interface SortButtonProps {
  sort: SongSort;
  onChange: (sort: SongSort) => void;
}

export function SortButton({ sort, onChange }: SortButtonProps): ReactElement {
  const translate = useTranslate();
  const [isOpen, setIsOpen] = useState(false);
  const sortLabel = translate(`library.sort.${sort}`);
  return (
    <>
      <Touchable
        aria-label={translate('library.sort.current', { sort: sortLabel })}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        <Icon icon={ArrowDownUp} size={16} color="textMuted" />
        <Text preset="secondaryStrong" color="textMuted">
          {sortLabel}
        </Text>
      </Touchable>
      <OptionBottomSheet
        isOpen={isOpen}
        title={translate('library.sort')}
        options={SONG_SORTS.map((value) => ({
          value,
          label: translate(`library.sort.${value}`),
          description: translate(`library.sort.${value}.description`),
        }))}
        value={sort}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: 6, minHeight: MIN_TOUCH_SIZE },
});
