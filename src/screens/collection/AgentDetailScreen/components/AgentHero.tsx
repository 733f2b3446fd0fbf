import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Glow } from '../../../../components/Glow';
import { GradientFill } from '../../../../components/GradientFill';
import { OverArt } from '../../../../components/OverArt';
import { Picture } from '../../../../components/Picture';
import { Rings } from '../../../../components/Rings';
import { Tag } from '../../../../components/Tag';
import { Text } from '../../../../components/Text';
import { useIsAgentUnlocked } from '../../../../modules/agents/hooks';
import type { Agent } from '../../../../modules/catalogue/types';
import {
  applyAlpha,
  fixedColors,
  radii,
  spacing,
  useTheme,
} from '../../../../theme';

export const HERO_HEIGHT = 340;

const RING_DIAMETERS = [190, 260, 340];
// The scrim keeps the name legible on the portrait.
const SCRIM_COLORS = [applyAlpha(fixedColors.heroEnd, 0), fixedColors.heroEnd];
const SCRIM_LOCATIONS = [0.55, 0.88];

export const AgentHero = ({ agent }: { agent: Agent }) => {
  const { t } = useTranslation();
  const { accent, colors } = useTheme();
  const isUnlocked = useIsAgentUnlocked(agent);

  return (
    <OverArt>
      <View style={styles.hero}>
        <GradientFill
          direction="diagonal"
          colors={[accent.textOnLight, colors.heroEnd]}
        />
        <Glow color={accent.glow} strength={0.55} />
        <Rings diameters={RING_DIAMETERS} color={colors.white} strength={0.2} />
        <Picture
          uri={agent.portraitUrl}
          placeholderIcon={UserRound}
          style={styles.portrait}
        />
        <GradientFill
          direction="vertical"
          colors={SCRIM_COLORS}
          locations={SCRIM_LOCATIONS}
        />
        <View style={styles.caption}>
          <Text role="heading" aria-level={1} variant="display">
            {agent.name}
          </Text>
          {isUnlocked !== undefined && (
            <Tag
              variant="solid"
              icon={isUnlocked ? Check : Lock}
              color={isUnlocked ? 'win' : 'warning'}
              label={t(
                `collection.agents.${isUnlocked ? 'unlocked' : 'locked'}`,
              )}
            />
          )}
        </View>
      </View>
    </OverArt>
  );
};

const styles = StyleSheet.create({
  hero: {
    minHeight: HERO_HEIGHT,
    justifyContent: 'flex-end',
    borderRadius: radii.hero,
    backgroundColor: fixedColors.heroEnd,
    overflow: 'hidden',
  },
  portrait: { position: 'absolute', inset: 0, marginTop: spacing.sm },
  caption: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    paddingHorizontal: 20,
    paddingBottom: spacing.md,
  },
});
