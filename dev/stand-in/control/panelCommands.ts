import type { StandInState } from '../state/StandInState';

const RECENT_REQUEST_COUNT = 40;

export const createPanelCommands = (state: StandInState) => ({
  /** The current value of each switch, and the newest requests without their headers and bodies. */
  getPanelState: ({ username }: { username: string }) => {
    const account = state.getAccountByUsername(username);
    return {
      time: state.getTime(),
      clockOffsetMs: state.clockOffsetMs,
      latencyMs: state.latencyMs,
      faultKind: state.fault?.kind ?? null,
      hasNightMarket: state.hasNightMarket,
      redirectsWithoutToken: state.redirectsWithoutToken,
      refusesCookies: account.cookieRefusalCount > 0,
      lobbyPhase: account.lobbyPhase,
      recentRequests: state.requests
        .slice(-RECENT_REQUEST_COUNT)
        .reverse()
        .map(({ method, host, path, status }, index) => ({
          sequenceNumber: state.requests.length - index,
          method,
          host,
          path,
          status,
        })),
    };
  },
});
