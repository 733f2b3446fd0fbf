import type { Reply, ReplyEnvelope } from '../client/envelope';
import type { StandInState } from '../state/StandInState';
import type {
  CountedFilter,
  Fault,
  RecordedRequest,
  RequestFilter,
} from './types';

export const matchesFilter = (
  request: RecordedRequest,
  { urlIncludes = '', username, method }: RequestFilter,
) =>
  request.url.includes(urlIncludes) &&
  (!username || username === request.username) &&
  (!method || method.toUpperCase() === request.method);

/** Whether `filter` applies to `request`; a match decrements its `count`. */
const consumeFilter = (request: RecordedRequest, filter: CountedFilter) => {
  if (filter.count === 0 || !matchesFilter(request, filter)) {
    return false;
  }
  if (filter.count) {
    filter.count -= 1;
  }
  return true;
};

const createJsonReply = (status: number, body: unknown): Reply => ({
  status,
  headers: { 'content-type': 'application/json' },
  body: typeof body === 'string' ? body : JSON.stringify(body),
});

const createHtmlReply = (
  status: number,
  title: string,
  headers = {},
): Reply => ({
  status,
  headers: { 'content-type': 'text/html', ...headers },
  body: `<!DOCTYPE html><html><head><title>${title}</title></head><body><h1>${title}</h1></body></html>`,
});

const createFaultResult = ({
  kind,
  retryAfterSeconds,
}: Fault): ReplyEnvelope['result'] => {
  switch (kind) {
    case 'rateLimit':
      return createHtmlReply(
        429,
        'Too many requests',
        retryAfterSeconds === undefined
          ? {}
          : { 'retry-after': String(retryAfterSeconds) },
      );
    case 'serverError':
      return createJsonReply(500, {
        httpStatus: 500,
        errorCode: 'INTERNAL_UNHANDLED_SERVER_ERROR',
        message: 'Internal server error',
      });
    case 'maintenance':
      return createJsonReply(403, {
        httpStatus: 403,
        errorCode: 'SCHEDULED_DOWNTIME',
        message: 'Scheduled downtime',
      });
    case 'cloudflare':
      return createHtmlReply(403, 'Request blocked', {
        'x-frame-options': 'SAMEORIGIN',
      });
    case 'htmlBody':
      return createHtmlReply(200, 'Sign in to this Wi-Fi network');
    case 'emptyBody':
      return createJsonReply(200, '');
    case 'changedShape':
      return createJsonReply(200, {
        SchemaVersion: 4,
        Payload: { Entries: [] },
      });
    case 'timeout':
    case 'networkError':
      return kind;
  }
};

/** The result that a fault or an override puts in place of the normal reply, if any. */
export const takeStagedResult = (
  { fault, overrides }: StandInState,
  request: RecordedRequest,
) => {
  // Only the game hosts have maintenance.
  const isExempt =
    fault?.kind === 'maintenance' && !request.host.endsWith('.pvp.net');
  if (fault && !isExempt && consumeFilter(request, fault)) {
    return createFaultResult(fault);
  }
  const override = overrides.findLast(candidate =>
    consumeFilter(request, candidate),
  );
  return override && createJsonReply(override.status ?? 200, override.body);
};
