import { useEffect, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, Platform, View, type StyleProp, type ViewStyle } from 'react-native';

interface LiveRegionProps {
  /** The text of `children`. It is announced on mount and whenever it changes. */
  announcement: string;
  role?: 'status' | 'alert';
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Phones announce through `AccessibilityInfo`, which is a no-op on web; browsers announce through the ARIA role. */
export function LiveRegion({ announcement, role = 'status', style, children }: LiveRegionProps): ReactElement {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(announcement);
  }, [announcement]);

  return (
    <View role={Platform.OS === 'web' ? role : undefined} style={style}>
      {children}
    </View>
  );
}
