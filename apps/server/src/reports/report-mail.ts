import type { ReportFields } from '@setlist/protocol';

import type { ReportMessage } from '../auth/mailer.ts';

/** Every character that a mail reader may show as a line break. */
const LINE_BREAK_PATTERN = /[\n\v\f\r\x85\u2028\u2029]/;

interface Report extends ReportFields {
  contentName: 'Song' | 'Shared setlist';
  contentId: string;
  /** The ids of the people and the band concerned, by label. */
  relatedIds: Record<string, string | null>;
}

/** Each line of `details` is quoted, so that it cannot pass for a line of the server's. */
export function formatReport(report: Report): Pick<ReportMessage, 'subject' | 'text'> {
  const { contentName, contentId, relatedIds, reason, details } = report;
  const lines = [
    `${contentName}: ${contentId}`,
    ...Object.entries(relatedIds).map(([label, id]) => `${label}: ${id ?? 'none'}`),
    `Reason: ${reason}`,
  ];
  if (details !== '') {
    lines.push('', 'The reporter wrote:', ...details.split(LINE_BREAK_PATTERN).map((line) => `> ${line}`));
  }
  return { subject: `Report (${reason}): ${contentName} ${contentId}`, text: lines.join('\n') };
}
