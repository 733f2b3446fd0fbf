import { useNavigation } from '@react-navigation/native';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import MonitorPlay from 'lucide-react-native/icons/monitor-play';
import ShieldHalf from 'lucide-react-native/icons/shield-half';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MenuRow } from '../../../../components/MenuRow';
import { SectionHeader } from '../../../../components/SectionHeader';
import { usePremierTeam } from '../../../../modules/premier/hooks';
import { useScope } from '../../../../services/account/context';
import { styles } from '../styles';
import { useTodayMatchCount } from '../useTodayMatchCount';

/** The values come from stored data only, so that opening the tab sends no request for them. */
export const CompeteMenu = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { region } = useScope();
  const team = usePremierTeam({ enabled: false });
  const matchCount = useTodayMatchCount();

  return (
    <View style={styles.menu}>
      <SectionHeader title={t('settings.more.compete')} />
      <MenuRow
        icon={ListOrdered}
        label={t('rank.leaderboard.title')}
        value={t(`common.regions.${region}`)}
        onPress={() => navigation.navigate('Leaderboard')}
      />
      <MenuRow
        icon={ShieldHalf}
        label={t('compete.premier.title')}
        value={team.data?.name}
        onPress={() => navigation.navigate('Premier')}
      />
      <MenuRow
        icon={MonitorPlay}
        label={t('compete.esports.title')}
        value={
          matchCount > 0
            ? t('settings.more.matchesToday', { matchCount })
            : undefined
        }
        onPress={() => navigation.navigate('Esports')}
      />
    </View>
  );
};
