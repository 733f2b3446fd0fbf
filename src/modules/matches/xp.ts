import type { AccountScope } from '../../services/account/types';
import { endpoints } from '../../services/api/endpoints';
import { ignoreNotFound } from '../../services/failure';
import { HOUR_MS } from '../../utils/time';
import { loadCatalogueTable } from '../catalogue/tables';
import { getArchiveStore } from './archiveStore';
import { getMonthKey, mergeBucket } from './buckets';
import { xpResponseSchema } from './schema/xp';
import type { MatchSummary } from './types';

/** A match that started more recently may have only just ended, and its XP may still be granted. */
const XP_GRANT_PERIOD_MS = 3 * HOUR_MS;

/** The gain of the act's pass includes bonuses that the listed grants omit. */
const fetchMatchXp = async (scope: AccountScope, summary: MatchSummary) => {
  const response = await scope
    .request(
      endpoints.progress.matchXp(scope.region, scope.accountId, summary.id),
      xpResponseSchema,
    )
    .catch(ignoreNotFound);
  if (!response) {
    return null;
  }
  const passes = await loadCatalogueTable(scope.services, 'passes');
  const passId = passes.rows.find(pass => pass.actId === summary.actId)?.id;
  const passGain = response.contractGains.find(
    gain => gain.contractId === passId && gain.xp > 0,
  );
  return passGain?.xp ?? response.grantedXp;
};

/** Resolves to null when the publisher has no XP record of the match. */
export const archiveMatchXp = async (
  scope: AccountScope,
  summary: MatchSummary,
) => {
  const xp = await fetchMatchXp(scope, summary);
  const ageMs = scope.services.clock.getTime() - summary.startedAt;
  if (xp !== null || ageMs > XP_GRANT_PERIOD_MS) {
    await getArchiveStore(scope).updateBucket(getMonthKey(summary), bucket =>
      mergeBucket(bucket, { xpByMatchId: { [summary.id]: xp } }),
    );
  }
  return xp;
};
