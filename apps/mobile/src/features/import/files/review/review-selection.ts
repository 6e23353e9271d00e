import { isNewCandidate, type ImportCandidate } from '../import-review.ts';

/** The exceptions to the default, so that a song that an edit makes new or a duplicate takes the default again. */
export interface ReviewSelection {
  deselectedNewKeys: ReadonlySet<string>;
  selectedDuplicateKeys: ReadonlySet<string>;
}

export const DEFAULT_SELECTION: ReviewSelection = {
  deselectedNewKeys: new Set(),
  selectedDuplicateKeys: new Set(),
};

function collectKeys(
  candidates: readonly ImportCandidate[],
  isIncluded: (candidate: ImportCandidate) => boolean,
): Set<string> {
  return new Set(candidates.filter(isIncluded).map(({ key }) => key));
}

export function getSelectedKeys(
  candidates: readonly ImportCandidate[],
  selection: ReviewSelection,
): Set<string> {
  return collectKeys(candidates, (candidate) =>
    isNewCandidate(candidate)
      ? !selection.deselectedNewKeys.has(candidate.key)
      : selection.selectedDuplicateKeys.has(candidate.key),
  );
}

export function buildSelection(
  candidates: readonly ImportCandidate[],
  selectedKeys: ReadonlySet<string>,
): ReviewSelection {
  const isSelected = ({ key }: ImportCandidate): boolean => selectedKeys.has(key);
  return {
    deselectedNewKeys: collectKeys(
      candidates,
      (candidate) => isNewCandidate(candidate) && !isSelected(candidate),
    ),
    selectedDuplicateKeys: collectKeys(
      candidates,
      (candidate) => !isNewCandidate(candidate) && isSelected(candidate),
    ),
  };
}
