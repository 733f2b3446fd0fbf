import { useTranslation } from 'react-i18next';
import { SectionHeader } from '../../../../components/SectionHeader';
import { useIsOnline } from '../../../../hooks/useIsOnline';
import { useUndoChange } from '../../../../modules/loadout/hooks';
import type { Loadout } from '../../../../modules/loadout/types';
import { UndoButton } from '../../components/UndoButton';
import { styles } from '../styles';

export const WeaponsHeader = ({ loadout }: { loadout: Loadout }) => {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const undoChange = useUndoChange(loadout);
  const hint = t(isOnline ? 'loadout.weaponsHint' : 'loadout.offlineHint');

  return (
    <SectionHeader
      title={t('loadout.weapons')}
      caption={undoChange ? undefined : hint}
      trailing={undoChange && <UndoButton undoChange={undoChange} />}
      style={styles.weaponsHeader}
    />
  );
};
