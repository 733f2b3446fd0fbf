import { useContext } from 'react';
import { View } from 'react-native';
import { createThemedStyles, radii, spacing } from '../theme';
import { Icon, type IconComponent } from './Icon';
import { IsInScrollViewContext } from './layoutContexts';
import { Text } from './Text';
import { TextButton } from './TextButton';
import type { Action } from './types';

interface NoticeProps {
  icon: IconComponent;
  message: string;
  action?: Action;
}

/** A warning pill above content that is still usable. */
export const Notice = ({ icon, message, action }: NoticeProps) => {
  const styles = useStyles();
  const isInScrollView = useContext(IsInScrollViewContext);
  return (
    <View
      role="status"
      aria-live="polite"
      // View flattening would move the text out of the live region.
      collapsable={false}
      style={[styles.notice, !isInScrollView && styles.margins]}
    >
      <Icon icon={icon} size={16} color="warning" />
      <Text variant="labelSmall" color="warning" style={styles.message}>
        {message}
      </Text>
      {action && (
        <TextButton
          label={action.label}
          isDisabled={action.isLoading}
          onPress={action.onPress}
          style={styles.action}
        />
      )}
    </View>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.warningFill,
  },
  margins: { marginHorizontal: spacing.margin, marginBottom: spacing.sm },
  message: { flexShrink: 1, paddingVertical: spacing.sm },
  action: { maxWidth: '50%', marginLeft: 'auto' },
}));
