import { z } from 'zod';

/** Parses a string as JSON. Malformed JSON is a validation issue, not an exception. */
export const jsonTextSchema = z.string().transform((text, context): unknown => {
  try {
    return JSON.parse(text);
  } catch (error) {
    context.addIssue({ code: 'custom', message: String(error) });
    return z.NEVER;
  }
});
