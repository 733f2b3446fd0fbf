import { useHasLargeText } from './useHasLargeText';
import { useIsNarrowScreen } from './useIsNarrowScreen';

/** True when a line holds few characters, so that a row should stack its parts. */
export const useHasShortLines = () => {
  const isNarrow = useIsNarrowScreen();
  const hasLargeText = useHasLargeText();
  return isNarrow || hasLargeText;
};
