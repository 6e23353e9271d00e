import { getBandRole, type Band } from '@setlist/protocol';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAccount } from '../../data/account/account-context.ts';
import { useRepertoireCounts } from '../../data/bands/use-repertoire-counts.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { getBandHref } from '../../navigation/routes.ts';
import { Avatar } from '../../ui/Avatar.tsx';
import { Icon } from '../../ui/Icon.tsx';
import { Card } from '../../ui/lists/Card.tsx';
import { useSelectedRoute } from '../../ui/screen/pane.ts';
import { Text } from '../../ui/Text.tsx';
import { createThemedStyles } from '../../ui/theme.ts';
import { COMPACT_FONT_SCALE_LIMIT, SPACING } from '../../ui/tokens.ts';
import { Touchable } from '../../ui/Touchable.tsx';
import { MemberAvatars } from './MemberAvatars.tsx';

/** A longer name does not fit two lines of the `title` preset. */
const MAX_TITLE_LENGTH = 24;

export function BandCard({ band }: { band: Band }): ReactElement {
  const styles = useStyles();
  const translate = useTranslate();
  const role = getBandRole(band, useAccount().userId);
  const counts = useRepertoireCounts(band);
  const isSelected = useSelectedRoute()?.params?.bandId === band.id;
  return (
    <Touchable isSelected={isSelected || undefined} onPress={() => router.navigate(getBandHref(band.id))}>
      <Card isSelected={isSelected} style={styles.card}>
        <View style={styles.row}>
          <Avatar name={band.name} shape="square" size={56} />
          <View style={styles.texts}>
            <Text preset={band.name.length > MAX_TITLE_LENGTH ? 'bodyStrong' : 'title'} numberOfLines={3}>
              {band.name}
            </Text>
            <Text
              preset="secondaryStrong"
              color={role === 'owner' ? 'accent' : 'textMuted'}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
            >
              {translate(`bands.role.${role}`)}
            </Text>
          </View>
          <Icon icon={ChevronRight} size={20} color="textMuted" />
        </View>
        <View style={[styles.row, styles.summary]}>
          <MemberAvatars members={band.members} />
          <Text
            preset="secondary"
            color="textMuted"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
            style={styles.texts}
          >
            {translate('bands.memberCount', { count: band.members.length })}
            {counts && ` · ${translate('common.songCount', { count: counts.songCount })}`}
          </Text>
        </View>
      </Card>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { gap: SPACING.lg, paddingBottom: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
  summary: { paddingTop: SPACING.md, borderTopWidth: 1, borderTopColor: colors.border },
}));
