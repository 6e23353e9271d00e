import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has the screen reader say `text` whenever it changes, and on mount unless `skipsMount` is true. */
export function useAnnouncement(text: string, { skipsMount = false } = {}): void {
  const previousTextRef = useRef(skipsMount ? text : undefined);

  useEffect(() => {
    if (text !== previousTextRef.current) AccessibilityInfo.announceForAccessibility(text);
    previousTextRef.current = text;
  }, [text]);
}
