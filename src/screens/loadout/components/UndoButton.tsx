import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { TextButton } from '../../../components/TextButton';
import type { LoadoutChange } from '../../../modules/loadout/types';
import { useLoadoutActions } from '../hooks/useLoadoutActions';

export const UndoButton = ({ undoChange }: { undoChange: LoadoutChange }) => {
  const { t } = useTranslation();
  const { undoEdit } = useLoadoutActions();
  return (
    <TextButton
      label={t('common.undo')}
      aria-label={t('loadout.undoLastChange')}
      icon={Undo2}
      onPress={() => undoEdit(undoChange)}
    />
  );
};
