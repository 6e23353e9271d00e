import Copy from 'lucide-react-native/icons/copy';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useTranslate } from '../../i18n/use-translate.ts';
import { useServices } from '../../services/services-context.tsx';
import { showToast } from '../../ui/feedback/toast.ts';
import { Icon } from '../../ui/Icon.tsx';
import { RowGroup } from '../../ui/lists/Card.tsx';
import { ListRow } from '../../ui/lists/ListRow.tsx';
import { SectionHeader } from '../../ui/lists/SectionHeader.tsx';
import { useConfirm } from '../../ui/overlay/use-confirm.ts';
import { ScreenTitle } from '../../ui/screen/ScreenTitle.tsx';
import { Text } from '../../ui/Text.tsx';
import { useTheme } from '../../ui/theme.ts';
import { SPACING } from '../../ui/tokens.ts';
import { SubscriptionSteps } from './SubscriptionSteps.tsx';
import type { FeedChange } from './use-calendar-feed.ts';

/** The content of the calendar screen while the feed has an address. */
export function ActiveFeed({ url, change }: { url: string; change: FeedChange }): ReactElement {
  const translate = useTranslate();
  const confirmAction = useConfirm();
  const { clipboard } = useServices();
  const { colors } = useTheme();
  const pendingKind = change.isPending ? change.variables : undefined;
  const spinner = <ActivityIndicator aria-hidden color={colors.textMuted} />;

  async function copyAddress(): Promise<void> {
    await clipboard.writeText(url);
    showToast(translate('calendar.copied'));
  }

  function confirmChange(name: 'replace' | 'turnOff'): Promise<boolean> {
    return confirmAction({
      title: translate(`calendar.${name}.title`),
      message: translate(`calendar.${name}.message`),
      confirmLabel: translate(`calendar.${name}`),
      isDestructive: name === 'turnOff',
    });
  }

  async function replaceAddress(): Promise<void> {
    if (!(await confirmChange('replace'))) return;
    change.mutate('create', { onSuccess: () => showToast(translate('calendar.replace.done')) });
  }

  async function turnOffFeed(): Promise<void> {
    if (await confirmChange('turnOff')) change.mutate('delete');
  }

  return (
    <>
      <ScreenTitle title={translate('calendar.title')} subtitle={translate('calendar.on.message')} />
      <SubscriptionSteps url={url} />
      <SectionHeader title={translate('calendar.address')} />
      <RowGroup>
        <ListRow
          title={translate('calendar.copy')}
          subtitle={url}
          maxLineCount={1}
          accessory={<Icon icon={Copy} size={20} color="textMuted" />}
          onPress={copyAddress}
        />
        <ListRow
          title={translate('calendar.replace')}
          accessory={pendingKind === 'create' && spinner}
          isDisabled={change.isPending}
          onPress={replaceAddress}
        />
        <ListRow
          title={translate('calendar.turnOff')}
          titleColor="danger"
          accessory={pendingKind === 'delete' && spinner}
          isDisabled={change.isPending}
          onPress={turnOffFeed}
        />
      </RowGroup>
      <Text preset="secondary" color="textMuted" style={styles.hint}>
        {translate('calendar.address.hint')}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({ hint: { marginTop: SPACING.sm } });
