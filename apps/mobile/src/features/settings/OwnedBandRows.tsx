import type { Band } from '@setlist/protocol';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TransferBandBottomSheet } from '../../components/bands/TransferBandBottomSheet.tsx';
import { useTranslate } from '../../i18n/use-translate.ts';
import { Avatar } from '../../ui/Avatar.tsx';
import { RowGroup } from '../../ui/lists/Card.tsx';
import { ListRow } from '../../ui/lists/ListRow.tsx';
import { SectionHeader } from '../../ui/lists/SectionHeader.tsx';
import { SPACING } from '../../ui/tokens.ts';

function OwnedBandRow({ band }: { band: Band }): ReactElement {
  const translate = useTranslate();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        title={band.name}
        subtitle={translate('bands.transfer.beforeDeletion.hint', { count: band.members.length - 1 })}
        maxLineCount={0}
        leading={<Avatar name={band.name} shape="square" />}
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      <TransferBandBottomSheet band={band} isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}

/** Offers to hand over each of `ownedBands` that has other members. Renders nothing if none has. */
export function OwnedBandRows({ ownedBands }: { ownedBands: Band[] }): ReactElement | null {
  const translate = useTranslate();
  const sharedBands = ownedBands.filter(({ members }) => members.length > 1);
  if (sharedBands.length === 0) return null;
  return (
    <View style={styles.section}>
      <SectionHeader title={translate('bands.transfer.beforeDeletion', { count: sharedBands.length })} />
      <RowGroup>
        {sharedBands.map((band) => (
          <OwnedBandRow key={band.id} band={band} />
        ))}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({ section: { paddingBottom: SPACING.md } });
