import { useHasLargeText } from './useHasLargeText';

/** The number of columns in a grid of small tiles. */
export const useTileColumnCount = () => (useHasLargeText() ? 2 : 3);
