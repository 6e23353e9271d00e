import { listPeople } from '@setlist/protocol';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import Plus from 'lucide-react-native/icons/plus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactElement } from 'react';

import { PerformerAvatar } from '../../../components/setlists/PerformerAvatar.tsx';
import { describeAttendance, getPerformerName } from '../../../components/setlists/setlist-labels.ts';
import { useAccount } from '../../../data/account/account-context.ts';
import { listPerformers, type PerformerDetail } from '../../../data/setlists/lineup.ts';
import type { SetlistDetail } from '../../../data/setlists/setlist-items.ts';
import { useTranslate } from '../../../i18n/use-translate.ts';
import { Avatar } from '../../../ui/Avatar.tsx';
import { Button } from '../../../ui/Button.tsx';
import { Icon } from '../../../ui/Icon.tsx';
import { IconButton } from '../../../ui/IconButton.tsx';
import { joinLabels } from '../../../ui/join-labels.ts';
import { ListRow } from '../../../ui/lists/ListRow.tsx';
import { SectionHeader } from '../../../ui/lists/SectionHeader.tsx';
import { BottomSheet } from '../../../ui/overlay/BottomSheet.tsx';
import { Text } from '../../../ui/Text.tsx';
import { AnswerControl } from './AnswerControl.tsx';
import { PerformerBottomSheet } from './PerformerBottomSheet.tsx';
import { useLineupActions } from './use-lineup-actions.ts';

interface LineupBottomSheetProps {
  setlist: SetlistDetail;
  isOpen: boolean;
  onClose: () => void;
}

/** Lists who plays, and adds, edits and removes them. */
export function LineupBottomSheet({ setlist, isOpen, onClose }: LineupBottomSheetProps): ReactElement {
  const translate = useTranslate();
  const { userId } = useAccount();
  const { addMembers, savePerformer, removePerformer, setAttendance } = useLineupActions(setlist);
  const [form, setForm] = useState<{ isOpen: boolean; performer?: PerformerDetail }>({ isOpen: false });
  const performers = listPerformers(setlist);
  const ownAttendance = performers.find(({ id }) => id === userId)?.attendance;
  const otherMembers = listPeople(setlist).filter((person) => !performers.some(({ id }) => id === person.id));
  const addEveryone = {
    label: translate('lineup.addEveryone'),
    onPress: () => addMembers(otherMembers.map(({ id }) => id)),
  };

  function renderPerformer(performer: PerformerDetail): ReactElement {
    const name = getPerformerName(performer, userId, translate);
    const part = performer.part ?? translate('lineup.noPart');
    return (
      <ListRow
        key={performer.id}
        title={name}
        subtitle={joinLabels(
          part,
          performer.isGuest && translate('lineup.guest'),
          describeAttendance(performer, translate),
        )}
        leading={<PerformerAvatar performer={performer} ringColor="surface" />}
        trailing={
          <IconButton
            icon={CircleMinus}
            color="textMuted"
            label={translate('lineup.remove', { name })}
            onPress={() => removePerformer(performer)}
          />
        }
        onPress={() => setForm({ isOpen: true, performer })}
      />
    );
  }

  return (
    <>
      <BottomSheet
        isOpen={isOpen && !form.isOpen}
        title={translate('lineup.title')}
        subtitle={setlist.name}
        footer={
          <Button
            variant="muted"
            icon={UserPlus}
            label={translate('lineup.addGuest')}
            onPress={() => setForm({ isOpen: true })}
          />
        }
        onClose={onClose}
      >
        {ownAttendance && (
          <AnswerControl
            subject="user"
            value={ownAttendance}
            onChange={(attendance) => setAttendance(userId, attendance)}
          />
        )}
        {performers.length === 0 && (
          <Text color="textMuted">
            {translate(setlist.band ? 'lineup.empty.band' : 'lineup.empty.personal')}
          </Text>
        )}
        {performers.map(renderPerformer)}
        {otherMembers.length > 0 && (
          <SectionHeader
            title={translate('lineup.otherMembers')}
            action={otherMembers.length > 1 ? addEveryone : undefined}
          />
        )}
        {otherMembers.map((member) => {
          const name = getPerformerName(member, userId, translate);
          return (
            <ListRow
              key={member.id}
              title={name}
              accessibilityLabel={translate('lineup.add', { name: member.name })}
              leading={<Avatar name={member.name} colorIndex={member.colorIndex} />}
              accessory={<Icon icon={Plus} color="accent" />}
              onPress={() => addMembers([member.id])}
            />
          );
        })}
      </BottomSheet>
      <PerformerBottomSheet
        {...form}
        onSave={savePerformer}
        onClose={() => setForm({ ...form, isOpen: false })}
      />
    </>
  );
}
