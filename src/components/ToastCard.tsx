import Info from 'lucide-react-native/icons/info';
import { View } from 'react-native';
import Animated, { FadeOut } from 'react-native-reanimated';
import { applyAlpha, createThemedStyles, radii, spacing } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { TextButton } from './TextButton';
import type { ToastContent } from './toast';

interface ToastCardProps extends ToastContent {
  onHide(): void;
}

const exitAnimation = FadeOut.duration(150);

export const ToastCard = ({
  message,
  detail,
  icon = Info,
  action,
  onHide,
}: ToastCardProps) => {
  const styles = useStyles();
  return (
    <Animated.View role="alert" exiting={exitAnimation} style={styles.toast}>
      <Icon icon={icon} color="accent" />
      <View style={styles.text}>
        <Text variant="label" color="white">
          {message}
        </Text>
        {detail !== undefined && (
          <Text variant="caption" color="text2">
            {detail}
          </Text>
        )}
      </View>
      {action && (
        <TextButton
          label={action.label}
          onPress={() => {
            onHide();
            action.onPress();
          }}
          style={styles.action}
        />
      )}
    </Animated.View>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  toast: {
    alignSelf: 'stretch',
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gutter,
    marginHorizontal: spacing.margin,
    paddingHorizontal: spacing.md,
    borderRadius: radii.tile,
    borderWidth: 1,
    borderColor: applyAlpha(colors.accent, 0.35),
    backgroundColor: colors.ink,
    boxShadow: `0 8px 24px ${applyAlpha(colors.black, 0.35)}`,
  },
  text: { flex: 1, gap: 2, paddingVertical: spacing.gutter },
  action: { maxWidth: '40%' },
}));
