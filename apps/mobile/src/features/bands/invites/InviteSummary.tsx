import { LIMITS } from '@setlist/protocol';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useTranslate } from '../../../i18n/use-translate.ts';
import { Avatar } from '../../../ui/Avatar.tsx';
import { Banner } from '../../../ui/feedback/Banner.tsx';
import { Card } from '../../../ui/lists/Card.tsx';
import { Text } from '../../../ui/Text.tsx';
import { useTheme } from '../../../ui/theme.ts';
import { SPACING } from '../../../ui/tokens.ts';
import type { InviteLookup } from './use-invite-lookup.ts';

const AVATAR_SIZE = 52;
/** A longer name is set smaller, so that the card fits a small phone. */
const MAX_TITLE_LENGTH = 30;

function LoadingCard(): ReactElement {
  const translate = useTranslate();
  const { colors } = useTheme();
  return (
    <Card style={styles.row}>
      <ActivityIndicator aria-hidden color={colors.accent} style={styles.spinner} />
      <Text color="textMuted" style={styles.texts}>
        {translate('bands.join.loading')}
      </Text>
    </Card>
  );
}

/** The band that the entered code leads to. */
export function InviteSummary({ lookup }: { lookup: InviteLookup }): ReactElement | null {
  const translate = useTranslate();
  if (lookup.status === 'loading') return <LoadingCard />;
  if (lookup.status !== 'found' && lookup.status !== 'member') return null;
  const { bandName, memberCount, isFull } = lookup.invite;
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Avatar name={bandName} shape="square" size={AVATAR_SIZE} />
        <View style={styles.texts}>
          <Text preset={bandName.length > MAX_TITLE_LENGTH ? 'bodyStrong' : 'title'} aria-live="polite">
            {bandName}
          </Text>
          <Text preset="secondary" color="textMuted">
            {translate('bands.memberCount', { count: memberCount })}
          </Text>
        </View>
      </View>
      {lookup.status === 'member' && (
        <Banner tone="positive" message={translate('bands.join.alreadyMember')} />
      )}
      {isFull && (
        <Banner
          tone="danger"
          message={translate('bands.join.error.bandFull', { limit: LIMITS.membersPerBand })}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  spinner: { width: AVATAR_SIZE, height: AVATAR_SIZE },
  texts: { flex: 1 },
});
