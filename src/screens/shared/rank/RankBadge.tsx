import Shield from 'lucide-react-native/icons/shield';
import { Picture } from '../../../components/Picture';
import { useTier } from '../../../modules/rank/hooks';

interface RankBadgeProps {
  tier: number;
  size: number;
}

/** Decorative: the text beside it must name the tier. */
export const RankBadge = ({ tier, size }: RankBadgeProps) => (
  <Picture
    uri={useTier(tier).badgeUrl}
    placeholderIcon={Shield}
    style={{ width: size, height: size }}
  />
);
