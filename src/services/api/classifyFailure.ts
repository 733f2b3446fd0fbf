import { AxiosError, isAxiosError, isCancel } from 'axios';
import { z } from 'zod';
import type { FailureKind } from '../failure';

/** Game hosts send `errorCode`; the sign-in host sends `error`. */
const errorBodySchema = z.object({
  errorCode: z.string().optional().catch(undefined),
  error: z.string().optional().catch(undefined),
});

export const readErrorCode = (body: unknown) => {
  const { data } = errorBodySchema.safeParse(body);
  return data?.errorCode ?? data?.error;
};

/** Returns null for a usable response. `body` is undefined when the response is not JSON. */
export const classifyResponse = (
  status: number,
  body: unknown,
): FailureKind | null => {
  const errorCode = readErrorCode(body);
  const isFirewallPage = status === 403 && body === undefined;

  if (status === 429 || errorCode === 'rate_limited' || isFirewallPage) {
    return 'busy';
  }
  if (errorCode === 'SCHEDULED_DOWNTIME') {
    return 'maintenance';
  }
  if (status >= 500) {
    return 'server';
  }
  if (status === 404) {
    return 'notFound';
  }
  if (status === 409 || status === 412) {
    return 'conflict';
  }
  if (status >= 300) {
    return 'rejected';
  }
  return body === undefined ? 'unreadable' : null;
};

export const classifyTransportError = (error: unknown): FailureKind => {
  const code = isAxiosError(error) ? error.code : undefined;
  if (code === AxiosError.ECONNABORTED || code === AxiosError.ETIMEDOUT) {
    return 'timeout';
  }
  return isCancel(error) ? 'aborted' : 'offline';
};
