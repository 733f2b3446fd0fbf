import { StyleSheet, View } from 'react-native';
import { applyAlpha, fixedColors, radii, useTheme } from '../theme';
import { GradientFill } from './GradientFill';

const SHEEN_LOCATIONS = [0, 0.26, 0.76, 1];

/** The accent gradient with its sheen and rim, as a pill that fills its parent. */
export const AccentFill = () => {
  const { accent, colors } = useTheme();
  return (
    <View style={styles.layer}>
      <GradientFill direction="horizontal" colors={[accent.from, accent.to]} />
      <GradientFill
        direction="vertical"
        locations={SHEEN_LOCATIONS}
        colors={[
          applyAlpha(colors.white, 0.32),
          applyAlpha(colors.white, 0),
          applyAlpha(accent.glow, 0),
          applyAlpha(accent.glow, 0.44),
        ]}
      />
      <View style={[styles.layer, styles.rim]} />
    </View>
  );
};

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    inset: 0,
    borderRadius: radii.pill,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  rim: { borderWidth: 1, borderColor: applyAlpha(fixedColors.white, 0.22) },
});
