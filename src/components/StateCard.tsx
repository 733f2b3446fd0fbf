import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import { StyleSheet, View } from 'react-native';
import { spacing, useTheme } from '../theme';
import { Button } from './Button';
import { Card } from './Card';
import { Glow } from './Glow';
import { Icon, type IconComponent } from './Icon';
import { Rings } from './Rings';
import { Text } from './Text';
import type { Action } from './types';

interface StateCardProps {
  variant?: 'empty' | 'error';
  icon?: IconComponent;
  title: string;
  /** One sentence that says what to do next. */
  message?: string;
  action?: Action;
}

const RING_DIAMETERS = [68, 96];

export const StateCard = ({
  variant = 'empty',
  icon = CloudAlert,
  title,
  message,
  action,
}: StateCardProps) => {
  const { accent, colors } = useTheme();
  const isError = variant === 'error';
  const Container = isError ? Card : View;

  return (
    <Container role={isError ? 'alert' : undefined} style={styles.container}>
      <View style={styles.art}>
        <Glow color={accent.glow} strength={0.4} style={styles.glow} />
        <Rings
          diameters={RING_DIAMETERS}
          color={colors.accent}
          strength={0.22}
        />
        <Icon icon={icon} size={32} color="accent" />
      </View>
      <Text role="heading" variant="h3" align="center">
        {title}
      </Text>
      {message !== undefined && (
        <Text variant="bodySmall" color="text2" align="center">
          {message}
        </Text>
      )}
      {action && (
        <Button variant="glass" isCompact {...action} style={styles.action} />
      )}
    </Container>
  );
};

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: spacing.xs, padding: spacing.lg },
  art: {
    width: 96,
    height: 96,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.sm,
  },
  glow: { inset: -spacing.lg },
  action: { marginTop: spacing.gutter, paddingHorizontal: spacing.lg },
});
