import { queryOptions } from '@tanstack/react-query';
import pLimit from 'p-limit';
import type { Language } from '../../config/languages';
import { STALE_TIMES } from '../../config/staleTimes';
import { getRecoveryDelay } from '../../services/api/queryClient';
import type { Services } from '../../services/types';
import { getEditionStore } from '../../store/catalogue.store';
import { memoizeByOwner } from '../../utils/memoizeByOwner';
import { ignoreError } from '../../utils/promises';
import { MINUTE_MS } from '../../utils/time';
import { getLanguage } from '../settings/language';
import { downloadEdition } from './download';
import type { Edition } from './types';

const RECHECK_INTERVAL_MS = 5 * MINUTE_MS;
const FAILED_UPDATE_RETRY_MS = MINUTE_MS;

const getUpdateState = memoizeByOwner((_services: Services) => ({
  runExclusively: pLimit(1),
  lastRecheckAt: -Infinity,
}));

const updateEdition = (services: Services) =>
  getUpdateState(services).runExclusively(async (): Promise<Edition> => {
    const manifestId = await services.gameVersion.refresh();
    // Read inside the lock, so that quick language changes download only the last choice.
    const language = getLanguage(services);
    const edition = { id: `${manifestId}.${language}`, language };
    const storedEdition = await getEditionStore(services).load();
    if (storedEdition?.id !== edition.id) {
      await downloadEdition(services, edition);
    }
    return edition;
  });

export const getUpdateQueryOptions = (services: Services, language: Language) =>
  queryOptions({
    queryKey: ['catalogueUpdate', language],
    queryFn: () => updateEdition(services),
    staleTime: STALE_TIMES.long,
    // Returning to an earlier language must run the update again.
    gcTime: 0,
    // While an older edition serves, no screen offers a retry.
    refetchInterval: ({ state }) =>
      state.error !== null &&
      (getRecoveryDelay(state) || FAILED_UPDATE_RETRY_MS),
  });

/** Checks the version, downloads a new edition if there is one, and resolves to the current edition. */
export const updateCatalogue = (services: Services) =>
  services.queryClient.fetchQuery({
    ...getUpdateQueryOptions(services, getLanguage(services)),
    staleTime: 0,
  });

/** Throttled, and safe to call during a render. */
export const scheduleCatalogueRecheck = (services: Services) => {
  const state = getUpdateState(services);
  if (Date.now() - state.lastRecheckAt >= RECHECK_INTERVAL_MS) {
    state.lastRecheckAt = Date.now();
    Promise.resolve(services).then(updateCatalogue).catch(ignoreError);
  }
};
