import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ProgressRing } from '../../../../components/ProgressRing';
import { RowGroup } from '../../../../components/RowGroup';
import { SectionHeader } from '../../../../components/SectionHeader';
import { Text } from '../../../../components/Text';
import { useFormatter } from '../../../../i18n/format';
import { useDaysLeft } from '../../../../modules/pass/hooks';
import { listPaceGoals } from '../../../../modules/pass/pace';
import type { BattlePass } from '../../../../modules/pass/types';
import { passStyles } from '../styles';

export const PaceSection = ({ pass }: { pass: BattlePass }) => {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const daysLeft = useDaysLeft(pass);

  if (daysLeft === null) {
    return null;
  }

  return (
    <View style={passStyles.section}>
      <SectionHeader
        title={t('pass.pace.title')}
        caption={t('pass.daysLeft', { count: daysLeft })}
      />
      <RowGroup>
        {listPaceGoals(pass.chapters, daysLeft).map(goal => {
          const name = goal.includesEpilogue
            ? t('pass.pace.withEpilogue')
            : t('common.level', { level: goal.level });
          return (
            <View
              key={goal.level}
              style={[passStyles.groupRow, passStyles.splitRow]}
            >
              <ProgressRing label={name} progress={goal.progress} size={64}>
                <Text variant="title" maxFontSizeMultiplier={1.25}>
                  {goal.level}
                </Text>
              </ProgressRing>
              <View style={passStyles.fill}>
                <Text variant="h3">
                  {t('pass.pace.dailyXp', { xp: formatNumber(goal.dailyXp) })}
                </Text>
                <Text variant="caption" color="text2">
                  {name} ·{' '}
                  {t('pass.xpToGo', { xp: formatNumber(goal.remainingXp) })}
                </Text>
              </View>
            </View>
          );
        })}
      </RowGroup>
    </View>
  );
};
