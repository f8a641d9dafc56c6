import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

export interface Size {
  width: number;
  height: number;
}

interface MeasuredSize {
  /** Null until the first layout. */
  size: Size | null;
  onLayout: (event: LayoutChangeEvent) => void;
}

export function useMeasuredSize(): MeasuredSize {
  const [size, setSize] = useState<Size | null>(null);
  return {
    size,
    onLayout: ({ nativeEvent: { layout } }) => {
      // A screen that is covered in the stack can report an empty layout.
      if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
    },
  };
}
