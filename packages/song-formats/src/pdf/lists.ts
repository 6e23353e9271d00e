/** Returns the value that `fraction` of `values` are below, or undefined if there is none. */
export function getQuantile(values: readonly number[], fraction: number): number | undefined {
  return [...values].sort((first, second) => first - second)[Math.round(fraction * (values.length - 1))];
}

export function countMatches<Item>(items: readonly Item[], isMatch: (item: Item) => boolean): number {
  let matchCount = 0;
  for (const item of items) if (isMatch(item)) matchCount++;
  return matchCount;
}

/** Returns the `getValue` result that covers the most characters of `items`, or undefined if there is none. */
export function getDominantValue<Item extends { text: string }, Value>(
  items: readonly Item[],
  getValue: (item: Item) => Value,
): Value | undefined {
  const characterCounts = new Map<Value, number>();
  let dominantValue: Value | undefined;
  let maxCount = 0;
  for (const item of items) {
    const value = getValue(item);
    const characterCount = (characterCounts.get(value) ?? 0) + item.text.length;
    characterCounts.set(value, characterCount);
    if (characterCount <= maxCount) continue;
    maxCount = characterCount;
    dominantValue = value;
  }
  return dominantValue;
}

/** Splits `items` before each one for which `isBoundary` is true. `group` holds the items since the last split. */
export function splitBefore<Item>(
  items: readonly Item[],
  isBoundary: (item: Item, previous: Item, group: readonly [Item, ...Item[]]) => boolean,
): [Item, ...Item[]][] {
  const groups: [Item, ...Item[]][] = [];
  let group: [Item, ...Item[]] | undefined;
  let previous: Item | undefined;
  for (const item of items) {
    if (group && previous !== undefined && !isBoundary(item, previous, group)) group.push(item);
    else groups.push((group = [item]));
    previous = item;
  }
  return groups;
}
