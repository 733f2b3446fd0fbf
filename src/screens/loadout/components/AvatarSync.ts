import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useActiveAccount } from '../../../modules/accounts/hooks';
import { useCatalogueEdition } from '../../../modules/catalogue/hooks';
import { loadoutQuery } from '../../../modules/loadout/api';
import { updateAvatar } from '../../../modules/loadout/avatar';
import { getShopQueryOptions } from '../../../modules/shop/api';
import { useScope } from '../../../services/account/context';
import { ignoreError } from '../../../utils/promises';

/**
 * Keeps the account's avatar equal to its player card. It only observes the loadout, except that
 * an account without an avatar fetches it once, after the shop has arrived.
 */
export const AvatarSync = () => {
  const scope = useScope();
  const editionId = useCatalogueEdition()?.id;
  const lacksAvatar = useActiveAccount()?.avatarUrl === null;
  const { isSuccess: hasShopArrived } = useQuery({
    ...getShopQueryOptions(scope),
    enabled: false,
  });
  const shouldFetch = lacksAvatar && hasShopArrived;
  const { data: cardId } = useQuery({
    ...loadoutQuery.getFetchOptions(scope),
    enabled: false,
    select: entry => entry.value.cardId,
  });

  useEffect(() => {
    if (shouldFetch) {
      void scope.queryClient.prefetchQuery(loadoutQuery.getFetchOptions(scope));
    }
  }, [scope, shouldFetch]);

  useEffect(() => {
    if (cardId && editionId) {
      updateAvatar(scope, cardId).catch(ignoreError);
    }
  }, [scope, cardId, editionId]);

  return null;
};
