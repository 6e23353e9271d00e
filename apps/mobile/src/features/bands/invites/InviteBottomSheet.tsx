import { formatCode, getBandRole, hasBandPermission, type Band } from '@setlist/protocol';
import Copy from 'lucide-react-native/icons/copy';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useAccount } from '../../../data/account/account-context.ts';
import { useTranslate } from '../../../i18n/use-translate.ts';
import { Button } from '../../../ui/Button.tsx';
import { Icon } from '../../../ui/Icon.tsx';
import { BottomSheet } from '../../../ui/overlay/BottomSheet.tsx';
import { Text } from '../../../ui/Text.tsx';
import { COMPACT_FONT_SCALE_LIMIT, MIN_TOUCH_SIZE, SPACING } from '../../../ui/tokens.ts';
import { Touchable } from '../../../ui/Touchable.tsx';
import { QrCode } from './QrCode.tsx';
import { useInviteActions } from './use-invite-actions.ts';

const MAX_QR_CODE_SIZE = 260;
/** Keeps the buttons in view on a short phone. */
const MAX_QR_CODE_HEIGHT_RATIO = 0.32;

interface InviteBottomSheetProps {
  band: Band;
  inviteCode: string;
  isOpen: boolean;
  onClose: () => void;
}

/** The band's invite as a QR code, a code to copy and a message to share. */
export function InviteBottomSheet({ band, inviteCode, ...sheetProps }: InviteBottomSheetProps): ReactElement {
  const translate = useTranslate();
  const { userId } = useAccount();
  const { height } = useWindowDimensions();
  const actions = useInviteActions(band, inviteCode);
  const code = formatCode(inviteCode);
  const qrCodeSize = Math.min(MAX_QR_CODE_SIZE, Math.round(height * MAX_QR_CODE_HEIGHT_RATIO));

  const footer = (
    <>
      <Button icon={Share} label={translate('bands.invite.share')} onPress={actions.shareInvite} />
      {hasBandPermission(getBandRole(band, userId), 'replaceInviteCode') && (
        <Button
          variant="text"
          size="compact"
          label={translate('bands.invite.regenerate')}
          isLoading={actions.isRegenerating}
          onPress={actions.regenerateCode}
        />
      )}
    </>
  );
  return (
    <BottomSheet {...sheetProps} title={translate('bands.invite.title')} subtitle={band.name} footer={footer}>
      <View style={styles.content}>
        <QrCode text={actions.inviteLink} size={qrCodeSize} label={translate('bands.invite.qr.image')} />
        <Touchable
          aria-label={translate('bands.invite.copy', { code })}
          onPress={actions.copyCode}
          style={styles.copyButton}
        >
          <Text preset="monospace" maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT} style={styles.code}>
            {code}
          </Text>
          <Icon icon={Copy} size={18} color="textMuted" />
        </Touchable>
        <Text preset="secondary" color="textMuted" style={styles.hint}>
          {translate('bands.invite.qr.hint')}
        </Text>
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', gap: SPACING.xs },
  copyButton: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, minHeight: MIN_TOUCH_SIZE },
  code: { fontSize: 22, lineHeight: 30, letterSpacing: 1 },
  hint: { textAlign: 'center' },
});
