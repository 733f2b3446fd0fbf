import { Action, Choice } from './controls';
import { Group } from './Group';
import type { StandInGroupProps } from './types';

const FAULT_OPTIONS = [
  [null, 'None'],
  ['rateLimit', '429 rate limit'],
  ['serverError', '5xx server error'],
  ['timeout', 'Timeout'],
  ['maintenance', 'Maintenance'],
  ['cloudflare', '403 from Cloudflare'],
  ['networkError', 'Network error'],
  ['htmlBody', 'HTML body'],
  ['emptyBody', 'Empty body'],
  ['changedShape', 'Changed shape'],
] as const;

const LATENCY_OPTIONS = [
  [0, 'None'],
  [150, '150 ms'],
  [1000, '1 s'],
  [5000, '5 s'],
] as const;

export const NetworkControls = ({
  control,
  state,
}: Omit<StandInGroupProps, 'username'>) => (
  <Group title="Network">
    <Choice
      label="Fault"
      value={state.faultKind}
      options={FAULT_OPTIONS}
      onChange={kind => control.setFault(kind && { kind })}
    />
    <Choice
      label="Latency"
      value={state.latencyMs}
      options={LATENCY_OPTIONS}
      onChange={control.setLatency}
    />
    <Action label="Stale client version" onRun={control.expireClientVersion} />
  </Group>
);
