import { useTranslation } from 'react-i18next';
import { useCatalogueTable } from '../../../modules/catalogue/hooks';
import type { NamedPlayer } from '../../../modules/lobby/types';
import { joinDetails } from '../../shared/matches/useMatchLabels';

/** A name that is not loaded yet shows as the agent's, so that it is not mistaken for a hidden one. */
export const usePlayerLabels = (player: NamedPlayer) => {
  const { t } = useTranslation();
  const agent = useCatalogueTable('agents').data?.findRow(player.agentId);
  const title = player.isHidden
    ? t('common.hidden')
    : (player.name?.gameName ?? agent?.name ?? t('common.player'));
  const subtitle = joinDetails(
    agent?.name !== title && agent?.name,
    !player.isLockedIn && t('lobby.picking'),
    player.level !== null && t('common.level', { level: player.level }),
  );

  return { agent, title, subtitle };
};
