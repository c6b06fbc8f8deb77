import { useState } from 'react';
import type { ScrollViewProps } from 'react-native';

interface ScrollOverflow {
  isOverflowing: boolean;
  scrollViewProps: Pick<ScrollViewProps, 'onLayout' | 'onContentSizeChange' | 'tabIndex'>;
}

/** Makes a scroll view focusable while it overflows, so that content without a control scrolls by keyboard. */
export function useScrollOverflow(): ScrollOverflow {
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const isOverflowing = Math.floor(contentHeight) > Math.ceil(viewportHeight);

  return {
    isOverflowing,
    scrollViewProps: {
      onLayout: (event) => setViewportHeight(event.nativeEvent.layout.height),
      onContentSizeChange: (_width, height) => setContentHeight(height),
      tabIndex: isOverflowing ? 0 : undefined,
    },
  };
}
