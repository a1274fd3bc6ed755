import { NavigationContext } from '@react-navigation/native';
import { use, useEffect } from 'react';
import { AccessibilityInfo, Platform, View, type ViewProps } from 'react-native';

interface LiveRegionProps extends ViewProps {
  /** What `children` say. */
  message: string;
}

/** A view that screen readers read out when it appears or changes. iOS ignores `aria-live`. */
export function LiveRegion({ message, ...viewProps }: LiveRegionProps) {
  // Undefined before sign-in, where there is no navigator.
  const navigation = use(NavigationContext);
  useEffect(() => {
    // Covered screens and other tabs stay mounted, and often show the same message.
    const isScreenFocused = navigation?.isFocused() ?? true;
    if (Platform.OS === 'ios' && isScreenFocused) {
      AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
    }
  }, [message, navigation]);
  return <View aria-live="polite" {...viewProps} />;
}
