import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useServices } from '../../platform/services';

/**
 * Vibrates, and has a screen reader say `text`, each time that it changes.
 *
 * @param {string | null | undefined} text
 */
export function useAnnouncement(text) {
  const { haptics } = useServices();
  useEffect(() => {
    if (!text) return;
    haptics.playSelection();
    AccessibilityInfo.announceForAccessibility(text);
  }, [haptics, text]);
}
