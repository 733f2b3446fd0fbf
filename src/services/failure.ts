export type FailureKind =
  | 'offline'
  | 'busy'
  | 'server'
  | 'timeout'
  | 'maintenance'
  | 'signInRequired'
  | 'unreadable'
  | 'conflict'
  | 'notFound'
  /** Any other 4xx response. */
  | 'rejected'
  /** The local database or the keystore failed. */
  | 'storage'
  /** The account was removed while the operation was in flight. */
  | 'aborted';

interface FailureDetails {
  status?: number;
  errorCode?: string;
  /** Device time at which a `busy` host accepts requests again. */
  retryAt?: number;
}

/**
 * The only error that services throw. It has no `cause`, because an axios error
 * holds the request headers and therefore the tokens.
 */
export class Failure extends Error {
  override readonly name = 'Failure';
  readonly kind: FailureKind;
  readonly details: FailureDetails;

  constructor(
    kind: FailureKind,
    message: string,
    details: FailureDetails = {},
  ) {
    super(message);
    this.kind = kind;
    this.details = details;
  }
}

export const isFailure = (
  error: unknown,
  ...kinds: FailureKind[]
): error is Failure => error instanceof Failure && kinds.includes(error.kind);

/** Any other error comes from code that met data it did not expect. */
export const toFailure = (error: unknown): Failure =>
  error instanceof Failure ? error : new Failure('unreadable', String(error));

/** A rejection handler for a request whose 404 response means "none". */
export const ignoreNotFound = (error: unknown) => {
  if (isFailure(error, 'notFound')) {
    return null;
  }
  throw error;
};
