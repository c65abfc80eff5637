import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has a screen reader say text that appears away from its focus. */
export function useAnnouncement(text: string | undefined) {
    useEffect(() => {
        if (text) {
            AccessibilityInfo.announceForAccessibility(text);
        }
    }, [text]);
}
