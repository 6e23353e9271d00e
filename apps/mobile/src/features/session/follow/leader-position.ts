import { MAX_LINE_CHECKSUM_COUNT, MAX_SENT_ORDER_BYTES, type SessionPosition } from '@setlist/protocol';

import { getCurrentPosition } from '../queue/queue-state.ts';
import { getShownChecksums, getShownSectionOrder, type StageState } from '../state/stage-state.ts';

function getOrderField(state: StageState): Pick<SessionPosition, 'sectionOrder'> {
  const sectionOrder = getShownSectionOrder(state);
  if (sectionOrder === undefined) return {};
  const byteCount = new TextEncoder().encode(JSON.stringify(sectionOrder)).length;
  return byteCount <= MAX_SENT_ORDER_BYTES ? { sectionOrder } : {};
}

/** The checksums cost a parse of the sheet, so a device computes them only while it leads. */
function getChecksumField(state: StageState): Pick<SessionPosition, 'lineChecksums'> {
  const lineChecksums = state.role.kind === 'leader' ? getShownChecksums(state) : undefined;
  return lineChecksums && lineChecksums.length <= MAX_LINE_CHECKSUM_COUNT ? { lineChecksums } : {};
}

/** Returns the position that a leader sends. It omits a section order or checksums that exceed their limit. */
export function getLeaderPosition(state: StageState): SessionPosition {
  return { ...getCurrentPosition(state.queue), ...getOrderField(state), ...getChecksumField(state) };
}
