import { useContext, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { ContentHiddenContext } from '../contexts/ContentHiddenContext';

/** Announces `message` to the screen reader when it appears or changes. iOS has no live regions. */
export function useAnnouncement(message: string | null | undefined): void {
  const isContentHidden = useContext(ContentHiddenContext);
  useEffect(() => {
    if (message && !isContentHidden) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [isContentHidden, message]);
}
