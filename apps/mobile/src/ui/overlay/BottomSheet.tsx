import { useEffect, useState, type ReactElement } from 'react';

import { SHEET_ANIMATION, BottomSheetPanel, type BottomSheetPanelProps } from './BottomSheetPanel.tsx';
import { Overlay } from './Overlay.tsx';
import { useConfirmDiscard } from './use-confirm.ts';

/**
 * A modal sheet. `onClose` is called only when the user dismisses it, and must set `isOpen` to false.
 *
 * `children` mount each time the sheet opens. They render under `UiProvider`, so they do not see the contexts
 * of the screen, and receive new props one render late: keep the state of a text input in a child component.
 */
export function BottomSheet(props: BottomSheetPanelProps): ReactElement | null {
  const { isOpen, hasUnsavedChanges, onClose } = props;
  const confirmDiscard = useConfirmDiscard();
  const [phase, setPhase] = useState<'closed' | 'open' | 'closing'>('closed');
  const [openCount, setOpenCount] = useState(0);

  if (isOpen && phase !== 'open') {
    setPhase('open');
    setOpenCount(openCount + 1);
  }
  if (!isOpen && phase === 'open') setPhase('closing');

  // The library reports no close for a sheet that had not finished opening, so a timer ends the phase.
  useEffect(() => {
    if (phase !== 'closing') return undefined;
    const timeoutId = setTimeout(() => setPhase('closed'), SHEET_ANIMATION.duration);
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
