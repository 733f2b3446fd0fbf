import axios, {
  AxiosError,
  AxiosHeaders,
  CanceledError,
  type AxiosAdapter,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';
import type { Reply, ReplyEnvelope, RequestEnvelope } from './envelope';

const HOLD_POLL_INTERVAL_MS = 25;

const sleep = (durationMs: number) =>
  new Promise<void>(resolve => setTimeout(resolve, durationMs));

const createEnvelope = (
  config: InternalAxiosRequestConfig,
): RequestEnvelope => ({
  method: (config.method ?? 'get').toUpperCase(),
  url: axios.getUri(config),
  headers: Object.fromEntries(
    Object.entries(config.headers.toJSON(true)).map(([name, value]) => [
      name.toLowerCase(),
      String(value),
    ]),
  ),
  body: config.data ?? null,
});

const createNetworkError = (config: InternalAxiosRequestConfig) =>
  new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);

const settleReply = (
  config: InternalAxiosRequestConfig,
  { status, headers, body }: Reply,
): AxiosResponse => {
  const responseHeaders = new AxiosHeaders(headers);
  if (headers['set-cookie']) {
    // On a phone, axios wraps the comma-joined header in a one-element array.
    responseHeaders.set('set-cookie', [headers['set-cookie']]);
  }
  const response = {
    status,
    statusText: '',
    headers: responseHeaders,
    data: body,
    config,
  };
  if (config.validateStatus && !config.validateStatus(status)) {
    const code =
      status >= 500 ? AxiosError.ERR_BAD_RESPONSE : AxiosError.ERR_BAD_REQUEST;
    throw new AxiosError(
      `Request failed with status code ${status}`,
      code,
      config,
      undefined,
      response,
    );
  }
  return response;
};

/** An axios adapter that delivers every request to the stand-in at `standInUrl`. */
export const createStandInTransport = (standInUrl: string): AxiosAdapter => {
  // A text/plain body makes the request CORS-simple, so it has no preflight.
  const http = axios.create({
    baseURL: standInUrl,
    proxy: false,
    headers: { 'Content-Type': 'text/plain' },
  });

  const isHeld = async (holdId: string) =>
    (await http.get<{ isHeld: boolean }>(`/relay/holds/${holdId}`)).data.isHeld;

  const relayRequest = async (
    envelope: RequestEnvelope,
    isPending: () => boolean,
  ) => {
    const { data } = await http.post<ReplyEnvelope>(
      '/relay',
      JSON.stringify(envelope),
    );
    if (data.delayMs > 0) {
      await sleep(data.delayMs);
    }
    while (data.holdId && isPending() && (await isHeld(data.holdId))) {
      await sleep(HOLD_POLL_INTERVAL_MS);
    }
    return data.result;
  };

  return async config => {
    const { signal, timeout } = config;
    let isPending = true;
    let timeoutId: ReturnType<typeof setTimeout> | undefined;
    let handleAbort = () => {};

    try {
      const reply = await new Promise<Reply>((resolve, reject) => {
        handleAbort = () => reject(new CanceledError());
        signal?.addEventListener?.('abort', handleAbort);
        if (timeout) {
          const message = `timeout of ${timeout}ms exceeded`;
          timeoutId = setTimeout(
            () =>
              reject(new AxiosError(message, AxiosError.ECONNABORTED, config)),
            timeout,
          );
        }
        relayRequest(createEnvelope(config), () => isPending).then(
          result => {
            if (result === 'networkError') {
              reject(createNetworkError(config));
            } else if (result !== 'timeout') {
              resolve(result);
            }
          },
          () => reject(createNetworkError(config)),
        );
      });
      return settleReply(config, reply);
    } finally {
      isPending = false;
      clearTimeout(timeoutId);
      signal?.removeEventListener?.('abort', handleAbort);
    }
  };
};
