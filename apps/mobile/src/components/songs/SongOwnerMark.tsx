import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAccount } from '../../data/account/account-context.ts';
import { useFindMemberMark, type MemberMark } from '../../data/bands/member-marks.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { Avatar } from '../../ui/Avatar.tsx';

interface SongOwner {
  /** "Marco’s song". */
  label: string;
  /** Undefined for a former member. */
  mark: MemberMark | undefined;
}

/** Returns a function that gives the owner of a bandmate's song, and undefined for the user's own. */
export function useGetSongOwner(): (ownerId: string) => SongOwner | undefined {
  const translate = useTranslate();
  const { userId } = useAccount();
  const findMemberMark = useFindMemberMark();
  return (ownerId) => {
    if (ownerId === userId) return undefined;
    const mark = findMemberMark(ownerId);
    const label = mark ? translate('library.owner', { name: mark.name }) : translate('library.owner.former');
    return { label, mark };
  };
}

function OwnerAvatar({ ownerId }: { ownerId: string }): ReactElement {
  const owner = useGetSongOwner()(ownerId);
  return (
    <View role="img" aria-label={owner?.label}>
      <Avatar name="?" {...owner?.mark} size={24} />
    </View>
  );
}

/** Marks the row of a bandmate's song with their avatar. The row of the user's own song subscribes to no query. */
export function SongOwnerMark({ ownerId }: { ownerId: string }): ReactElement | null {
  return ownerId === useAccount().userId ? null : <OwnerAvatar ownerId={ownerId} />;
}
