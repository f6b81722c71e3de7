import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** The size of the view that is given the handler; zero until it has been laid out. */
export function useSize() {
  const [size, setSize] = useState({ width: 0, height: 0 });
  const onLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    // A browser reports a covered page as having no size.
    if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
  };
  return [size, onLayout] as const;
}
