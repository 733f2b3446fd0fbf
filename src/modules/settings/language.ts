import type { Language } from '../../config/languages';
import { matchLanguage } from '../../i18n/matchLanguage';
import type { Services } from '../../services/types';
import { getSettingsStore } from '../../store/settings.store';
import { memoizeByOwner } from '../../utils/memoizeByOwner';

/** A synchronous native call, so it is made once per launch. */
const getLocaleTags = memoizeByOwner((services: Services) =>
  services.device.getLocaleTags(),
);

/** The player's choice, or the device's language until there is one. */
export const getLanguage = (services: Services): Language =>
  getSettingsStore(services).getState().value?.language ??
  matchLanguage(getLocaleTags(services));
