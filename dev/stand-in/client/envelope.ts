/** A request as the app built it, with the headers that a browser may not set. */
export type RequestEnvelope = {
  method: string;
  url: string;
  /** Names are lower case. */
  headers: Record<string, string>;
  body: string | null;
};

export type Reply = {
  status: number;
  /** Names are lower case; repeated headers are joined by commas. */
  headers: Record<string, string>;
  body: string;
};

/**
 * The adapter, not the server, waits out delays and holds: a browser allows
 * six connections per origin, and a pending reply must not occupy one.
 */
export type ReplyEnvelope = {
  result: Reply | 'timeout' | 'networkError';
  delayMs: number;
  /** If set, the adapter polls until this hold is released. */
  holdId: string | null;
};
