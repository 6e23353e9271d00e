import { z } from 'zod';

/** What a server's configuration enables. Each field is optional, because an older server omits it. */
export const serverFeaturesSchema = z.object({
  /** The origin of the server's web pages, without a trailing slash. Absent when it serves none. */
  publicUrl: z.string().optional(),
  /** Whether it has an operator's address to mail reports to. */
  canReport: z.boolean().optional(),
});

export type ServerFeatures = z.infer<typeof serverFeaturesSchema>;
