import { useState } from 'react';
import { HOUR_MS, SECOND_MS } from '../../../src/utils/time';
import { Action, Toggle } from './controls';
import { Group } from './Group';
import type { StandInGroupProps } from './types';

const RESET_LEAD_MS = 20 * SECOND_MS;

export const ShopControls = ({
  control,
  state,
  username,
}: StandInGroupProps) => {
  const [skinName, setSkinName] = useState('');

  const shiftClock = (shiftMs: number) =>
    control.setClockOffset(state.clockOffsetMs + shiftMs);

  const approachReset = async () => {
    const { nextResetAt } = await control.getShop({ username });
    await control.setClockOffset(nextResetAt - RESET_LEAD_MS - Date.now());
  };

  return (
    <Group title="Shop and clock">
      <Toggle
        label="Night market"
        value={state.hasNightMarket}
        onChange={control.setNightMarket}
      />
      <label>
        Skin in next shop
        <input
          type="text"
          placeholder="Any, or an English name"
          value={skinName}
          onChange={event => setSkinName(event.target.value)}
        />
      </label>
      <Action
        label="Rotate shop"
        onRun={() => control.rotateShop({ username, skinId: skinName.trim() })}
      />
      <Action label="20 s before reset" onRun={approachReset} />
      <Action label="−3 h" onRun={() => shiftClock(-3 * HOUR_MS)} />
      <Action label="+3 h" onRun={() => shiftClock(3 * HOUR_MS)} />
      <Action label="Real time" onRun={() => control.setClockOffset(0)} />
      <p className="hint">
        {new Date(state.time).toUTCString()}. The app sees a change with its
        next request, so restart it to see one now.
      </p>
    </Group>
  );
};
