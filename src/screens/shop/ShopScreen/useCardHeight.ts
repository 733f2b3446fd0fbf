import { useState } from 'react';
import { type LayoutChangeEvent, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing, useTheme } from '../../../theme';
import { OFFER_CARD_HEIGHT } from '../components/OfferFace';

const MIN_CARD_HEIGHT = 118;
const MIN_REGULAR_CARD_HEIGHT = 172;
const BUTTON_HEIGHT = 54;
/** The padding above the countdown, the three gaps, and a margin below the button. */
const TOTAL_SPACING = spacing.xs + 3 * spacing.gutter + spacing.xs;
/** The header and the tab bar; used only until the viewport is measured. */
const ESTIMATED_BARS_HEIGHT = 120;

export const isCompactCard = (cardHeight: number) =>
  cardHeight < MIN_REGULAR_CARD_HEIGHT;

/** The card height at which the countdown, two rows of cards and Reveal all fit the viewport. */
export const useCardHeight = () => {
  const { height, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const { label, display } = useTheme().typography;
  const [measuredHeight, setMeasuredHeight] = useState(0);

  const viewportHeight =
    measuredHeight ||
    height - insets.top - insets.bottom - ESTIMATED_BARS_HEIGHT;
  const countdownHeight =
    ((label.lineHeight ?? 0) + (display.lineHeight ?? 0)) * fontScale;
  const rowHeight = Math.floor(
    (viewportHeight - countdownHeight - BUTTON_HEIGHT - TOTAL_SPACING) / 2,
  );

  return {
    cardHeight: Math.min(
      Math.max(rowHeight, MIN_CARD_HEIGHT),
      OFFER_CARD_HEIGHT,
    ),
    measureViewport: ({ nativeEvent }: LayoutChangeEvent) =>
      setMeasuredHeight(nativeEvent.layout.height),
  };
};
