import { useEffect, useState } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Always false in a browser, which does not tell. */
export function useIsScreenReaderOn(): boolean {
  const [isOn, setOn] = useState(false);
  useEffect(() => {
    if (Platform.OS === 'web') return undefined;
    void AccessibilityInfo.isScreenReaderEnabled().then((isEnabled) => isEnabled && setOn(true));
    const listener = AccessibilityInfo.addEventListener('screenReaderChanged', setOn);
    return () => listener.remove();
  }, []);
  return isOn;
}
