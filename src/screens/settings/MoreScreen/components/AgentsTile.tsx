import { useNavigation } from '@react-navigation/native';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GradientFill } from '../../../../components/GradientFill';
import { Picture } from '../../../../components/Picture';
import type { Resource } from '../../../../hooks/types';
import type { RosterAgent } from '../../../../modules/agents/types';
import { accents, applyAlpha, useTheme } from '../../../../theme';
import { BrowseTile } from './BrowseTile';

/** In drawing order. */
const BUST_POSITIONS = ['left', 'right', 'center'] as const;
const FADE_LOCATIONS = [0.8, 1];

export const AgentsTile = ({
  agents: { data, failure },
}: {
  agents: Resource<RosterAgent[]>;
}) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const unlockedAgents = data?.filter(agent => agent.isUnlocked) ?? [];

  return (
    <BrowseTile
      title={t('collection.agents.title')}
      caption={
        data &&
        t('settings.more.unlockedAgents', {
          unlocked: unlockedAgents.length,
          total: data.length,
        })
      }
      hasFailed={failure !== null}
      placeholderIcon={Users}
      glowColor={accents.blue.glow}
      onPress={() => navigation.navigate('Agents')}
    >
      {unlockedAgents.length > 0 && (
        <>
          {BUST_POSITIONS.map((position, index) => (
            <Picture
              key={position}
              uri={unlockedAgents[index]?.imageUrl ?? null}
              placeholderIcon={null}
              style={[styles.bust, styles[position]]}
            />
          ))}
          <GradientFill
            direction="vertical"
            locations={FADE_LOCATIONS}
            colors={[applyAlpha(colors.surface, 0), colors.surface]}
          />
        </>
      )}
    </BrowseTile>
  );
};

const styles = StyleSheet.create({
  bust: {
    position: 'absolute',
    bottom: 0,
    width: '50%',
    maxHeight: '80%',
    aspectRatio: 1,
  },
  left: { left: 0 },
  right: { right: 0 },
  center: { width: '64%', maxHeight: '100%' },
});
