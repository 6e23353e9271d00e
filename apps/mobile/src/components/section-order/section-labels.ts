import { abbreviateLabels, type SongSection } from '@setlist/chords';

import type { Translate } from '../../i18n/use-translate.ts';
import { getSectionNames } from '../chord-sheet/use-sheet-layout.ts';

/** Returns the label of `section`, or a name in the user's language if it has none. */
export function getSectionTitle({ name, label, type, ordinal }: SongSection, translate: Translate): string {
  if (label !== '') return name;
  if (type === undefined) return translate('order.unlabelled', { ordinal });
  const typeName = getSectionNames(translate)?.[type];
  if (typeName === undefined) return name;
  return ordinal === 1 ? typeName : `${typeName} (${ordinal})`;
}

/** Returns a short title, such as "V1", by section name. */
export function getShortTitles(
  sections: readonly SongSection[],
  translate: Translate,
): Map<string, string | undefined> {
  const shortTitles = abbreviateLabels(sections.map((section) => getSectionTitle(section, translate)));
  return new Map(sections.map(({ name }, index) => [name, shortTitles[index]]));
}

export function appendRepeatCount(title: string, repeatCount: number): string {
  return repeatCount > 1 ? `${title}×${repeatCount}` : title;
}
