import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChipRow } from '../../../components/ChipRow';
import { IconButton } from '../../../components/IconButton';
import { SearchField } from '../../../components/SearchField';
import { REGIONS } from '../../../config/regions';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { useActiveAccount } from '../../../modules/accounts/hooks';
import { useScope } from '../../../services/account/context';
import { PushedScreen } from '../../shared/PushedScreen';
import { Standings } from './components/Standings';
import { styles } from './styles';

const SEARCH_DELAY_MS = 400;
const MAX_SEARCH_LENGTH = 40;

export const LeaderboardScreen = () => {
  const { t } = useTranslation();
  const account = useActiveAccount();
  const ownRegion = useScope().region;
  const [region, setRegion] = useState(ownRegion);
  const [typedText, setTypedText] = useState('');
  const searchText = useDebouncedValue(typedText, SEARCH_DELAY_MS);
  const regions = [ownRegion, ...REGIONS.filter(other => other !== ownRegion)];

  return (
    <PushedScreen
      title={t('rank.leaderboard.title')}
      actions={
        account && (
          <IconButton
            icon={LocateFixed}
            label={t('rank.leaderboard.findMe')}
            onPress={() => setTypedText(`${account.gameName}#${account.tag}`)}
          />
        )
      }
    >
      <View style={styles.filters}>
        <SearchField
          label={t('rank.leaderboard.search')}
          value={typedText}
          maxLength={MAX_SEARCH_LENGTH}
          onChangeText={setTypedText}
        />
        <ChipRow
          label={t('rank.leaderboard.region')}
          options={regions.map(value => ({
            value,
            label: t(`common.regions.${value}`),
          }))}
          value={region}
          onChange={setRegion}
        />
      </View>
      <Standings
        key={`${region}/${searchText}`}
        region={region}
        searchText={searchText}
        onRegionChange={setRegion}
      />
    </PushedScreen>
  );
};
