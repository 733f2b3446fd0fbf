import { StyleSheet, View } from 'react-native';
import type { Rarity } from '../config/rarities';
import { getRarityColors, useTheme } from '../theme';
import { getRarityIcon, RarityIcon } from './RarityIcon';
import { Tag } from './Tag';
import { Text } from './Text';
import { useRarityName } from './useRarityName';

interface RarityTagProps {
  rarity: Rarity | null;
  /** `plain` has no background. */
  variant?: 'soft' | 'plain';
}

export const RarityTag = ({ rarity, variant = 'soft' }: RarityTagProps) => {
  const name = useRarityName(rarity);
  const { text } = getRarityColors(useTheme(), rarity);

  if (variant === 'soft') {
    return <Tag label={name} icon={getRarityIcon(rarity)} tint={text} />;
  }
  return (
    <View style={styles.row}>
      <RarityIcon rarity={rarity} size={16} />
      <Text
        variant="labelSmall"
        tint={text}
        numberOfLines={1}
        style={styles.name}
      >
        {name}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 5 },
  name: { flexShrink: 1 },
});
