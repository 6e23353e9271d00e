import type { SongPage } from '../fields.ts';
import { mergeLists } from './merge-lists.ts';
import type { Versions } from './versions.ts';

function getIds(pages: SongPage[]): string[] {
  return pages.map((page) => page.id);
}

function isReordered(baseIds: string[], editedIds: string[]): boolean {
  const keptIds = baseIds.filter((id) => editedIds.includes(id));
  return editedIds.filter((id) => baseIds.includes(id)).some((id, index) => id !== keptIds[index]);
}

/** Takes the order of the latest edit that changed it. A page that the other edit added stays before its successor. */
function mergeOrder({ base, earlier, later }: Versions<string[]>): string[] {
  const keptIds = new Set(mergeLists({ base, earlier, later }));
  const [orderingIds, otherIds] = isReordered(base, later) ? [later, earlier] : [earlier, later];
  const ids = orderingIds.filter((id) => keptIds.has(id));
  let insertionIndex = ids.length;
  for (const id of [...otherIds].reverse()) {
    if (ids.includes(id)) insertionIndex = ids.indexOf(id);
    else if (keptIds.has(id)) ids.splice(insertionIndex, 0, id);
  }
  return ids;
}

/** Returns the pages that either edit added and those that neither removed, with the rotations of both edits. */
export function mergePages({ base, earlier, later }: Versions<SongPage[]>): SongPage[] {
  const baseRotations = new Map(base.map((page) => [page.id, page.rotation]));
  const laterChanges = later.filter((page) => page.rotation !== baseRotations.get(page.id));
  const pagesById = new Map([...earlier, ...laterChanges].map((page) => [page.id, page]));
  const ids = mergeOrder({ base: getIds(base), earlier: getIds(earlier), later: getIds(later) });
  return ids.flatMap((id) => pagesById.get(id) ?? []);
}
