import { useContext, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import type { Rarity } from '../config/rarities';
import { createThemedStyles, mixColors, radii, spacing } from '../theme';
import { ItemArt } from './ItemArt';
import { IsInSheetContext } from './layoutContexts';
import { RarityIcon } from './RarityIcon';
import { SelectionMark } from './SelectionMark';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useRarityName } from './useRarityName';

interface ItemTileProps {
  title: string;
  subtitle?: string;
  imageUri: string | null;
  /** `weapon` tilts the art and left-aligns the text. */
  variant?: 'item' | 'weapon' | 'portrait';
  rarity?: Rarity | null;
  /** A row above the art. */
  header?: ReactNode;
  /** When defined, the tile is a radio button. */
  isSelected?: boolean;
  isDisabled?: boolean;
  onPress?(): void;
  /** The title, subtitle and rarity by default. */
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export const ItemTile = ({
  title,
  subtitle,
  imageUri,
  variant = 'item',
  rarity = null,
  header,
  isSelected,
  isDisabled,
  onPress,
  'aria-label': customLabel,
  style,
}: ItemTileProps) => {
  const styles = useStyles();
  const isInSheet = useContext(IsInSheetContext);
  const rarityName = useRarityName(rarity);
  const label =
    customLabel ??
    [title, subtitle, rarity && rarityName].filter(Boolean).join(', ');
  const align = variant === 'weapon' ? undefined : 'center';
  const tileStyle = [
    styles.tile,
    isInSheet && styles.raised,
    isSelected && styles.selected,
    style,
  ];

  const content = (
    <>
      {header && <View style={styles.header}>{header}</View>}
      <ItemArt
        uri={imageUri}
        rarity={rarity}
        isTilted={variant === 'weapon'}
        style={styles[`${variant}Art`]}
      />
      <Text variant="labelSmall" align={align} numberOfLines={3}>
        {title}
      </Text>
      <View style={styles.footer}>
        {subtitle !== undefined && (
          <Text
            variant="caption"
            color="text2"
            align={align}
            numberOfLines={1}
            style={styles.subtitle}
          >
            {subtitle}
          </Text>
        )}
        {variant === 'weapon' && rarity && <RarityIcon rarity={rarity} />}
      </View>
      {isSelected ? <SelectionMark /> : <View style={styles.outline} />}
    </>
  );

  return onPress ? (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      aria-label={label}
      isDisabled={isDisabled}
      onPress={onPress}
      style={tileStyle}
    >
      {content}
    </Touchable>
  ) : (
    <View accessible role="group" aria-label={label} style={tileStyle}>
      {content}
    </View>
  );
};

const useStyles = createThemedStyles(({ accent, colors }) => ({
  tile: {
    flexGrow: 1,
    padding: 10,
    borderRadius: radii.tile,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  raised: { backgroundColor: colors.raised },
  selected: { backgroundColor: mixColors(colors.surface, accent.from, 0.22) },
  outline: {
    position: 'absolute',
    inset: 0,
    borderRadius: radii.tile,
    borderWidth: 1,
    borderColor: colors.line,
    pointerEvents: 'none',
  },
  header: {
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginBottom: spacing.xs,
  },
  itemArt: { height: 80, marginBottom: spacing.sm },
  weaponArt: { height: 60, marginHorizontal: -spacing.xs, marginBottom: 2 },
  portraitArt: { height: 140, marginBottom: spacing.sm },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
    marginTop: 'auto',
    paddingTop: 2,
  },
  subtitle: { flex: 1 },
}));
