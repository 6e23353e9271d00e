import { MAX_SENT_ORDER_BYTES, type SessionPosition } from '@setlist/protocol';

import { getCurrentPosition } from '../queue/queue-state.ts';
import { getShownSectionOrder, type StageState } from '../state/stage-state.ts';

/** Returns the position that a leader sends. It omits a section order longer than `MAX_SENT_ORDER_BYTES`. */
export function getLeaderPosition(state: StageState): SessionPosition {
  const position = getCurrentPosition(state.queue);
  const sectionOrder = getShownSectionOrder(state);
  if (sectionOrder === undefined) return position;
  const byteCount = new TextEncoder().encode(JSON.stringify(sectionOrder)).length;
  return byteCount <= MAX_SENT_ORDER_BYTES ? { ...position, sectionOrder } : position;
}
