import { TEST_LOGINS } from '../client/logins';
import type { LoadoutWrite } from '../loadout/types';
import type {
  Fault,
  Hold,
  RecordedRequest,
  ReplyOverride,
} from '../relay/types';
import { getOrCreate, requireValue } from '../utils/collections';
import { Account } from './Account';
import { createGeneratedConfig, createLoginConfig } from './accountConfig';

export const findLoginByPuuid = (puuid?: string) =>
  TEST_LOGINS.find(login => login.puuid === puuid);

export const getLogin = (username: string) =>
  requireValue(
    TEST_LOGINS.find(login => login.username === username),
    `username "${username}"`,
  );

/** Everything that a request or a command can change. */
export class StandInState {
  requests: RecordedRequest[] = [];
  loadoutWrites: LoadoutWrite[] = [];
  latencyMs = 0;
  clockOffsetMs = 0;
  fault: Fault | null = null;
  holds: Hold[] = [];
  overrides: ReplyOverride[] = [];
  tokenLifetimeSeconds = 3600;
  /** Tokens of an earlier generation are expired. */
  tokenGeneration = 0;
  redirectsWithoutToken = false;
  hasNightMarket = false;
  isPatchDay = false;
  catalogueRevision = 0;
  clientBuildNumber = 18;
  private accounts = new Map<string, Account>();

  reset() {
    // A lower generation would put tokens that are already issued out of reach of `expireTokens`.
    Object.assign(this, new StandInState(), {
      tokenGeneration: this.tokenGeneration,
    });
  }

  getTime() {
    return Date.now() + this.clockOffsetMs;
  }

  getClientVersion() {
    return `release-13.09-shipping-${this.clientBuildNumber}-5804228`;
  }

  getAccount(puuid: string) {
    return getOrCreate(this.accounts, puuid, () => {
      const login = findLoginByPuuid(puuid);
      return new Account(
        puuid,
        login
          ? createLoginConfig(login.username)
          : createGeneratedConfig(puuid),
      );
    });
  }

  findMatch(matchId: string) {
    return [...this.accounts.values()]
      .flatMap(account => account.getMatches())
      .find(match => match.id === matchId);
  }

  getAccountByUsername(username: string) {
    return this.getAccount(getLogin(username).puuid);
  }
}
