import pLimit from 'p-limit';
import { shareInFlight } from '../../utils/promises';
import { MINUTE_MS } from '../../utils/time';
import { Failure, isFailure, toFailure } from '../failure';
import type { Services } from '../types';
import { readCredentials, writeCredentials } from './credentials';
import { renewCredentials } from './renewal';
import type { Credentials, Session, SessionStatus } from './types';

const RENEWAL_MARGIN_MS = 5 * MINUTE_MS;
const BLOCKED_RENEWAL_LIMIT = 3;

interface SessionOptions {
  accountId: string;
  /** Aborted when the account is removed. */
  signal: AbortSignal;
  onStatus(status: SessionStatus): void;
}

export const createSession = (
  services: Services,
  { accountId, signal, onStatus }: SessionOptions,
): Session => {
  const { keystore } = services.device;
  const runExclusively = pLimit(1);
  let current: Credentials | undefined;
  let refusal: Failure | undefined;
  let blockedRenewalCount = 0;

  const recordFailure = (error: unknown): never => {
    const failure = toFailure(error);
    if (failure.kind === 'signInRequired') {
      refusal = failure;
      onStatus('refused');
    } else if (
      failure.kind === 'unreadable' ||
      (failure.details.status === 403 && failure.kind !== 'maintenance')
    ) {
      blockedRenewalCount += 1;
      if (blockedRenewalCount === BLOCKED_RENEWAL_LIMIT) {
        onStatus('blocked');
      }
    }
    throw failure;
  };

  const recordSuccess = () => {
    refusal = undefined;
    blockedRenewalCount = 0;
    onStatus('valid');
  };

  const readCurrent = async () => {
    current ??= await readCredentials(keystore, accountId);
    if (!current) {
      throw new Failure(
        'signInRequired',
        'The keystore has no entry for this account',
      );
    }
    return current;
  };

  const saveCredentials = async (credentials: Credentials) => {
    if (signal.aborted) {
      throw new Failure('aborted', 'The account was removed during a renewal');
    }
    // The value in memory survives a failed write, and the next renewal stores its successor.
    current = credentials;
    await writeCredentials(keystore, accountId, credentials).catch(
      services.reportWriteFailure,
    );
  };

  const loadOnce = shareInFlight(() =>
    runExclusively(() => readCurrent().catch(recordFailure)),
  );

  const renewOnce = shareInFlight(() =>
    runExclusively(async () => {
      const credentials = await readCurrent();
      const renewed = await renewCredentials(services, {
        accountId,
        credentials,
        signal,
        saveCredentials,
      }).catch(recordFailure);
      recordSuccess();
      return renewed;
    }),
  );

  const getCurrent = async () => {
    if (refusal) {
      throw refusal;
    }
    return current ?? loadOnce();
  };

  return {
    getCredentials: async () => {
      const credentials = await getCurrent();
      if (credentials.expiresAt - Date.now() >= RENEWAL_MARGIN_MS) {
        return credentials;
      }
      try {
        return await renewOnce();
      } catch (error) {
        // A transient failure does not matter while the old token is still valid.
        if (
          Date.now() < credentials.expiresAt &&
          !isFailure(error, 'signInRequired')
        ) {
          return credentials;
        }
        throw error;
      }
    },

    replaceRejectedToken: async rejectedAccessToken => {
      const credentials = await getCurrent();
      return credentials.accessToken === rejectedAccessToken
        ? renewOnce()
        : credentials;
    },

    setCredentials: credentials =>
      runExclusively(async () => {
        await writeCredentials(keystore, accountId, credentials);
        current = credentials;
        recordSuccess();
      }),

    waitUntilIdle: () => runExclusively(() => undefined),
  };
};
