import { buildSetlistRows, formatHeading, formatRemarks, type SetlistRow } from './setlist-rows.ts';
import type { ExportLabels, ExportSetlist } from './types.ts';
import { formatBold, formatItalic } from './whatsapp.ts';

function formatRow(row: SetlistRow): string {
  if (row.kind === 'heading') return `\n${formatBold(formatHeading(row))}`;
  const titleLine = `${row.position}. ${row.song.title}${row.key && ` — ${formatBold(row.key)}`}`;
  const remarks = formatRemarks(row);
  return remarks ? `${titleLine}\n    ${formatItalic(remarks)}` : titleLine;
}

/** Returns the numbered songs of `setlist` with their keys, headings and notes, for a chat message. */
export function formatSetlistAsText(setlist: ExportSetlist, labels: ExportLabels): string {
  const header = [formatBold(setlist.name), setlist.subtitle].filter(Boolean).join('\n');
  const list = buildSetlistRows(setlist, labels).map(formatRow).join('\n').trim();
  const { lineup } = setlist;
  const lineupText = lineup?.lines.length ? [formatBold(lineup.title), ...lineup.lines].join('\n') : '';
  return [header, lineupText, list, setlist.notes?.trim()].filter(Boolean).join('\n\n');
}
