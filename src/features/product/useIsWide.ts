import { useWindowDimensions } from 'react-native';

const MIN_WIDE_WIDTH = 380;

/** Whether a line has room for decoration, such as a monogram, beside a long price. */
export function useIsWide(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale >= MIN_WIDE_WIDTH;
}
