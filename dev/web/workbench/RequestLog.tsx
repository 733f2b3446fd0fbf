import { Action } from './controls';
import { Group } from './Group';
import type { StandInGroupProps } from './types';

const isSuccess = (status: number) => status >= 200 && status < 400;

export const RequestLog = ({
  control,
  state: { recentRequests },
}: Omit<StandInGroupProps, 'username'>) => (
  <Group title="Recent requests">
    <ol className="requests" tabIndex={0}>
      {recentRequests.map(({ sequenceNumber, status, method, host, path }) => (
        <li key={sequenceNumber} title={host + path}>
          <span className={isSuccess(status) ? 'success' : 'error'}>
            {status || 'none'}
          </span>
          <span>{method}</span>
          <span>{host + path}</span>
        </li>
      ))}
    </ol>
    <Action label="Clear requests" onRun={control.clearRequests} />
  </Group>
);
