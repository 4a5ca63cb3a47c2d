import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT = 660;

/** True on a small phone or with large text, where a decorative picture would push controls out of view. */
export function useIsShortWindow(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < MIN_REGULAR_HEIGHT;
}
