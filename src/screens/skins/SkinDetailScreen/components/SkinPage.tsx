import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Glow } from '../../../../components/Glow';
import { ResourceNotice } from '../../../../components/ResourceNotice';
import { ResourceView } from '../../../../components/ResourceView';
import { ScrollContent } from '../../../../components/ScrollContent';
import { useInventory } from '../../../../modules/inventory/hooks';
import { useSkinDetail } from '../../../../modules/skins/hooks';
import { listLockedIds } from '../../../../modules/skins/ownership';
import { getInitialPick, resolvePick } from '../../../../modules/skins/pick';
import type { SkinListing, SkinPick } from '../../../../modules/skins/types';
import { getRarityColors, spacing, useTheme } from '../../../../theme';
import { EquipButton } from '../../../loadout/components/EquipButton';
import { PushedScreen } from '../../../shared/PushedScreen';
import { SkinActions } from './SkinActions';
import { SkinArt } from './SkinArt';
import { PickersSkeleton } from './SkinPageSkeleton';
import { SkinPickers } from './SkinPickers';
import { SkinSummary } from './SkinSummary';

export const SkinPage = ({ skin }: { skin: SkinListing }) => {
  const theme = useTheme();
  const inventory = useInventory();
  const detail = useSkinDetail(skin);
  const lockedIds =
    skin.isOwned && detail.data && inventory.data
      ? listLockedIds(detail.data, inventory.data)
      : [];
  const [chosenPick, setChosenPick] = useState<SkinPick>();
  const pick = chosenPick ?? getInitialPick(skin, lockedIds);
  const picked = detail.data && resolvePick(detail.data, pick);

  return (
    <PushedScreen
      background={
        <Glow
          color={getRarityColors(theme, skin.rarity).glow}
          strength={theme.isDark ? 0.34 : 0.2}
          style={styles.glow}
        />
      }
      actions={
        picked?.level &&
        picked.variant && (
          <EquipButton
            skinId={skin.id}
            levelId={picked.level.id}
            variantId={picked.variant.id}
          />
        )
      }
      footer={<SkinActions skin={skin} detail={detail.data} pick={pick} />}
    >
      <ResourceNotice resource={inventory} />
      <ScrollContent gap={spacing.md} contentContainerStyle={styles.content}>
        <SkinArt
          imageUri={picked?.imageUrl ?? skin.imageUrl}
          rarity={skin.rarity}
        />
        <SkinSummary skin={skin} lockedCount={lockedIds.length} />
        <ResourceView resource={detail} skeleton={<PickersSkeleton />}>
          {data => (
            <SkinPickers
              skin={skin}
              detail={data}
              lockedIds={lockedIds}
              pick={pick}
              onChange={setChosenPick}
            />
          )}
        </ResourceView>
      </ScrollContent>
    </PushedScreen>
  );
};

const styles = StyleSheet.create({
  glow: { top: -220, left: '-50%', right: '-50%', height: 900 },
  content: { flexGrow: 1 },
});
