import { useWindowDimensions } from 'react-native';

const MIN_LARGE_FONT_SCALE = 1.25;

export const useHasLargeText = () =>
  useWindowDimensions().fontScale >= MIN_LARGE_FONT_SCALE;
