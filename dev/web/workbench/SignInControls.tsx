import { Action, Toggle } from './controls';
import { Group } from './Group';
import type { StandInGroupProps } from './types';

export const SignInControls = ({
  control,
  state,
  username,
}: StandInGroupProps) => (
  <Group title="Sign-in">
    <Toggle
      label="Refuse cookies at renewal"
      value={state.refusesCookies}
      onChange={isOn =>
        control.refuseCookies(isOn ? { username } : { username, count: 0 })
      }
    />
    <Toggle
      label="Redirect without a token"
      value={state.redirectsWithoutToken}
      onChange={control.setRedirectWithoutToken}
    />
    <Action label="Expire tokens" onRun={control.expireTokens} />
  </Group>
);
