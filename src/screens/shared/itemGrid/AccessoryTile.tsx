import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ItemTile } from '../../../components/ItemTile';
import { Picture } from '../../../components/Picture';
import { PreviewFrame } from '../../../components/PreviewFrame';
import { Sheet } from '../../../components/Sheet';
import type { AccessoryListing } from '../../../modules/collection/types';

/** A charm, a card or a spray, which opens onto its full picture and name. */
export const AccessoryTile = memo(
  ({ accessory }: { accessory: AccessoryListing }) => {
    const { t } = useTranslation();
    // Holds the id rather than a flag, so a recycled cell does not inherit the open sheet.
    const [previewedId, setPreviewedId] = useState<string | null>(null);
    const name = accessory.name || t('common.unknownItem');

    return (
      <>
        <ItemTile
          title={name}
          imageUri={accessory.imageUrl}
          onPress={() => setPreviewedId(accessory.id)}
        />
        <Sheet
          isOpen={previewedId === accessory.id}
          title={name}
          subtitle={t(`common.itemKinds.${accessory.kind}`)}
          onClose={() => setPreviewedId(null)}
        >
          <PreviewFrame>
            <Picture uri={accessory.previewUrl} style={styles.preview} />
          </PreviewFrame>
        </Sheet>
      </>
    );
  },
);

const styles = StyleSheet.create({
  preview: { flex: 1, height: 240 },
});
