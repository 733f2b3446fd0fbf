import type { RequestEnvelope } from '../client/envelope';

export type RecordedRequest = RequestEnvelope & {
  host: string;
  /** Without the query. */
  path: string;
  /** The test login whose token or cookies the request carried. */
  username: string | null;
  /** 0 if there is no reply. */
  status: number;
  /** Milliseconds on the machine's clock, whatever the stand-in's offset. */
  receivedAt: number;
  /** Includes latency. Null while the reply is held, and after a timeout fault. */
  respondedAt: number | null;
};

/** An absent field matches every request. */
export type RequestFilter = {
  urlIncludes?: string;
  username?: string;
  method?: string;
};

/** `count` limits how many requests are affected; without it, all are. */
export type CountedFilter = RequestFilter & { count?: number };

export type FaultKind =
  | 'rateLimit'
  | 'serverError'
  | 'timeout'
  | 'maintenance'
  | 'cloudflare'
  | 'htmlBody'
  | 'emptyBody'
  | 'networkError'
  | 'changedShape';

export type Fault = CountedFilter & {
  kind: FaultKind;
  retryAfterSeconds?: number;
};

/** A string `body` is sent as it is, any other as JSON. */
export type ReplyOverride = CountedFilter & {
  urlIncludes: string;
  status?: number;
  body: unknown;
};

export type Hold = RequestFilter & { id: string; requests: RecordedRequest[] };
