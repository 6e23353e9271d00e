import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useTranslate } from '../../../i18n/use-translate.ts';
import { useBackButton } from '../../../ui/screen/use-back-button.ts';

export const EXIT_CONFIRMATION_TIMEOUT_MS = 2500;

interface ExitConfirmation {
  isAwaitingConfirmation: boolean;
  requestExit: () => void;
}

/** Calls `onExit` for the second request within the timeout. Android's back button is a request too. */
export function useExitConfirmation(onExit: () => void): ExitConfirmation {
  const translate = useTranslate();
  const [isAwaitingConfirmation, setIsAwaitingConfirmation] = useState(false);

  function requestExit(): void {
    setIsAwaitingConfirmation(!isAwaitingConfirmation);
    if (isAwaitingConfirmation) onExit();
    else AccessibilityInfo.announceForAccessibility(translate('session.exit.hint'));
  }

  useBackButton(useIsFocused(), requestExit);

  useEffect(() => {
    if (!isAwaitingConfirmation) return undefined;
    const timeoutId = setTimeout(() => setIsAwaitingConfirmation(false), EXIT_CONFIRMATION_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [isAwaitingConfirmation]);

  return { isAwaitingConfirmation, requestExit };
}
