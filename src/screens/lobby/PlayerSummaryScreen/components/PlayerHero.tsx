import EyeOff from 'lucide-react-native/icons/eye-off';
import { Avatar } from '../../../../components/Avatar';
import { HeroCard } from '../../../../components/HeroCard';
import { Icon } from '../../../../components/Icon';
import { Text } from '../../../../components/Text';
import { useIsNarrowScreen } from '../../../../components/useIsNarrowScreen';
import type { NamedPlayer } from '../../../../modules/lobby/types';
import { usePlayerLabels } from '../../hooks/usePlayerLabels';

export const PlayerHero = ({ player }: { player: NamedPlayer }) => {
  const { agent, title, subtitle } = usePlayerLabels(player);
  const isNarrow = useIsNarrowScreen();

  return (
    <HeroCard
      art={
        <Avatar
          uri={agent?.imageUrl ?? null}
          size={isNarrow ? 80 : 100}
          hasRing
        />
      }
    >
      {player.isHidden && <Icon icon={EyeOff} />}
      <Text
        role="heading"
        variant={isNarrow ? 'h3' : 'h2'}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {title}
      </Text>
      {player.name && <Text variant="bodySmall">#{player.name.tag}</Text>}
      <Text variant="label">{subtitle}</Text>
    </HeroCard>
  );
};
