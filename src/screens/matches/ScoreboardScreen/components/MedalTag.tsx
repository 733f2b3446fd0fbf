import Award from 'lucide-react-native/icons/award';
import Spade from 'lucide-react-native/icons/spade';
import Target from 'lucide-react-native/icons/target';
import Trophy from 'lucide-react-native/icons/trophy';
import Zap from 'lucide-react-native/icons/zap';
import { useTranslation } from 'react-i18next';
import { Tag } from '../../../../components/Tag';
import type { Medal } from '../../../../modules/matches/types';

interface MedalTagProps {
  medal: Medal;
  allowFontScaling?: boolean;
}

export const MEDAL_ICONS = {
  mvp: Trophy,
  teamMvp: Award,
  ace: Spade,
  clutch: Zap,
  topFrag: Target,
};

export const MedalTag = ({ medal, allowFontScaling }: MedalTagProps) => {
  const { t } = useTranslation();
  return (
    <Tag
      label={t(`matches.medals.${medal}`)}
      icon={MEDAL_ICONS[medal]}
      variant={medal === 'mvp' ? 'solid' : 'soft'}
      color={medal === 'mvp' || medal === 'teamMvp' ? 'gold' : 'accent'}
      allowFontScaling={allowFontScaling}
    />
  );
};
