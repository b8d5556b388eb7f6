import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/**
 * Has a screen reader speak `text` on mount and on each change, unless it is null.
 * `aria-live` cannot do this: iOS ignores it, and Android ignores it on Text.
 */
export function useAnnouncement(text: string | null): void {
  useEffect(() => {
    if (text !== null) {
      AccessibilityInfo.announceForAccessibilityWithOptions(text, {
        queue: true,
      });
    }
  }, [text]);
}
