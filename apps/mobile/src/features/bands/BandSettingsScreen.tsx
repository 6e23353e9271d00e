import { getBandRole, hasBandPermission, LIMITS, type Band } from '@setlist/protocol';
import Crown from 'lucide-react-native/icons/crown';
import LogOut from 'lucide-react-native/icons/log-out';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TransferBandBottomSheet } from '../../components/bands/TransferBandBottomSheet.tsx';
import { useAccount } from '../../data/account/account-context.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { getBandHref } from '../../navigation/routes.ts';
import { Avatar } from '../../ui/Avatar.tsx';
import { IconBadge } from '../../ui/Badge.tsx';
import { Button } from '../../ui/Button.tsx';
import { Icon } from '../../ui/Icon.tsx';
import { RowGroup } from '../../ui/lists/Card.tsx';
import { ListRow } from '../../ui/lists/ListRow.tsx';
import { SectionHeader } from '../../ui/lists/SectionHeader.tsx';
import { PromptBottomSheet } from '../../ui/overlay/PromptBottomSheet.tsx';
import { Screen } from '../../ui/screen/Screen.tsx';
import { ScreenTitle } from '../../ui/screen/ScreenTitle.tsx';
import { StackHeader } from '../../ui/screen/StackHeader.tsx';
import { SPACING } from '../../ui/tokens.ts';
import { BandRoute } from './BandRoute.tsx';
import { MemberMenu } from './MemberMenu.tsx';
import { MemberRows } from './MemberRows.tsx';
import { ShareLinkConsentSection } from './ShareLinkConsentSection.tsx';
import { useBandActions } from './use-band-actions.ts';

function RenameSection({ band }: { band: Band }): ReactElement {
  const translate = useTranslate();
  const { renameBand } = useBandActions(band);
  const [isRenaming, setIsRenaming] = useState(false);
  return (
    <>
      <RowGroup>
        <ListRow
          title={band.name}
          subtitle={translate('bands.rename')}
          leading={<Avatar name={band.name} shape="square" size={40} />}
          accessory={
            <View style={styles.renameIcon}>
              <Icon icon={Pencil} size={20} color="textMuted" />
            </View>
          }
          onPress={() => setIsRenaming(true)}
        />
      </RowGroup>
      <PromptBottomSheet
        isOpen={isRenaming}
        title={translate('bands.rename')}
        label={translate('bands.name')}
        initialValue={band.name}
        maxLength={LIMITS.bandNameLength}
        autoCapitalize="words"
        onSubmit={renameBand}
        onClose={() => setIsRenaming(false)}
      />
    </>
  );
}

function MembersSection({ band }: { band: Band }): ReactElement {
  const translate = useTranslate();
  const [menuUserId, setMenuUserId] = useState<string>();
  return (
    <View style={styles.members}>
      <SectionHeader
        title={translate('bands.members')}
        detail={translate('bands.members.capacity', {
          count: band.members.length,
          limit: LIMITS.membersPerBand,
        })}
      />
      <RowGroup>
        <MemberRows members={band.members} onMenuPress={setMenuUserId} />
      </RowGroup>
      <MemberMenu
        band={band}
        member={band.members.find(({ userId }) => userId === menuUserId)}
        onClose={() => setMenuUserId(undefined)}
      />
    </View>
  );
}

function TransferSection({ band }: { band: Band }): ReactElement {
  const translate = useTranslate();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <RowGroup>
        <ListRow
          title={translate('bands.transfer')}
          subtitle={translate('bands.transfer.hint')}
          maxLineCount={0}
          leading={<IconBadge icon={Crown} />}
          hasChevron
          onPress={() => setIsOpen(true)}
        />
      </RowGroup>
      <TransferBandBottomSheet band={band} isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}

function DeleteSection({ band }: { band: Band }): ReactElement {
  const translate = useTranslate();
  const { deleteBand } = useBandActions(band);
  return <Button variant="danger" icon={Trash} label={translate('bands.delete')} onPress={deleteBand} />;
}

function LeaveSection({ band }: { band: Band }): ReactElement {
  const translate = useTranslate();
  const { leaveBand } = useBandActions(band);
  return (
    <RowGroup>
      <ListRow
        title={translate('bands.leave')}
        titleColor="danger"
        subtitle={translate('bands.leave.hint')}
        maxLineCount={0}
        leading={<IconBadge icon={LogOut} tone="danger" />}
        onPress={leaveBand}
      />
    </RowGroup>
  );
}

function BandSettings({ band }: { band: Band }): ReactElement {
  const translate = useTranslate();
  const role = getBandRole(band, useAccount().userId);
  return (
    <Screen
      isScrollable
      header={<StackHeader fallbackHref={getBandHref(band.id)} />}
      contentStyle={styles.content}
    >
      <ScreenTitle overline={band.name} title={translate('bands.settings')} />
      <View style={styles.sections}>
        {hasBandPermission(role, 'renameBand') && <RenameSection band={band} />}
        {hasBandPermission(role, 'removeMember') && <MembersSection band={band} />}
        <ShareLinkConsentSection band={band} />
        {hasBandPermission(role, 'transferBand') && band.members.length > 1 && (
          <TransferSection band={band} />
        )}
        {hasBandPermission(role, 'deleteBand') && <DeleteSection band={band} />}
        {hasBandPermission(role, 'leaveBand') && <LeaveSection band={band} />}
      </View>
    </Screen>
  );
}

export function BandSettingsScreen(): ReactElement {
  return <BandRoute component={BandSettings} />;
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md },
  renameIcon: { paddingHorizontal: SPACING.md },
  // The section header brings its own space.
  members: { marginTop: -SPACING.xl },
  sections: { gap: SPACING.xl },
});
