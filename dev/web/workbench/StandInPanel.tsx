import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import type { StandInControl } from '../../stand-in/client/control';
import { TEST_LOGINS } from '../../stand-in/client/logins';
import { GameControls } from './GameControls';
import { NetworkControls } from './NetworkControls';
import { RequestLog } from './RequestLog';
import { ShopControls } from './ShopControls';
import { SignInControls } from './SignInControls';

const POLL_INTERVAL_MS = 1000;

export const StandInPanel = ({ control }: { control: StandInControl }) => {
  const [username, setUsername] = useState('collector');
  const { data: state, error } = useQuery({
    queryKey: ['panelState', username],
    queryFn: () => control.getPanelState({ username }),
    refetchInterval: POLL_INTERVAL_MS,
    placeholderData: keepPreviousData,
  });

  return (
    <>
      <header>
        <h2>Stand-in server</h2>
        <label>
          Test login
          <select
            value={username}
            onChange={event => setUsername(event.target.value)}
          >
            {TEST_LOGINS.map(login => (
              <option key={login.username} value={login.username}>
                {login.username} · {login.region}
              </option>
            ))}
          </select>
        </label>
      </header>
      {error && (
        <p role="alert" className="error">
          The stand-in is not responding: {error.message}
        </p>
      )}
      {state && (
        <>
          <div className="groups">
            <ShopControls control={control} state={state} username={username} />
            <GameControls control={control} state={state} username={username} />
            <NetworkControls control={control} state={state} />
            <SignInControls
              control={control}
              state={state}
              username={username}
            />
          </div>
          <RequestLog control={control} state={state} />
        </>
      )}
    </>
  );
};
