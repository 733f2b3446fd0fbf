import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../../components/Text';
import type { Team } from '../../../../modules/lobby/teams';
import { spacing } from '../../../../theme';

interface TeamSectionProps extends PropsWithChildren {
  side: Team['side'];
  caption: string | null;
}

const COLORS_BY_SIDE = {
  allies: 'win',
  opponents: 'loss',
  everyone: 'text',
} as const;

export const TeamSection = ({ side, caption, children }: TeamSectionProps) => {
  const { t } = useTranslation();
  const title = t(`lobby.sides.${side}`);

  return (
    <View role="group" aria-label={title}>
      <View style={styles.header}>
        <Text role="heading" variant="title" color={COLORS_BY_SIDE[side]}>
          {title}
        </Text>
        <Text
          variant="caption"
          color="text2"
          align="right"
          style={styles.caption}
        >
          {caption}
        </Text>
      </View>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginBottom: 6,
    paddingHorizontal: spacing.xs,
  },
  caption: { flex: 1 },
});
