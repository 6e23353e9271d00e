import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useTranslate } from '../../../../i18n/use-translate.ts';
import { List } from '../../../../ui/lists/List.tsx';
import { SectionHeader } from '../../../../ui/lists/SectionHeader.tsx';
import { Text } from '../../../../ui/Text.tsx';
import { SPACING } from '../../../../ui/tokens.ts';
import type { ImportCandidate } from '../import-review.ts';
import { countOriginalPages } from './OriginalPage.tsx';
import type { PdfPreviewer } from './pdf-previewer.ts';
import { SetlistCandidateRow } from './SetlistCandidateRow.tsx';
import { SongCandidateRow } from './SongCandidateRow.tsx';

interface CandidateSection {
  title: string;
  candidates: readonly ImportCandidate[];
}

type Row = ImportCandidate | (CandidateSection & { kind: 'header'; key: string });

interface CandidateListProps {
  /** An empty section is not shown. */
  sections: readonly CandidateSection[];
  summary?: string;
  /** Also holds the keys of the other tab, which this list leaves as they are. */
  selectedKeys: ReadonlySet<string>;
  previewer: PdfPreviewer;
  onSelectionChange: (selectedKeys: ReadonlySet<string>) => void;
  onOpenSong: (key: string) => void;
}

export function CandidateList(props: CandidateListProps): ReactElement {
  const { sections, summary, selectedKeys, previewer, onSelectionChange, onOpenSong } = props;
  const translate = useTranslate();
  const candidates = sections.flatMap((section) => section.candidates);
  const rows = sections.flatMap((section, index): Row[] =>
    section.candidates.length > 0
      ? [{ ...section, kind: 'header', key: `header:${index}` }, ...section.candidates]
      : [],
  );
  const hasThumbnails = candidates.some(
    (candidate) => candidate.kind === 'song' && countOriginalPages(candidate) > 0,
  );

  function setSelected(changedCandidates: readonly ImportCandidate[], isSelected: boolean): void {
    const nextKeys = new Set(selectedKeys);
    for (const { key } of changedCandidates) {
      if (isSelected) nextKeys.add(key);
      else nextKeys.delete(key);
    }
    onSelectionChange(nextKeys);
  }

  function renderRow({ item: row }: { item: Row }): ReactElement {
    if (row.kind === 'header') {
      const areAllSelected = row.candidates.every(({ key }) => selectedKeys.has(key));
      const action = {
        label: translate(areAllSelected ? 'import.review.selectNone' : 'import.review.selectAll'),
        onPress: () => setSelected(row.candidates, !areAllSelected),
      };
      return <SectionHeader title={row.title} action={action} />;
    }
    const isSelected = selectedKeys.has(row.key);
    const rowProps = { isSelected, onToggle: () => setSelected([row], !isSelected) };
    if (row.kind === 'setlist') return <SetlistCandidateRow {...rowProps} candidate={row} />;
    return (
      <SongCandidateRow
        {...rowProps}
        candidate={row}
        hasThumbnail={hasThumbnails}
        previewer={previewer}
        onOpen={() => onOpenSong(row.key)}
      />
    );
  }

  return (
    <List
      data={rows}
      extraData={selectedKeys}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.kind}
      ListHeaderComponent={
        summary ? (
          <Text color="textMuted" style={styles.summary}>
            {summary}
          </Text>
        ) : undefined
      }
      renderItem={renderRow}
    />
  );
}

const styles = StyleSheet.create({ summary: { paddingTop: SPACING.xs } });
