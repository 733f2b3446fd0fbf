import type { StandInControl } from '../../stand-in/client/control';

export type PanelState = Awaited<ReturnType<StandInControl['getPanelState']>>;

export interface StandInGroupProps {
  control: StandInControl;
  state: PanelState;
  /** The test login that account commands apply to. */
  username: string;
}
