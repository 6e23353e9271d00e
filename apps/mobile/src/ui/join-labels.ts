export const LABEL_SEPARATOR = ' · ';

/** Joins the `labels` that are present. */
export function joinLabels(...labels: (string | false | null | undefined)[]): string {
  return labels.filter(Boolean).join(LABEL_SEPARATOR);
}
