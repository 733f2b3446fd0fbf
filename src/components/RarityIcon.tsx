import Crown from 'lucide-react-native/icons/crown';
import Droplet from 'lucide-react-native/icons/droplet';
import Flame from 'lucide-react-native/icons/flame';
import Gem from 'lucide-react-native/icons/gem';
import Leaf from 'lucide-react-native/icons/leaf';
import Sparkle from 'lucide-react-native/icons/sparkle';
import type { Rarity } from '../config/rarities';
import { getRarityColors, useTheme } from '../theme';
import { Icon, type IconComponent } from './Icon';

const rarityIcons: Record<Rarity, IconComponent> = {
  select: Droplet,
  deluxe: Leaf,
  premium: Gem,
  exclusive: Flame,
  ultra: Crown,
};

export const getRarityIcon = (rarity: Rarity | null) =>
  rarity === null ? Sparkle : rarityIcons[rarity];

interface RarityIconProps {
  rarity: Rarity | null;
  size?: number;
}

export const RarityIcon = ({ rarity, size = 14 }: RarityIconProps) => {
  const { text } = getRarityColors(useTheme(), rarity);
  return (
    <Icon
      icon={getRarityIcon(rarity)}
      size={size}
      tint={text}
      fillOpacity={0.25}
    />
  );
};
