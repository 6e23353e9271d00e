import { formatCode, getBandRole, hasBandPermission, type Band } from '@setlist/protocol';
import Copy from 'lucide-react-native/icons/copy';
import QrCodeIcon from 'lucide-react-native/icons/qr-code';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAccount } from '../../../data/account/account-context.ts';
import { useTranslate } from '../../../i18n/use-translate.ts';
import { Icon } from '../../../ui/Icon.tsx';
import { IconButton } from '../../../ui/IconButton.tsx';
import { Card } from '../../../ui/lists/Card.tsx';
import { BottomSheet } from '../../../ui/overlay/BottomSheet.tsx';
import { Text } from '../../../ui/Text.tsx';
import { COMPACT_FONT_SCALE_LIMIT, MIN_TOUCH_SIZE, SPACING } from '../../../ui/tokens.ts';
import { Touchable } from '../../../ui/Touchable.tsx';
import { QrCode } from './QrCode.tsx';
import { useInviteActions } from './use-invite-actions.ts';

const QR_CODE_SIZE = 260;
const ROW_GAP = 6;

function CodeText({ inviteCode }: { inviteCode: string }): ReactElement {
  return (
    <Text preset="monospace" maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT} style={styles.code}>
      {formatCode(inviteCode)}
    </Text>
  );
}

function AssignedCodeCard({ band, inviteCode }: { band: Band; inviteCode: string }): ReactElement {
  const translate = useTranslate();
  const { userId } = useAccount();
  const actions = useInviteActions(band, inviteCode);
  const [isQrCodeOpen, setIsQrCodeOpen] = useState(false);
  const canReplaceCode = hasBandPermission(getBandRole(band, userId), 'replaceInviteCode');
  const buttonCount = canReplaceCode ? 3 : 2;
  // Without a width, Yoga measures a row of growing children at the full width, so it would always wrap.
  const buttonRowWidth = buttonCount * MIN_TOUCH_SIZE + (buttonCount - 1) * ROW_GAP;
  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={translate('bands.invite.copy', { code: formatCode(inviteCode) })}
        onPress={actions.copyCode}
        style={styles.copyButton}
      >
        <Text preset="overline" color="textMuted">
          {translate('bands.invite.code')}
        </Text>
        <View style={styles.row}>
          <CodeText inviteCode={inviteCode} />
          <Icon icon={Copy} size={16} color="textMuted" />
        </View>
      </Touchable>
      <View style={[styles.row, styles.growing, { width: buttonRowWidth }]}>
        {canReplaceCode && (
          <IconButton
            variant="muted"
            icon={RefreshCw}
            label={translate('bands.invite.regenerate')}
            isDisabled={actions.isRegenerating}
            onPress={actions.regenerateCode}
            style={styles.growing}
          />
        )}
        <IconButton
          variant="muted"
          icon={QrCodeIcon}
          label={translate('bands.invite.qr')}
          onPress={() => setIsQrCodeOpen(true)}
          style={styles.growing}
        />
        <IconButton
          variant="muted"
          icon={Share}
          label={translate('bands.invite.share')}
          onPress={actions.shareInvite}
          style={styles.growing}
        />
      </View>
      <BottomSheet
        isOpen={isQrCodeOpen}
        title={translate('bands.invite.qr.title')}
        subtitle={band.name}
        onClose={() => setIsQrCodeOpen(false)}
      >
        <View style={styles.qrContent}>
          <QrCode text={actions.inviteLink} size={QR_CODE_SIZE} label={translate('bands.invite.qr.image')} />
          <CodeText inviteCode={inviteCode} />
          <Text preset="secondary" color="textMuted" style={styles.qrHint}>
            {translate('bands.invite.qr.hint')}
          </Text>
        </View>
      </BottomSheet>
    </Card>
  );
}

export function InviteCard({ band }: { band: Band }): ReactElement {
  const translate = useTranslate();
  if (band.inviteCode) return <AssignedCodeCard band={band} inviteCode={band.inviteCode} />;
  return (
    <Card style={styles.pendingCard}>
      <Text preset="overline" color="textMuted">
        {translate('bands.invite.code')}
      </Text>
      <Text color="textMuted">{translate('bands.invite.pending')}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    rowGap: SPACING.md,
    columnGap: SPACING.xs,
  },
  pendingCard: { gap: SPACING.sm },
  // Takes nearly all of the free width, so that the buttons grow only when they wrap onto their own line.
  copyButton: { flexGrow: 1000, flexShrink: 1 },
  growing: { flexGrow: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: ROW_GAP },
  code: { fontSize: 22, lineHeight: 30, letterSpacing: 1 },
  qrContent: { alignItems: 'center', gap: SPACING.md, paddingTop: SPACING.sm },
  qrHint: { maxWidth: QR_CODE_SIZE, textAlign: 'center' },
});
