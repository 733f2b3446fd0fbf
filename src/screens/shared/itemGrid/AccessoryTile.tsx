import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ItemTile } from '../../../components/ItemTile';
import type { AccessoryListing } from '../../../modules/collection/types';

export const AccessoryTile = memo(
  ({ accessory }: { accessory: AccessoryListing }) => {
    const { t } = useTranslation();
    return (
      <ItemTile
        title={accessory.name || t('common.unknownItem')}
        imageUri={accessory.imageUrl}
      />
    );
  },
);
