import MaskedView from '@react-native-masked-view/masked-view';
import { StyleSheet, Text, View } from 'react-native';
import type { GradientTextProps } from '../device/types';
import { Gradient } from './Gradient';

/** Must not be nested in a `Text`: `MaskedView` crashes there on iOS. */
export const GradientText = ({ colors, ...textProps }: GradientTextProps) => (
  // Screen readers skip both the mask and the transparent text.
  <View
    accessible
    accessibilityRole="text"
    accessibilityLabel={textProps.children}
  >
    <MaskedView maskElement={<Text {...textProps} />}>
      <Gradient colors={colors} direction="horizontal">
        <Text {...textProps} style={[textProps.style, styles.sizingText]} />
      </Gradient>
    </MaskedView>
  </View>
);

const styles = StyleSheet.create({
  sizingText: { opacity: 0 },
});
