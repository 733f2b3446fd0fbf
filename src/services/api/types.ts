export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT';
  host: string;
  path: string;
  params?: Record<string, string | number | boolean | undefined>;
  body?: unknown;
  timeoutMs?: number;
  /** The response is never cached, so its `Date` header gives the server time. */
  reportsServerTime?: boolean;
}

export interface RequestOptions {
  headers?: Record<string, string>;
  signal?: AbortSignal;
}

export interface ApiResponse {
  body: unknown;
  setCookieHeader: string[];
}

export interface ApiClient {
  /** Resolves for a 2xx response with a JSON body, and rejects with a `Failure` otherwise. */
  request(endpoint: Endpoint, options?: RequestOptions): Promise<ApiResponse>;
}
