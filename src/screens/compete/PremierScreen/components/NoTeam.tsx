import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Shield from 'lucide-react-native/icons/shield';
import Trophy from 'lucide-react-native/icons/trophy';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RowGroup } from '../../../../components/RowGroup';
import { StateCard } from '../../../../components/StateCard';
import { Text } from '../../../../components/Text';
import { usePendingTask } from '../../../../components/usePendingTask';
import { useTheme } from '../../../../theme';
import { premierStyles } from '../styles';
import { IconBadge } from './IconBadge';

const STEPS = [
  { name: 'join', icon: UsersRound },
  { name: 'enroll', icon: CalendarCheck },
  { name: 'play', icon: Trophy },
] as const;

export const NoTeam = ({ onReload }: { onReload(): Promise<unknown> }) => {
  const { t } = useTranslation();
  const { accent } = useTheme();
  const [isLoading, reload] = usePendingTask(onReload);

  return (
    <>
      <StateCard
        icon={Shield}
        title={t('compete.premier.noTeam.title')}
        message={t('compete.premier.noTeam.message')}
        action={{ label: t('common.checkAgain'), isLoading, onPress: reload }}
      />
      <RowGroup>
        {STEPS.map(({ name, icon }) => (
          <View key={name} style={premierStyles.row}>
            <IconBadge icon={icon} accent={accent} />
            <Text variant="bodySmall" style={premierStyles.fill}>
              {t(`compete.premier.steps.${name}`)}
            </Text>
          </View>
        ))}
      </RowGroup>
    </>
  );
};
