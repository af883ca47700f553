import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Reads each new `message` to screen reader users. The alert role alone does not on iOS. */
export function useAnnouncement(message: string | null): void {
  useEffect(() => {
    if (message !== null) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
}
