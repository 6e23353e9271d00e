import { useEffect, useEffectEvent } from 'react';
import type { HardwareKeys, KeyListenerProps } from '../../src/services/hardware-keys.ts';

function isBrowserShortcut({ code, altKey, ctrlKey, metaKey }: KeyboardEvent): boolean {
  return altKey || ctrlKey || metaKey || code === 'Tab' || /^F\d/.test(code);
}

/** Consumes each key. The browser would otherwise also scroll the sheet, or outline and press the focused button. */
function KeyListener({ onKeyPress }: KeyListenerProps): null {
  const handleKeyDown = useEffectEvent((event: KeyboardEvent) => {
    if (isBrowserShortcut(event)) return;
    event.preventDefault();
    event.stopPropagation();
    if (document.activeElement instanceof HTMLElement) document.activeElement.blur();
    onKeyPress({ key: event.code, isRepeat: event.repeat });
  });

  useEffect(() => {
    window.addEventListener('keydown', handleKeyDown, { capture: true });
    return () => window.removeEventListener('keydown', handleKeyDown, { capture: true });
  }, []);
  return null;
}

export const hardwareKeys: HardwareKeys = { KeyListener };
