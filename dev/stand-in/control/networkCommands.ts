import { randomUUID } from 'node:crypto';
import type { Fault, ReplyOverride, RequestFilter } from '../relay/types';
import type { StandInState } from '../state/StandInState';

export const createNetworkCommands = (state: StandInState) => ({
  getRequests: () => state.requests,

  clearRequests: () => {
    state.requests = [];
  },

  setLatency: (latencyMs: number) => {
    state.latencyMs = latencyMs;
  },

  /** Replaces the current fault; null ends it. */
  setFault: (fault: Fault | null) => {
    state.fault = fault;
  },

  /** Matching requests take effect at once, but their replies wait for `releaseReplies`. */
  holdReplies: (filter: RequestFilter = {}) => {
    state.holds.push({ ...filter, id: randomUUID(), requests: [] });
  },

  releaseReplies: () => {
    for (const request of state.holds.flatMap(hold => hold.requests)) {
      request.respondedAt = Math.max(
        Date.now(),
        request.receivedAt + state.latencyMs,
      );
    }
    state.holds = [];
  },

  /** The latest matching override wins. */
  overrideReply: (override: ReplyOverride) => {
    state.overrides.push(override);
  },

  clearOverrides: () => {
    state.overrides = [];
  },
});
