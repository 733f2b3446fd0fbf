import pLimit from 'p-limit';
import type { Services } from '../../services/types';
import { getWidgetJsonStore } from '../../store/widget.store';
import { memoizeByOwner } from '../../utils/memoizeByOwner';
import { getActiveScope } from '../accounts/registry';
import { getLanguage } from '../settings/language';
import { loadActiveSnapshot } from '../shop/activeShop';
import { createWidgetRecord } from './record';

const getSyncQueue = memoizeByOwner((_services: Services) => pLimit(1));

const loadWidgetRecord = async (services: Services) => {
  const accountId = getActiveScope(services)?.accountId ?? null;
  const snapshot = await loadActiveSnapshot(services);
  return createWidgetRecord({
    language: getLanguage(services),
    accountId,
    offers: snapshot?.offers ?? [],
    resetAt: snapshot && services.clock.toDeviceTime(snapshot.nextResetAt),
  });
};

/** Writes the record only when it has changed, because iOS limits a widget's redraws per day. */
export const syncWidget = (services: Services) =>
  getSyncQueue(services)(async () => {
    const store = getWidgetJsonStore(services);
    const json = JSON.stringify(await loadWidgetRecord(services));
    if (json !== (await store.load())) {
      // After an interruption, the next call must not trust the previous copy.
      await store.update(() => null);
      await services.device.writeWidgetRecord(json);
      await store.update(() => json);
    }
  });
