import type { Band } from '@setlist/protocol';
import { z } from 'zod';

import type { LocalValue } from '../../database/local-values.ts';
import { useAccount } from '../account/account-context.ts';
import { useLocalValue } from '../use-local-value.ts';

/** By band id, the latest `addedAt` that the user has seen. Unlike the phone's clock, it compares with other entries. */
const REPERTOIRE_VISITS: LocalValue<Record<string, number>> = {
  key: 'repertoireVisits',
  schema: z.record(z.string(), z.number()),
  defaultValue: {},
};

/** Returns the time after which an entry of `band` is new to the user, and a function that advances it. */
export function useRepertoireVisit(
  band: Band,
): [visitedAt: number, recordVisit: (latestAddedAt: number) => void] {
  const { userId } = useAccount();
  const [visits, updateVisits] = useLocalValue(REPERTOIRE_VISITS);
  const visitedAt = visits[band.id] ?? band.members.find((member) => member.userId === userId)?.joinedAt ?? 0;

  function recordVisit(latestAddedAt: number): void {
    if (latestAddedAt > visitedAt)
      updateVisits((storedVisits) => ({ ...storedVisits, [band.id]: latestAddedAt }));
  }

  return [visitedAt, recordVisit];
}
