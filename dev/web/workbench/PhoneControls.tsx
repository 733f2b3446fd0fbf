import { AIRPLANE_MODE_STORAGE_KEY } from '../device/airplaneMode';
import { Action, Choice, Toggle } from './controls';
import { Group } from './Group';
import type { Phone } from './usePhone';
import { useStoredJson } from './windowState';

const WIDTH_OPTIONS = [
  [390, '390 pt'],
  [320, '320 pt'],
] as const;

export const PhoneControls = ({ phone }: { phone: Phone }) => {
  const isAirplaneModeOn = useStoredJson<boolean>(AIRPLANE_MODE_STORAGE_KEY);

  return (
    <Group title="Phone">
      <Choice
        label="Screen width"
        value={phone.width}
        options={WIDTH_OPTIONS}
        onChange={phone.setWidth}
      />
      <Toggle
        label="Airplane mode"
        value={isAirplaneModeOn ?? false}
        onChange={isOn => phone.getSystem().setAirplaneMode(isOn)}
      />
      <Action label="Restart app" onRun={phone.restartApp} />
      <Action
        label={phone.isAppOpen ? 'Close app' : 'Open app'}
        onRun={phone.toggleApp}
      />
      <Action label="Wipe phone" onRun={phone.wipeStorage} />
      <Action
        label="Run background task"
        onRun={() => phone.getSystem().runBackgroundTask()}
      />
    </Group>
  );
};
