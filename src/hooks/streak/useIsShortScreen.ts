import { useWindowDimensions } from 'react-native';

/** Below this, six calendar rows of square cells do not fit under the full-size count. */
const MIN_TALL_HEIGHT = 740;

export function useIsShortScreen(): boolean {
  return useWindowDimensions().height < MIN_TALL_HEIGHT;
}
