import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Sends each new non-empty `message` to the screen reader: iOS has no live regions. */
export const useAnnouncement = message => {
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
};
