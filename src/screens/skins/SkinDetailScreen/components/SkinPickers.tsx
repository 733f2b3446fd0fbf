import type { Skin, SkinDetail } from '../../../../modules/catalogue/types';
import { pickLevel, pickVariant } from '../../../../modules/skins/pick';
import type { SkinPick } from '../../../../modules/skins/types';
import { LevelPicker } from './LevelPicker';
import { VariantPicker } from './VariantPicker';

interface SkinPickersProps {
  skin: Skin;
  detail: SkinDetail;
  lockedIds: readonly string[];
  pick: SkinPick;
  onChange(pick: SkinPick): void;
}

export const SkinPickers = ({
  skin,
  detail: { levels, variants },
  lockedIds,
  pick,
  onChange,
}: SkinPickersProps) => (
  <>
    {variants.length > 1 && (
      <VariantPicker
        variants={variants}
        lockedIds={lockedIds}
        selectedIndex={pick.variantIndex}
        onSelect={index => onChange(pickVariant(skin, index))}
      />
    )}
    {levels.length > 1 && (
      <LevelPicker
        levels={levels}
        lockedIds={lockedIds}
        selectedIndex={pick.levelIndex}
        onSelect={index => onChange(pickLevel(pick, index))}
      />
    )}
  </>
);
