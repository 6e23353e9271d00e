/** Returns the ids of the song texts that occur anywhere in `value`. */
export function findTextIds(value: unknown): string[] {
  return JSON.stringify(value).match(/verse\d+/g) ?? [];
}
