import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Has a phone's screen reader say this after what it is saying. A browser's reads `role="alert"` by itself. */
export function announce(text: string): void {
  if (Platform.OS !== 'web') AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
}

/** Announces a text whenever it appears or changes. */
export function useAnnouncement(text: string | undefined): void {
  useEffect(() => void (text && announce(text)), [text]);
}
