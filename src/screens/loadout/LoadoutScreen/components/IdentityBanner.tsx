import { useNavigation } from '@react-navigation/native';
import ImageIcon from 'lucide-react-native/icons/image';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../../components/Button';
import { IconButton } from '../../../../components/IconButton';
import { Sheet } from '../../../../components/Sheet';
import type { Loadout } from '../../../../modules/loadout/types';
import { Banner } from '../../components/Banner';
import { useLoadoutActions } from '../../hooks/useLoadoutActions';
import { TitlePicker } from './TitlePicker';

export const IdentityBanner = ({
  cardId,
  titleId,
}: Pick<Loadout, 'cardId' | 'titleId'>) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { applyChange } = useLoadoutActions();
  const [isTitlePickerOpen, setIsTitlePickerOpen] = useState(false);

  const selectTitle = (selectedId: string) => {
    setIsTitlePickerOpen(false);
    if (selectedId !== titleId) {
      void applyChange({ titleId: selectedId }, t('loadout.saved'));
    }
  };

  return (
    <>
      <Banner cardId={cardId} titleId={titleId}>
        <Button
          variant="glass"
          isCompact
          icon={ImageIcon}
          label={t('loadout.cards.title')}
          onPress={() => navigation.navigate('PlayerCards')}
        />
        <IconButton
          icon={PencilLine}
          label={t('loadout.titles.change')}
          onPress={() => setIsTitlePickerOpen(true)}
        />
      </Banner>
      <Sheet
        isOpen={isTitlePickerOpen}
        isTall
        title={t('loadout.titles.title')}
        onClose={() => setIsTitlePickerOpen(false)}
      >
        <TitlePicker equippedId={titleId} onSelect={selectTitle} />
      </Sheet>
    </>
  );
};
