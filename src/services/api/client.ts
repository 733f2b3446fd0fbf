import { onlineManager } from '@tanstack/react-query';
import axios, { type AxiosAdapter } from 'axios';
import { parseJson } from '../../utils/json';
import { MINUTE_MS, SECOND_MS, waitForDelay } from '../../utils/time';
import { Failure } from '../failure';
import {
  classifyResponse,
  classifyTransportError,
  readErrorCode,
} from './classifyFailure';
import { createHostGate, type HostGate } from './hostGate';
import { createTokenBucket } from './tokenBucket';
import type { ApiClient, ApiResponse, Endpoint, RequestOptions } from './types';

const DEFAULT_TIMEOUT_MS = 15 * SECOND_MS;
const RANK_REQUESTS_PER_MINUTE = 24;

const parseRetryAfterMs = (header: unknown) => {
  const seconds = Number(header);
  return seconds > 0 ? seconds * SECOND_MS : null;
};

export const createApiClient = (
  transport: AxiosAdapter,
  onServerTime: (serverTime: number) => void,
): ApiClient => {
  const http = axios.create({
    adapter: transport,
    // With credentials on, the native cookie store would mix the accounts' cookies.
    withCredentials: false,
    // The native HTTP caches would otherwise keep responses after their account is removed.
    headers: { 'Cache-Control': 'no-store' },
    responseType: 'text',
    transformResponse: [],
    validateStatus: () => true,
  });
  const gatesByHost = new Map<string, HostGate>();
  const reserveRankRequest = createTokenBucket(
    RANK_REQUESTS_PER_MINUTE,
    MINUTE_MS / RANK_REQUESTS_PER_MINUTE,
  );

  const getHostGate = (host: string) => {
    const gate = gatesByHost.get(host) ?? createHostGate(host);
    gatesByHost.set(host, gate);
    return gate;
  };

  const sendRequest = async (
    endpoint: Endpoint,
    timeoutMs: number,
    options?: RequestOptions,
  ): Promise<ApiResponse> => {
    const { method, host, path, params } = endpoint;
    const { status, headers, data } = await http
      .request<string>({
        method,
        url: `https://${host}${path}`,
        params,
        data: endpoint.body,
        timeout: timeoutMs,
        ...options,
      })
      .catch(error => {
        throw new Failure(
          classifyTransportError(error),
          `${method} to ${host} got no response`,
        );
      });

    const body = parseJson(data);
    const failureKind = classifyResponse(status, body);
    if (failureKind) {
      const retryAt =
        failureKind === 'busy'
          ? getHostGate(host).startBackoff(
              parseRetryAfterMs(headers['retry-after']),
            )
          : undefined;
      throw new Failure(
        failureKind,
        `${method} to ${host} failed with status ${status}`,
        {
          status,
          errorCode: readErrorCode(body),
          retryAt,
        },
      );
    }

    if (endpoint.reportsServerTime) {
      onServerTime(Date.parse(headers.date) || Date.now());
    }
    return { body, setCookieHeader: headers['set-cookie'] ?? [] };
  };

  return {
    request: async (endpoint, options) => {
      if (!onlineManager.isOnline()) {
        throw new Failure('offline', `No connection to reach ${endpoint.host}`);
      }
      const delayMs = endpoint.path.startsWith('/mmr/')
        ? reserveRankRequest(Date.now())
        : 0;
      if (delayMs > 0) {
        await waitForDelay(delayMs);
      }
      return getHostGate(endpoint.host).runRequest(
        endpoint.timeoutMs ?? DEFAULT_TIMEOUT_MS,
        timeoutMs => sendRequest(endpoint, timeoutMs, options),
      );
    },
  };
};
