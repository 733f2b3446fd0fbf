import type { BottomSheetBackdropProps } from '@gorhom/bottom-sheet';
import { Pressable, StyleSheet } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
} from 'react-native-reanimated';
import { applyAlpha, fixedColors } from '../theme';

interface SheetBackdropProps extends BottomSheetBackdropProps {
  onPress(): void;
}

/** Unlike the library's backdrop, a press only reports itself, so the owner can keep the sheet open. */
export const SheetBackdrop = ({
  animatedIndex,
  onPress,
}: SheetBackdropProps) => {
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(animatedIndex.get(), [-1, 0], [0, 1], 'clamp'),
  }));
  return (
    <Animated.View style={[StyleSheet.absoluteFill, fadeStyle]}>
      <Pressable
        accessible={false}
        importantForAccessibility="no"
        tabIndex={-1}
        onPress={onPress}
        style={styles.scrim}
      />
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: applyAlpha(fixedColors.black, 0.65) },
});
