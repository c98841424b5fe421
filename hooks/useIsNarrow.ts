import { useWindowDimensions } from 'react-native';

const NARROW_WIDTH = 360;

/** True on a small phone and with large text, where decoration has to give way to words. */
export function useIsNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < NARROW_WIDTH;
}
