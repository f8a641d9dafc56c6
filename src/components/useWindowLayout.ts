import { useWindowDimensions } from 'react-native';

const SHORT_WINDOW_HEIGHT = 600;
const MIN_TWO_PANE_WIDTH = 560;

interface WindowLayout {
  /** True for a small phone, and for any phone in landscape. */
  isShort: boolean;
  hasTwoPanes: boolean;
}

export function useWindowLayout(): WindowLayout {
  const { width, height } = useWindowDimensions();
  return {
    isShort: height < SHORT_WINDOW_HEIGHT,
    hasTwoPanes: width > height && width >= MIN_TWO_PANE_WIDTH,
  };
}
