import { useEffect, useRef } from 'react';
import type { RefObject } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import type { Text } from 'react-native';

/** When a flow moves to its next step, a screen reader or keyboard starts from the new title. */
export function useTitleFocus(title: string, enabled: boolean): RefObject<Text | null> {
  const ref = useRef<Text>(null);
  const shown = useRef(title);

  useEffect(() => {
    if (!enabled || shown.current === title || !ref.current) return;
    shown.current = title;
    if (Platform.OS === 'web') ref.current.focus();
    else AccessibilityInfo.sendAccessibilityEvent(ref.current, 'focus');
  }, [enabled, title]);

  return ref;
}
