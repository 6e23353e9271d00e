import type { Write } from './intent.ts';
import { getItemKey, getSetlistKey } from './keys.ts';

/**
 * Returns the write that puts an item after `afterItemId`: null is the start, and undefined the end. Items that were
 * added, moved or removed at the same time or later may come between, and such an `afterItemId` supersedes it.
 */
export function buildPositionWrite(
  setlistId: string,
  itemId: string,
  afterItemId: string | null | undefined,
): Write {
  return {
    key: `${getItemKey(setlistId, itemId)}/position`,
    value: { afterItemId },
    partId: itemId,
    isSatisfied(values, isSettled) {
      const isItemSettled = (id: string) =>
        isSettled(getItemKey(setlistId, id)) && isSettled(`${getItemKey(setlistId, id)}/position`);
      const order = values.get(`${getSetlistKey(setlistId)}/order`) as string[];
      const settledOrder = order.filter((id) => id === itemId || isItemSettled(id));
      const index = settledOrder.indexOf(itemId);
      if (afterItemId === undefined) return index === settledOrder.length - 1;
      if (afterItemId === null) return index === 0;
      return !settledOrder.includes(afterItemId) || settledOrder[index - 1] === afterItemId;
    },
  };
}
