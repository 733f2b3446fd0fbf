import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { ResourceView } from '../../../components/ResourceView';
import { Skeleton } from '../../../components/Skeleton';
import { SkeletonGrid } from '../../../components/SkeletonGrid';
import { combineResources } from '../../../hooks/resources';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { DEFAULT_CARD_ID } from '../../../modules/loadout/defaultItems';
import { useLoadout } from '../../../modules/loadout/hooks';
import { useOwnedIdentityItems } from '../../../modules/loadout/itemHooks';
import type { ScreenProps } from '../../../navigation/types';
import { PushedScreen } from '../../shared/PushedScreen';
import { BANNER_HEIGHT } from '../components/Banner';
import { useLoadoutActions } from '../hooks/useLoadoutActions';
import { CardPicker } from './components/CardPicker';

export const PlayerCardsScreen = ({
  navigation,
}: ScreenProps<'PlayerCards'>) => {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { applyChange } = useLoadoutActions();
  const loadout = useLoadout();
  const equippedId = loadout.data?.cardId ?? DEFAULT_CARD_ID;
  const cards = useOwnedIdentityItems('card', equippedId);
  const resource = combineResources({ loadout, cards });
  const [selectedId = equippedId, setSelectedId] = useState<string>();
  const isEquipped = selectedId === equippedId;

  const setBanner = () => {
    void applyChange({ cardId: selectedId }, t('loadout.saved'));
    navigation.goBack();
  };

  return (
    <PushedScreen
      title={t('loadout.cards.title')}
      footer={
        resource.data && (
          <Button
            variant={isEquipped ? 'glass' : 'primary'}
            icon={isEquipped ? Check : undefined}
            label={t(
              isEquipped ? 'loadout.cards.current' : 'loadout.cards.set',
            )}
            isDisabled={isEquipped || !isOnline}
            onPress={setBanner}
          />
        )
      }
    >
      <ResourceView
        resource={resource}
        skeleton={
          <>
            <Skeleton height={BANNER_HEIGHT} />
            <Skeleton height={44} />
            <SkeletonGrid rowCount={3} columnCount={3} height={160} />
          </>
        }
      >
        {data => (
          <CardPicker
            {...data}
            selectedId={selectedId}
            onSelect={setSelectedId}
          />
        )}
      </ResourceView>
    </PushedScreen>
  );
};
