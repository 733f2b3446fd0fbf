import { z } from 'zod';
import { STALE_TIMES } from '../../config/staleTimes';
import { defineStoredQuery } from '../../services/account/storedQuery';
import type { AccountScope } from '../../services/account/types';
import { endpoints } from '../../services/api/endpoints';
import { equipmentSchema } from '../../store/presets.store';
import { MINUTE_MS } from '../../utils/time';
import {
  type LoadoutDocument,
  loadoutDocumentSchema,
  patchRawLoadout,
} from './schema';
import type { Loadout, LoadoutChange } from './types';

/** Reads lag a write by seconds. After this long, a lower version means that the counter was reset. */
const MAX_READ_LAG_MS = MINUTE_MS;

const latestResponses = new WeakMap<
  AccountScope,
  { document: LoadoutDocument; receivedAt: number }
>();

const recordResponse = (scope: AccountScope, document: LoadoutDocument) => {
  latestResponses.set(scope, { document, receivedAt: Date.now() });
  return document;
};

/** Resolves to the latest response instead when the read lags behind it. */
export const fetchLoadoutDocument = async (scope: AccountScope) => {
  const document = await scope.request(
    endpoints.loadout.read(scope.region, scope.accountId),
    loadoutDocumentSchema,
  );
  const latest = latestResponses.get(scope);
  const isLagging =
    latest &&
    document.loadout.version < latest.document.loadout.version &&
    Date.now() - latest.receivedAt < MAX_READ_LAG_MS;
  return isLagging ? latest.document : recordResponse(scope, document);
};

export const putLoadoutDocument = async (
  scope: AccountScope,
  { raw }: LoadoutDocument,
  change: LoadoutChange,
) => {
  const body = patchRawLoadout(raw, change);
  const document = await scope.request(
    endpoints.loadout.write(scope.region, scope.accountId, body),
    loadoutDocumentSchema,
  );
  return recordResponse(scope, document);
};

export const loadoutQuery = defineStoredQuery<Loadout>({
  key: ['loadout'],
  version: 1,
  schema: equipmentSchema.extend({
    version: z.number(),
    reservedInstanceIds: z.array(z.string()),
  }),
  staleTime: STALE_TIMES.short,
  fetchValue: async scope => (await fetchLoadoutDocument(scope)).loadout,
});
