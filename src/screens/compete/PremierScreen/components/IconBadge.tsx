import { StyleSheet, View } from 'react-native';
import { GradientFill } from '../../../../components/GradientFill';
import { Icon, type IconComponent } from '../../../../components/Icon';
import type { Theme } from '../../../../theme';

interface IconBadgeProps {
  icon: IconComponent;
  accent: Theme['accent'];
}

export const IconBadge = ({ icon, accent }: IconBadgeProps) => (
  <View style={styles.badge}>
    <GradientFill direction="vertical" colors={[accent.to, accent.from]} />
    <Icon icon={icon} size={18} tint={accent.onAccent} fillOpacity={0.2} />
  </View>
);

const styles = StyleSheet.create({
  badge: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 12,
    overflow: 'hidden',
  },
});
