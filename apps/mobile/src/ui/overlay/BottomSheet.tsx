import { useEffect, useLayoutEffect, useReducer, type ReactElement } from 'react';

import { SHEET_ANIMATION, BottomSheetPanel, type BottomSheetPanelProps } from './BottomSheetPanel.tsx';
import { Overlay } from './Overlay.tsx';
import { useConfirmDiscard } from './use-confirm.ts';

interface Presence {
  phase: 'closed' | 'open' | 'closing';
  /** The key of the panel, so that one that opens again while it closes starts with new state. */
  openCount: number;
}

function reducePresence(presence: Presence, event: 'open' | 'close' | 'finishClosing'): Presence {
  switch (event) {
    case 'open':
      return { phase: 'open', openCount: presence.openCount + 1 };
    case 'close':
      return presence.phase === 'open' ? { ...presence, phase: 'closing' } : presence;
    case 'finishClosing':
      return { ...presence, phase: 'closed' };
  }
}

/**
 * A modal sheet. `onClose` is called only when the user dismisses it, and must set `isOpen` to false.
 *
 * `children` mount each time the sheet opens. They render under `UiProvider`, so they do not see the contexts
 * of the screen, and receive new props one render late: keep the state of a text input in a child component.
 */
export function BottomSheet(props: BottomSheetPanelProps): ReactElement | null {
  const { isOpen, hasUnsavedChanges, onClose } = props;
  const confirmDiscard = useConfirmDiscard();
  const [{ phase, openCount }, dispatch] = useReducer(reducePresence, { phase: 'closed', openCount: 0 });

  useLayoutEffect(() => dispatch(isOpen ? 'open' : 'close'), [isOpen]);

  // The library reports no close for a sheet that had not finished opening, so a timer ends the phase.
  useEffect(() => {
    if (phase !== 'closing') return undefined;
    const timeoutId = setTimeout(() => dispatch('finishClosing'), SHEET_ANIMATION.duration);
    return () => clearTimeout(timeoutId);
  }, [phase]);

  async function requestClose(): Promise<void> {
    if (!hasUnsavedChanges || (await confirmDiscard())) onClose();
  }

  if (phase === 'closed') return null;
  return (
    <Overlay isActive={isOpen} onRequestClose={requestClose}>
      <BottomSheetPanel key={openCount} {...props} onClose={requestClose} />
    </Overlay>
  );
}
