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

const isTimeout = ({ code, request }: AxiosError) =>
  code === AxiosError.ECONNABORTED ||
  code === AxiosError.ETIMEDOUT ||
  // Android reports OkHttp's call timeout as a network error, with its message as the response.
  request?.responseText === 'timeout';

export const classifyTransportError = (error: unknown): FailureKind => {
  if (isAxiosError(error) && isTimeout(error)) {
    return 'timeout';
  }
  return isCancel(error) ? 'aborted' : 'offline';
};
