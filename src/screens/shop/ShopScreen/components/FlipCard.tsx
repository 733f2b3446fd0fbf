import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { Glow } from '../../../../components/Glow';
import { useRevealAnimation } from '../useRevealAnimation';

interface FlipCardProps {
  isFaceUp: boolean;
  back: ReactNode;
  /** Not mounted while the card is face down. */
  face: ReactNode;
  bloomColor: string;
  minHeight: number;
  /** Called when the reveal starts; returns its delay in milliseconds. */
  reserveDelay(): number;
}

export const FlipCard = ({
  isFaceUp,
  back,
  face,
  bloomColor,
  minHeight,
  reserveDelay,
}: FlipCardProps) => {
  const { hasFlipped, cardStyle, faceStyle, backStyle, bloomStyle } =
    useRevealAnimation(isFaceUp, reserveDelay);
  const [wasMountedFaceDown] = useState(!isFaceUp);

  return (
    // Without a parent layer of its own, iOS draws half of a turning card behind its siblings.
    <View collapsable={false} style={[styles.fill, { minHeight }]}>
      <Animated.View style={[styles.fill, cardStyle]}>
        {isFaceUp && (
          <Animated.View style={[styles.fill, faceStyle]}>{face}</Animated.View>
        )}
        {!hasFlipped && (
          // It covers the face until the flip ends, so that a double tap opens nothing.
          <Animated.View
            aria-hidden={isFaceUp}
            style={[
              isFaceUp ? StyleSheet.absoluteFill : styles.fill,
              backStyle,
            ]}
          >
            {back}
          </Animated.View>
        )}
      </Animated.View>
      {isFaceUp && wasMountedFaceDown && (
        <Animated.View style={[styles.bloom, bloomStyle]}>
          <Glow color={bloomColor} strength={0.6} />
        </Animated.View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  bloom: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
