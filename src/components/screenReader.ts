import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent, useState } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Waits its turn, so that a result does not cut off the one before it. */
export const announce = (text: string) =>
  AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });

/**
 * Speaks the text when it appears or changes, which the roles "status" and
 * "alert" do only in a browser. A screen in the background waits for its turn.
 */
export function useAnnouncement(text: string | undefined) {
  const screen = useContext(NavigationContext);
  const speak = useEffectEvent(() => {
    if (text) {
      announce(text);
    }
  });
  // A countdown is said once, not every second.
  const wording = text?.replace(/\d+/g, '');
  useEffect(() => {
    if (!screen || screen.isFocused()) {
      return speak();
    }
    const stopWaiting = screen.addListener('focus', () => {
      stopWaiting();
      speak();
    });
    return stopWaiting;
  }, [screen, wording]);
}

export function useScreenReader() {
  const [enabled, setEnabled] = useState(false);
  useEffect(() => {
    // A browser cannot tell, and always answers yes.
    if (Platform.OS !== 'web') {
      void AccessibilityInfo.isScreenReaderEnabled().then(setEnabled);
      const listener = AccessibilityInfo.addEventListener(
        'screenReaderChanged',
        setEnabled,
      );
      return () => listener.remove();
    }
  }, []);
  return enabled;
}
