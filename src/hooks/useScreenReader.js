import { useEffect, useState } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

export function useScreenReader() {
  const [isOn, setOn] = useState(false);

  useEffect(() => {
    // A browser can't tell, and react-native-web always says yes.
    if (Platform.OS === 'web') return undefined;
    const changes = AccessibilityInfo.addEventListener('screenReaderChanged', setOn);
    AccessibilityInfo.isScreenReaderEnabled().then(setOn);
    return () => changes.remove();
  }, []);

  return isOn;
}
