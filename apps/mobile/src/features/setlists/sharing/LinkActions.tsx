import Copy from 'lucide-react-native/icons/copy';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { LiveLink } from '../../../components/share-links/use-link-reader.ts';
import { useAccount } from '../../../data/account/account-context.ts';
import { findMemberName } from '../../../data/bands/band-members.ts';
import type { SetlistDetail } from '../../../data/setlists/setlist-items.ts';
import { useTranslate } from '../../../i18n/use-translate.ts';
import { useServices } from '../../../services/services-context.tsx';
import { Button } from '../../../ui/Button.tsx';
import { showErrorToast, showToast } from '../../../ui/feedback/toast.ts';
import { joinLabels } from '../../../ui/join-labels.ts';
import { Text } from '../../../ui/Text.tsx';
import { createThemedStyles } from '../../../ui/theme.ts';
import { RADIUS, SPACING } from '../../../ui/tokens.ts';

/** The link's address and end date, with the buttons that pass it on. Both work offline. */
export function LinkActions({ setlist, link }: { setlist: SetlistDetail; link: LiveLink }): ReactElement {
  const styles = useStyles();
  const translate = useTranslate();
  const { clipboard, shareSheet } = useServices();
  const { userId } = useAccount();
  const creatorName =
    link.createdBy !== userId && findMemberName(setlist.band?.members ?? [], link.createdBy);

  async function copyLink(): Promise<void> {
    await clipboard.writeText(link.url);
    showToast(translate('shareLinks.copied'));
  }

  async function sendLink(): Promise<void> {
    try {
      await shareSheet.shareText(`${setlist.name}\n${link.url}`);
    } catch {
      showErrorToast(translate('shareLinks.send.failed'));
    }
  }

  return (
    <>
      <View style={styles.address}>
        <Text preset="monospace" numberOfLines={1}>
          {link.url}
        </Text>
        <Text preset="secondary" color="textMuted">
          {joinLabels(
            translate('shareLinks.until', { date: link.endLabel }),
            creatorName && translate('shareLinks.createdBy', { name: creatorName }),
          )}
        </Text>
      </View>
      <View style={styles.buttons}>
        <Button
          variant="muted"
          icon={Copy}
          label={translate('shareLinks.copy')}
          onPress={copyLink}
          style={styles.button}
        />
        <Button icon={Share} label={translate('shareLinks.send')} onPress={sendLink} style={styles.button} />
      </View>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  address: {
    gap: SPACING.xs,
    padding: SPACING.lg,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.field,
  },
  // With large text the buttons wrap to one each line.
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1 },
}));
