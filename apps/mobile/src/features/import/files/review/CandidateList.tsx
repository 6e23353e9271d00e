import type { ReactElement } from 'react';

import { useTranslate } from '../../../../i18n/use-translate.ts';
import { List } from '../../../../ui/lists/List.tsx';
import { SectionHeader } from '../../../../ui/lists/SectionHeader.tsx';
import { Text } from '../../../../ui/Text.tsx';
import type { ImportCandidate } from '../import-review.ts';
import { countOriginalPages } from './OriginalPage.tsx';
import type { PdfPreviewer } from './pdf-previewer.ts';
import { SetlistCandidateRow } from './SetlistCandidateRow.tsx';
import { SongCandidateRow } from './SongCandidateRow.tsx';

interface CandidateSection {
  title: string;
  candidates: readonly ImportCandidate[];
}

type Row = ImportCandidate | { kind: 'header'; key: string; title: string };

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
  const rows = sections.flatMap(({ title, candidates: sectionCandidates }, index): Row[] =>
    sectionCandidates.length > 0
      ? [{ kind: 'header', key: `header:${index}`, title }, ...sectionCandidates]
      : [],
  );
  const hasThumbnails = candidates.some(
    (candidate) => candidate.kind === 'song' && countOriginalPages(candidate) > 0,
  );
  const areAllSelected = candidates.every(({ key }) => selectedKeys.has(key));

  function setSelected(changedCandidates: readonly ImportCandidate[], isSelected: boolean): void {
    const nextKeys = new Set(selectedKeys);
    for (const { key } of changedCandidates) {
      if (isSelected) nextKeys.add(key);
      else nextKeys.delete(key);
    }
    onSelectionChange(nextKeys);
  }

  function renderRow({ item: row, index }: { item: Row; index: number }): ReactElement {
    if (row.kind === 'header') {
      const action = {
        label: translate(areAllSelected ? 'import.review.selectNone' : 'import.review.selectAll'),
        onPress: () => setSelected(candidates, !areAllSelected),
      };
      return <SectionHeader title={row.title} action={index === 0 ? action : undefined} />;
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
      ListHeaderComponent={summary ? <Text color="textMuted">{summary}</Text> : undefined}
      renderItem={renderRow}
    />
  );
}
