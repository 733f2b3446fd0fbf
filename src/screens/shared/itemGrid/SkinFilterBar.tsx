import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { TextButton } from '../../../components/TextButton';
import { useFormatter } from '../../../i18n/format';
import {
  countActiveFilters,
  DEFAULT_SKIN_FILTERS,
} from '../../../modules/skins/filters';
import { spacing } from '../../../theme';
import { SkinFilterForm, type SkinFilterFormProps } from './SkinFilterForm';

interface SkinFilterBarProps extends SkinFilterFormProps {
  skinCount: number;
}

export const SkinFilterBar = ({
  skinCount,
  ...formProps
}: SkinFilterBarProps) => {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = () => setIsSheetOpen(false);
  const activeCount = countActiveFilters(formProps.filters);
  const skinCountText = t('skins.skinCount', {
    count: skinCount,
    total: formatNumber(skinCount),
  });

  return (
    <View style={styles.bar}>
      <Text variant="caption" color="text2" aria-live="polite">
        {skinCountText}
      </Text>
      <TextButton
        icon={SlidersHorizontal}
        label={
          activeCount > 0
            ? t('skins.filters.titleWithCount', { activeCount })
            : t('skins.filters.title')
        }
        onPress={() => setIsSheetOpen(true)}
        style={styles.openButton}
      />
      <Sheet
        isTall
        isOpen={isSheetOpen}
        title={t('skins.filters.title')}
        subtitle={skinCountText}
        onClose={closeSheet}
        footer={
          <View style={styles.actions}>
            <Button
              variant="glass"
              label={t('skins.filters.reset')}
              onPress={() => formProps.onChange(DEFAULT_SKIN_FILTERS)}
            />
            <Button
              label={t('common.done')}
              onPress={closeSheet}
              style={styles.doneButton}
            />
          </View>
        }
      >
        <SkinFilterForm {...formProps} />
      </Sheet>
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.gutter,
    marginVertical: -spacing.sm,
  },
  openButton: { flexShrink: 1 },
  actions: { flexDirection: 'row', gap: spacing.sm },
  doneButton: { flex: 1 },
});
