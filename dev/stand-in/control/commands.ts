import type { StandInState } from '../state/StandInState';
import { createAccountCommands } from './accountCommands';
import { createAuthCommands } from './authCommands';
import { createMatchCommands } from './matchCommands';
import { createNetworkCommands } from './networkCommands';
import { createPanelCommands } from './panelCommands';
import { createShopCommands } from './shopCommands';

/** Each command takes at most one JSON argument, and becomes a method of `StandInControl`. */
export const createCommands = (state: StandInState) => ({
  reset: () => state.reset(),

  getTime: () => state.getTime(),

  /** Sets the stand-in's clock relative to the machine's, replacing any offset from `rotateShop`. */
  setClockOffset: (offsetMs: number) => {
    state.clockOffsetMs = offsetMs;
  },

  ...createNetworkCommands(state),
  ...createAuthCommands(state),
  ...createShopCommands(state),
  ...createAccountCommands(state),
  ...createMatchCommands(state),
  ...createPanelCommands(state),
});

export type Commands = ReturnType<typeof createCommands>;
