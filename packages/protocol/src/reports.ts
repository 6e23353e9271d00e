import { z } from 'zod';

import { idSchema } from './fields.ts';
import { LIMITS } from './limits.ts';
import { sanitizeText } from './text.ts';

export const REPORT_REASONS = ['copyright', 'offensive', 'spam', 'other'] as const;

/** What a user tells the operator, in the app's form and in a shared page's. */
export const reportFieldsSchema = z.object({
  reason: z.enum(REPORT_REASONS),
  // A browser counts a line break as one character, and submits it as two.
  details: z
    .string()
    .overwrite((text) => sanitizeText(text).replaceAll('\r\n', '\n'))
    .trim()
    .max(LIMITS.reportDetailsLength),
});

/** POST `songReports` */
export const songReportSchema = reportFieldsSchema.extend({ songId: idSchema });

export type ReportFields = z.infer<typeof reportFieldsSchema>;
export type SongReport = z.infer<typeof songReportSchema>;
