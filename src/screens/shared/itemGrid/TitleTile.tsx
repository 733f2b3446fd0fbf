import Quote from 'lucide-react-native/icons/quote';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { radii, spacing } from '../../../theme';

/** A player title is only text: it has no picture. */
export const TitleTile = memo(({ name }: { name: string }) => {
  const { t } = useTranslation();
  return (
    <Card style={styles.tile}>
      <Icon icon={Quote} size={16} color="gold" fillOpacity={0.25} />
      <Text variant="label" align="center">
        {name || t('common.unknownItem')}
      </Text>
    </Card>
  );
});

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minHeight: 88,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    padding: spacing.sm,
    borderRadius: radii.tile,
  },
});
